import { LANGUAGE_CODES, type Stream, type StreamDetails, type Translatable } from "@hatchport/domain";
import { getFunctions } from "firebase-admin/functions";

import { getAdminApp } from "../common/adminApp";
import { decodeSnapshot, getDatabase } from "../common/firestore";
import { translateText, type Translator } from "../translation";
import { findStream, getStreamRef } from "./references";

export const TITLE_TASK_NAME = "translateStreamTitle";

export interface TitleTask {
  streamId: string;
}

/** Whether a translation of one stream's title also holds for the other. */
export function hasSameTitle(first: StreamDetails | undefined, second: StreamDetails): boolean {
  return first?.title === second.title && first.sourceLang === second.sourceLang;
}

export function enqueueTitleTranslation(streamId: string): Promise<void> {
  return getFunctions(getAdminApp()).taskQueue<TitleTask>(TITLE_TASK_NAME).enqueue({ streamId });
}

/** Takes the languages in turn, because loading all models at once could exceed each translation's timeout. */
async function translateIntoAllLanguages(
  translator: Translator,
  { title, sourceLang }: StreamDetails,
): Promise<Translatable> {
  const result: Translatable = { sourceLang, translations: {}, translationFailed: false };
  for (const language of LANGUAGE_CODES) {
    const request = { text: title, senderLanguage: sourceLang, targetLanguages: [language] };
    const translation = await translateText(translator, request);
    result.sourceLang = translation.sourceLang;
    result.translationFailed ||= translation.translationFailed;
    Object.assign(result.translations, translation.translations);
  }
  return result;
}

/** Stores `titleTranslation`, unless it is complete already or the host changes the title meanwhile. */
export async function translateTitle(translator: Translator, streamId: string): Promise<void> {
  const stream = await findStream(streamId);
  if (!stream || stream.titleTranslation?.translationFailed === false) return;
  const titleTranslation = await translateIntoAllLanguages(translator, stream);
  await getDatabase().runTransaction(async (transaction) => {
    const current = decodeSnapshot<Stream>(await transaction.get(getStreamRef(streamId)));
    if (hasSameTitle(current, stream)) transaction.update(getStreamRef(streamId), { titleTranslation });
  });
}
