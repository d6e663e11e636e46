import {
  findStageAt,
  needsTranslation,
  type Caption,
  type Stream,
  type TranslateCaptionsCommand,
} from "@hatchport/domain";

import { decodeSnapshot, getDatabase } from "../common/firestore";
import { enforceRateLimit, type RateLimit } from "../common/rateLimit";
import { getStreamRef } from "../live/references";
import { translateText, type Translator } from "../translation";
import { readTimeline } from "./replayDocument";

export const CAPTION_TRANSLATION_LIMIT: RateLimit = { name: "replayTranslation", maxPerHour: 3000 };

/** Translates and stores the requested captions that lack `language`. Only those count towards the limit. */
export async function translateCaptions(
  translator: Translator,
  callerId: string,
  stream: Stream,
  { captionIds, language }: TranslateCaptionsCommand,
): Promise<void> {
  const captionsRef = getStreamRef(stream.id).collection("captions");
  const snapshots = await getDatabase().getAll(...[...new Set(captionIds)].map((id) => captionsRef.doc(id)));
  const captions = snapshots
    .flatMap((snapshot) => decodeSnapshot<Caption>(snapshot) ?? [])
    .filter((caption) => needsTranslation(caption, language));
  if (captions.length === 0) return;

  await enforceRateLimit(callerId, CAPTION_TRANSLATION_LIMIT, captions.length);
  const { history } = await readTimeline(stream);
  await Promise.all(
    captions.map(async (caption) => {
      const pinnedMorph = findStageAt(history, caption.offsetMs)?.pinnedItem?.morph;
      const { sourceLang, translations, translationFailed } = await translateText(translator, {
        text: caption.text,
        senderLanguage: caption.lang,
        targetLanguages: [language],
        listingMorphs: pinnedMorph ? [pinnedMorph] : [],
      });
      await captionsRef.doc(caption.id).update({
        lang: sourceLang,
        translationFailed,
        [`translations.${language}`]: translations[language],
      });
    }),
  );
}
