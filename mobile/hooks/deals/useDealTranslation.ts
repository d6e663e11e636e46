import { findDealText, isReadableIn } from "@hatchport/domain";

import { useProfile } from "../useAppContext";
import { useTranslatedText, type OnDemandTranslation, type TranslatedTextState } from "../useTranslatedText";
import { useDealContext } from "./useDealContext";
import { useTranslationRequest } from "./useTranslationRequest";

export interface DealTranslation {
  getText(original: string): string;
  /** The state of the texts that are translated. */
  toggleState: TranslatedTextState;
  /** The state of the texts that are not, if there are any. */
  requestState?: OnDemandTranslation;
}

/** Translates several texts of the current deal together, so that one toggle shows all their originals. */
export function useDealTranslation(originals: string[]): DealTranslation {
  const { deal, texts } = useDealContext();
  const { id: userId, language } = useProfile();
  const receivedTexts = [...new Set(originals)]
    .flatMap((original) => findDealText(texts, original) ?? [])
    .filter((text) => text.authorId !== userId);
  const translated = receivedTexts.find(
    ({ original, translations }) => (translations[language] ?? original) !== original,
  );
  const toggleState = useTranslatedText(originals.join("\n"), translated, false);
  const request = useTranslationRequest(
    deal.id,
    receivedTexts.filter((text) => !isReadableIn(text, language)),
  );
  return {
    toggleState,
    getText(original) {
      if (!toggleState.isShowingTranslation) return original;
      return findDealText(receivedTexts, original)?.translations[language] ?? original;
    },
    requestState: request && {
      ...toggleState,
      ...request,
      requestTranslation() {
        toggleState.setPrefersTranslation(true);
        request.requestTranslation();
      },
    },
  };
}
