const path = require("node:path");

const ROOT_DIRECTORY = path.join(__dirname, "../..");
const SCRIPT_PATTERN = "\\.[jt]sx?$";
/** The packages whose React Native builds are ES modules or contain JSX, by the start of their name. */
const TRANSFORMED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "@?firebase",
  "lucide-react-native",
];

/** @param {"ios" | "android"} platform */
function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, options] = preset.transform[SCRIPT_PATTERN];
  const babel = [
    transformer,
    { ...options, configFile: path.join(ROOT_DIRECTORY, "mobile/babel.config.js") },
  ];
  return {
    ...preset,
    rootDir: ROOT_DIRECTORY,
    roots: ["<rootDir>/test/native"],
    testMatch: ["**/*.test.ts?(x)", `**/*.test.${platform}.ts?(x)`],
    cacheDirectory: `<rootDir>/node_modules/.cache/jest-${platform}`,
    transform: { ...preset.transform, [SCRIPT_PATTERN]: babel, "\\.mjs$": babel },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      "/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/",
    ],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/mobile/$1" },
    fakeTimers: { enableGlobally: true },
    setupFiles: [...preset.setupFiles, "<rootDir>/test/native/support/hermes.ts"],
    setupFilesAfterEnv: ["<rootDir>/test/native/support/setup.ts"],
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  maxWorkers: 2,
  testTimeout: 180_000,
};
