import type { Language } from "@hatchport/domain";
import { useTranslation } from "react-i18next";

/** Returns the interface language, which is also the locale for dates and amounts. */
export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
