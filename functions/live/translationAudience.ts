import { AppError, type Language } from "@hatchport/domain";
import { FieldValue, type DocumentReference } from "firebase-admin/firestore";

import { enforceRateLimit, type RateLimit } from "../common/rateLimit";
import { listWatchedLanguages } from "./audience";
import { getStreamRef } from "./references";

/** Captions and chat lines of one author. */
export const STREAM_TRANSLATION_LIMIT: RateLimit = { name: "streamTranslation", maxPerHour: 3000 };

/** The document `streams/{id}/room/translation`. It is computed ahead, so that a caption waits for no query. */
export interface TranslationAudience {
  languages?: Language[];
  /** Authors who exceeded `STREAM_TRANSLATION_LIMIT`. They stay untranslated for the rest of the stream. */
  rateLimitedUserIds?: string[];
}

export function getTranslationAudienceRef(streamId: string): DocumentReference {
  return getStreamRef(streamId).collection("room").doc("translation");
}

export async function storeWatchedLanguages(streamId: string, now: number): Promise<void> {
  const languages = await listWatchedLanguages(streamId, now);
  await getTranslationAudienceRef(streamId).set({ languages }, { merge: true });
}

export async function countTranslation(streamId: string, authorId: string): Promise<void> {
  try {
    await enforceRateLimit(authorId, STREAM_TRANSLATION_LIMIT);
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    const rateLimitedUserIds = FieldValue.arrayUnion(authorId);
    await getTranslationAudienceRef(streamId).set({ rateLimitedUserIds }, { merge: true });
  }
}
