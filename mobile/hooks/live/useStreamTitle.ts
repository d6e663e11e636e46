import type { Stream } from "@hatchport/domain";

import { useSession } from "../useAppContext";
import { useTranslatedText, type TranslatedTextState } from "../useTranslatedText";

/** Returns the title in the reader's language, or the original until the server has translated it. */
export function useStreamTitle({ title, titleTranslation, hostId }: Stream): TranslatedTextState {
  return useTranslatedText(title, titleTranslation, useSession().userId === hostId);
}
