import { readFileSync } from "node:fs";
import path from "node:path";

import { ROOT_DIRECTORY } from "@hatchport/dev/stack/settings";
import type { Language } from "@hatchport/domain";
import { createInstance } from "i18next";

/** Returns i18next's `t` for one of the app's locale files. A missing text throws. */
export function createTextFunction(language: Language) {
  const localePath = path.join(ROOT_DIRECTORY, "mobile/locales", `${language}.json`);
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: JSON.parse(readFileSync(localePath, "utf8")) } },
    interpolation: { escapeValue: false },
    showSupportNotice: false,
    parseMissingKeyHandler(key) {
      throw new Error(`${localePath} has no key=${key}`);
    },
  });
  return i18n.t;
}
