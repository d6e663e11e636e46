import path from "node:path";

import type { Config } from "tailwindcss";
import plugin from "tailwindcss/plugin";

import {
  CSS_VARIABLE_PALETTE,
  FONT_FAMILIES,
  GUTTER,
  MAX_COLUMN_WIDTH,
  PALETTES,
  RADII,
  type Palette,
} from "./constants/tokens";

/** Unless Noto is named, Chromium on Linux has no bold kana or Han in a Latin page. Phones ignore these. */
const BROWSER_FALLBACK_FONTS = ['"Noto Sans CJK JP"', "sans-serif"];

function toCssVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--color-${name}`, color]));
}

const config: Config = {
  content: [path.join(__dirname, "{app,components}/**/*.{ts,tsx}")],
  // No class uses `dark:`. In the default `media` mode, NativeWind throws when the dev server injects styles.
  darkMode: "class",
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset's declaration file is not a module.
  presets: [require("nativewind/preset")],
  theme: {
    extend: {
      colors: CSS_VARIABLE_PALETTE,
      fontFamily: Object.fromEntries(
        Object.entries(FONT_FAMILIES).map(([name, family]) => [name, [family, ...BROWSER_FALLBACK_FONTS]]),
      ),
      borderRadius: Object.fromEntries(Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`])),
      spacing: { gutter: `${GUTTER}px` },
      maxWidth: { column: `${MAX_COLUMN_WIDTH}px` },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ":root": toCssVariables(PALETTES.light),
        "@media (prefers-color-scheme: dark)": { ":root": toCssVariables(PALETTES.dark) },
      }),
    ),
  ],
};

export default config;
