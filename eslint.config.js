const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

const DEV_AND_TEST = {
  regex: "^(@hatchport/|(\\.\\./)+)(dev|test)(/|$)",
  message: "Shipped code imports nothing from dev/ or test/.",
};
const APP = {
  regex: "^(@/|@hatchport/mobile|react$|react-native|expo)",
  message: "Only mobile/ uses app code.",
};
const SERVER = {
  regex: "^(@hatchport/functions|firebase-admin|firebase-functions)",
  message: "Only functions/ uses server code.",
};
const DATA_SDKS = {
  regex: "^(firebase/|expo-sqlite)",
  message: "Only services/ touches Firebase or SQLite.",
};
const ALL_ICONS = {
  regex: "^lucide-react-native$",
  allowTypeImports: true,
  message: "Import lucide-react-native/icons/<name>, so that only used icons are bundled.",
};

function forbidLayers(...layers) {
  return {
    regex: `^@/(${layers.join("|")})/`,
    message: "Imports run route → component → hook → service → domain.",
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    rules: {
      "@typescript-eslint/no-restricted-imports": ["error", { patterns: [DEV_AND_TEST, ...patterns] }],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", ".runtime", "functions/models"]),
  expoConfig,
  {
    // The compiler checks imports, and these rules would parse every dependency a second time.
    rules: Object.fromEntries(
      [
        "namespace",
        "default",
        "named",
        "export",
        "no-unresolved",
        "no-named-as-default",
        "no-named-as-default-member",
      ].map((rule) => [`import/${rule}`, "off"]),
    ),
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["{domain,functions,mobile,dev}/**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["functions/**/*.ts"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "CallExpression[callee.name=/^get(App|Auth|Firestore|Functions)$/][arguments.length=0]",
          message: "A deployed function may have no default app. Use getAdminApp().",
        },
      ],
    },
  },
  restrictImports(["domain/**/*.ts"], [APP, SERVER, DATA_SDKS]),
  restrictImports(["functions/**/*.ts"], [APP]),
  restrictImports(["mobile/**/*.{ts,tsx}"], [SERVER, ALL_ICONS]),
  restrictImports(["mobile/services/**/*.ts"], [SERVER, forbidLayers("app", "components", "hooks")]),
  restrictImports(
    ["mobile/hooks/**/*.{ts,tsx}"],
    [SERVER, ALL_ICONS, DATA_SDKS, forbidLayers("app", "components")],
  ),
  restrictImports(
    ["mobile/{app,components}/**/*.{ts,tsx}"],
    [SERVER, ALL_ICONS, DATA_SDKS, { ...forbidLayers("app", "services"), allowTypeImports: true }],
  ),
]);
