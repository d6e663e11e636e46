import type { Language } from "./languageTable";

/** Everyday names for those of the main trading countries whose ISO 3166 name is long or formal. */
// prettier-ignore
export const SHORT_COUNTRY_NAMES: Partial<Record<Language, Record<string, string>>> = {
  en: { US: "United States", CN: "China", TW: "Taiwan", RU: "Russia", TZ: "Tanzania", LA: "Laos", MK: "North Macedonia" },
  es: { KR: "Corea del Sur" },
  de: { US: "Vereinigte Staaten", CZ: "Tschechien", RU: "Russland", TZ: "Tansania" },
  fr: { US: "États-Unis", CZ: "Tchéquie", TZ: "Tanzanie" },
  it: { US: "Stati Uniti", TW: "Taiwan" },
  ja: { CN: "中国", KR: "韓国", RU: "ロシア" },
  "zh-Hans": { TW: "台湾" },
};
