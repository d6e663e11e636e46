import { setTimeout as sleep } from "node:timers/promises";

import type { Caption, ChatLine, Stream, StreamText } from "@hatchport/domain";
import { FieldPath, GrpcStatus, type DocumentReference } from "firebase-admin/firestore";

import { decodeSnapshot, encodeDocument, getDatabase } from "../common/firestore";
import { translateText, type Translator } from "../translation";
import { getStreamRef } from "./references";
import { countTranslation, getTranslationAudienceRef, type TranslationAudience } from "./translationAudience";

/** How long viewers wait for a caption's translation before they get the original. */
const CAPTION_DELAY_MS = 1500;

type TranslationFields = Partial<Pick<StreamText, "lang" | "translations" | "translationFailed">>;

interface TranslationJob<Text extends StreamText> {
  stream: Stream;
  streamText: Text;
  audience: TranslationAudience;
}

/** Returns undefined for a text that is deleted or already translated, since a trigger can run twice. */
async function readTranslationJob<Text extends StreamText>(
  streamId: string,
  textRef: DocumentReference,
): Promise<TranslationJob<Text> | undefined> {
  const [streamSnapshot, textSnapshot, audienceSnapshot] = await getDatabase().getAll(
    getStreamRef(streamId),
    textRef,
    getTranslationAudienceRef(streamId),
  );
  const stream = decodeSnapshot<Stream>(streamSnapshot);
  const streamText = decodeSnapshot<Text>(textSnapshot);
  if (!stream || !streamText || streamText.translationFailed !== undefined) return undefined;
  return { stream, streamText, audience: audienceSnapshot.data() ?? {} };
}

async function runTranslationJob(
  translator: Translator,
  authorId: string,
  { stream, streamText, audience }: TranslationJob<StreamText>,
): Promise<TranslationFields> {
  if (audience.rateLimitedUserIds?.includes(authorId)) return { translationFailed: true };
  const { sourceLang, translations, translationFailed } = await translateText(translator, {
    text: streamText.text,
    senderLanguage: streamText.lang,
    targetLanguages: audience.languages ?? [],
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

/** Replaces the speaker's entry in the `CaptionFeed`, the one document to which viewers listen for captions. */
async function broadcastCaption(stream: Stream, caption: Caption): Promise<void> {
  if (stream.state !== "live") return;
  const feedRef = getStreamRef(stream.id).collection("room").doc("captions");
  await feedRef.set(
    { latestBySpeaker: { [caption.speakerId]: encodeDocument(caption) } },
    { mergeFields: [new FieldPath("latestBySpeaker", caption.speakerId)] },
  );
}

/** Broadcasts a caption with its translations, which costs each viewer one read, and then stores them. */
export async function processCaption(
  translator: Translator,
  streamId: string,
  captionId: string,
): Promise<void> {
  const captionRef = getStreamRef(streamId).collection("captions").doc(captionId);
  const job = await readTranslationJob<Caption>(streamId, captionRef);
  if (!job) return;

  const { stream, streamText: caption } = job;
  const offsetMs = Math.max(0, caption.at - caption.durationMs - (stream.startedAt ?? caption.at));
  const translation = runTranslationJob(translator, caption.speakerId, job);
  const isSlow = await Promise.race([translation.then(() => false), sleep(CAPTION_DELAY_MS, true)]);
  if (isSlow) await broadcastCaption(stream, { ...caption, offsetMs });

  const fields = { offsetMs, ...(await translation) };
  await broadcastCaption(stream, { ...caption, ...fields });
  await Promise.all([updateIfExists(captionRef, fields), countTranslation(streamId, caption.speakerId)]);
}

export async function processChatLine(
  translator: Translator,
  streamId: string,
  lineId: string,
): Promise<void> {
  const lineRef = getStreamRef(streamId).collection("chat").doc(lineId);
  const job = await readTranslationJob<ChatLine>(streamId, lineRef);
  if (!job) return;
  const { authorId } = job.streamText;
  await updateIfExists(lineRef, await runTranslationJob(translator, authorId, job));
  await countTranslation(streamId, authorId);
}
