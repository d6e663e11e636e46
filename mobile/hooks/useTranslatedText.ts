import { getTranslationStatus, type Translatable, type TranslationStatus } from "@hatchport/domain";
import { useState } from "react";

import { useProfile } from "./useAppContext";

export interface TranslatedTextState {
  text: string;
  status: TranslationStatus;
  isShowingTranslation: boolean;
  setPrefersTranslation(prefersTranslation: boolean): void;
}

/** The state of a text whose translation the app requests, instead of receiving it with the text. */
export interface OnDemandTranslation extends TranslatedTextState {
  isTranslating: boolean;
  canRequest: boolean;
  requestTranslation(): void;
}

/** Chooses between a text and its translation. The author of a text always sees the original. */
export function useTranslatedText(
  original: string,
  translatable: Translatable | undefined,
  isOwn: boolean,
): TranslatedTextState {
  const { language, autoTranslate } = useProfile();
  // The choice is tied to the text, because a list reuses one component instance for many rows.
  const [choice, setChoice] = useState<{ original: string; prefersTranslation: boolean }>();
  const prefersTranslation = choice?.original === original ? choice.prefersTranslation : autoTranslate;
  const status = translatable && !isOwn ? getTranslationStatus(translatable, language) : "notNeeded";
  const translation =
    status === "translated" && prefersTranslation ? translatable?.translations[language] : undefined;
  return {
    text: translation ?? original,
    // A text of only names and figures comes back unchanged, so there is nothing to toggle.
    status: translatable?.translations[language] === original ? "notNeeded" : status,
    isShowingTranslation: translation !== undefined,
    setPrefersTranslation: (value) => setChoice({ original, prefersTranslation: value }),
  };
}
