import {
  COUNTRY_CODES,
  DEFAULT_LANGUAGE,
  getCountryFlag,
  getCountryName,
  getCountryNames,
} from "@hatchport/domain";
import { useMemo } from "react";

import { useLanguage } from "./useLanguage";

/** Returns the options of a country picker, sorted by their name in the interface language. */
export function useCountryOptions(): { value: string; label: string; keywords: string }[] {
  const language = useLanguage();
  return useMemo(() => {
    const collator = new Intl.Collator(language);
    return COUNTRY_CODES.map((code) => ({ code, name: getCountryName(code, language) }))
      .sort((first, second) => collator.compare(first.name, second.name))
      .map(({ code, name }) => ({
        value: code,
        label: `${getCountryFlag(code)} ${name}`,
        keywords: [code, ...getCountryNames(code, language), ...getCountryNames(code, DEFAULT_LANGUAGE)].join(
          " ",
        ),
      }));
  }, [language]);
}
