import { findDealText, getTranslationStatus } from "@hatchport/domain";

import { useProfile } from "../useAppContext";
import { useTranslatedText, type TranslatedTextState } from "../useTranslatedText";
import { useDealContext } from "./useDealContext";

export interface DealTranslation {
  getText(original: string): string;
  /** One state for the texts that were translated, and one for those whose translation failed. */
  states: TranslatedTextState[];
}

/** Translates several texts of the current deal together, so that one toggle shows all their originals. */
export function useDealTranslation(originals: string[]): DealTranslation {
  const { texts } = useDealContext();
  const { id: userId, language } = useProfile();
  const receivedTexts = originals
    .flatMap((original) => findDealText(texts, original) ?? [])
    .filter((text) => text.authorId !== userId);
  const translated = receivedTexts.find(
    ({ original, translations }) => (translations[language] ?? original) !== original,
  );
  const failed = receivedTexts.find((text) => getTranslationStatus(text, language) === "failed");
  const translatedState = useTranslatedText(translated?.original ?? "", translated, false);
  const failedState = useTranslatedText(failed?.original ?? "", failed, false);
  return {
    states: [translatedState, failedState],
    getText(original) {
      if (!translatedState.isShowingTranslation) return original;
      return findDealText(receivedTexts, original)?.translations[language] ?? original;
    },
  };
}
