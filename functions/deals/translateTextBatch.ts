import type { DealText, Language } from "@hatchport/domain";

import { translateText, type Translator } from "../translation";

// Texts past either limit are returned as failed, so that the function ends in time and its document fits.
const BATCH_TIMEOUT_MS = 35_000;
const MAX_BATCH_LENGTH = 40_000;

/** Translates the texts of one `DealTextBatch`. A `sourceLang` is kept unless detection contradicts it. */
export async function translateTextBatch(
  translator: Translator,
  sources: Pick<DealText, "original" | "authorId" | "sourceLang">[],
  request: { targetLanguages: Language[]; listingMorphs?: string[] },
): Promise<DealText[]> {
  const deadline = Date.now() + BATCH_TIMEOUT_MS;
  const texts: DealText[] = [];
  let batchLength = 0;
  for (const { original, authorId, sourceLang } of sources) {
    batchLength += original.length;
    const result =
      Date.now() < deadline && batchLength <= MAX_BATCH_LENGTH
        ? await translateText(translator, { ...request, text: original, senderLanguage: sourceLang })
        : { sourceLang, translations: {}, translationFailed: true };
    texts.push({ ...result, original, authorId });
  }
  return texts;
}
