import { setTimeout as sleep } from "node:timers/promises";

import {
  AppError,
  type Caption,
  type ChatLine,
  type Language,
  type Stream,
  type StreamText,
} from "@hatchport/domain";
import { GrpcStatus, type DocumentReference } from "firebase-admin/firestore";

import { decodeSnapshot, getDatabase } from "../common/firestore";
import { enforceRateLimit, type RateLimit } from "../common/rateLimit";
import { translateText, type Translator } from "../translation";
import { listWatchedLanguages } from "./audience";
import { getStreamRef } from "./references";

/** Captions and chat lines of one author. Past the limit they are shown untranslated. */
export const STREAM_TRANSLATION_LIMIT: RateLimit = { name: "streamTranslation", maxPerHour: 3000 };

/** How long viewers wait for a caption's translation before they get the original. */
const CAPTION_DELAY_MS = 1500;

type TranslationFields = Partial<Pick<StreamText, "lang" | "translations" | "translationFailed">>;

interface TranslationJob<Text extends StreamText> {
  stream: Stream;
  streamText: Text;
  targetLanguages: Language[];
}

/** Returns undefined for a text that is deleted or already translated, since a trigger can run twice. */
async function readTranslationJob<Text extends StreamText>(
  streamId: string,
  textRef: DocumentReference,
): Promise<TranslationJob<Text> | undefined> {
  const [[streamSnapshot, textSnapshot], targetLanguages] = await Promise.all([
    getDatabase().getAll(getStreamRef(streamId), textRef),
    listWatchedLanguages(streamId, Date.now()),
  ]);
  const stream = decodeSnapshot<Stream>(streamSnapshot);
  const streamText = decodeSnapshot<Text>(textSnapshot);
  if (!stream || !streamText || streamText.translationFailed !== undefined) return undefined;
  return { stream, streamText, targetLanguages };
}

async function runTranslationJob(
  translator: Translator,
  authorId: string,
  { stream, streamText, targetLanguages }: TranslationJob<StreamText>,
): Promise<TranslationFields> {
  try {
    await enforceRateLimit(authorId, STREAM_TRANSLATION_LIMIT);
  } catch (error) {
    if (error instanceof AppError) return { translationFailed: true };
    throw error;
  }
  const { sourceLang, translations, translationFailed } = await translateText(translator, {
    text: streamText.text,
    senderLanguage: streamText.lang,
    targetLanguages,
    listingMorphs: stream.pinnedItem?.morph ? [stream.pinnedItem.morph] : [],
  });
  return { lang: sourceLang, translations, translationFailed };
}

/** The host can remove a line while it is being translated. */
async function updateIfExists(textRef: DocumentReference, fields: object): Promise<void> {
  try {
    await textRef.update(fields);
  } catch (error) {
    if ((error as { code?: number }).code !== GrpcStatus.NOT_FOUND) throw error;
  }
}

/** Stores a caption's offset, which makes it visible, together with its translations: one read a viewer. */
export async function processCaption(
  translator: Translator,
  streamId: string,
  captionId: string,
): Promise<void> {
  const captionRef = getStreamRef(streamId).collection("captions").doc(captionId);
  const job = await readTranslationJob<Caption>(streamId, captionRef);
  if (!job) return;

  const { speakerId, at, durationMs } = job.streamText;
  const offsetMs = Math.max(0, at - durationMs - (job.stream.startedAt ?? at));
  const translation = runTranslationJob(translator, speakerId, job);
  const isSlow = await Promise.race([translation.then(() => false), sleep(CAPTION_DELAY_MS, true)]);
  if (isSlow) await updateIfExists(captionRef, { offsetMs });
  await updateIfExists(captionRef, { offsetMs, ...(await translation) });
}

export async function processChatLine(
  translator: Translator,
  streamId: string,
  lineId: string,
): Promise<void> {
  const lineRef = getStreamRef(streamId).collection("chat").doc(lineId);
  const job = await readTranslationJob<ChatLine>(streamId, lineRef);
  if (job) await updateIfExists(lineRef, await runTranslationJob(translator, job.streamText.authorId, job));
}
