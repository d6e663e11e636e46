import { LANGUAGE_CODES, LANGUAGES, type Language } from "@hatchport/domain";

/** Every Mozilla model translates from or into this language. */
const PIVOT_LANGUAGE: Language = "en";

/** Returns the names of the models that lead from `source` to `target`, such as `de-en` and `en-ja`. */
export function getModelRoute(source: Language, target: Language): string[] {
  const steps: [Language, Language][] = [
    [source, PIVOT_LANGUAGE],
    [PIVOT_LANGUAGE, target],
  ];
  return steps
    .filter(([from, to]) => from !== to)
    .map(([from, to]) => `${LANGUAGES[from].modelCode}-${LANGUAGES[to].modelCode}`);
}

/** The models that the supported languages need: one into and one out of the pivot language for each. */
export const MODEL_NAMES = LANGUAGE_CODES.flatMap((language) => [
  ...getModelRoute(language, PIVOT_LANGUAGE),
  ...getModelRoute(PIVOT_LANGUAGE, language),
]);
