import {
  decodeDocument,
  DEFAULT_LANGUAGE,
  findDealText,
  getTranslatableTexts,
  type Deal,
  type DealEvent,
  type DealText,
  type DealTextBatch,
  type User,
} from "@hatchport/domain";

import { getConversationRef, getUserRef } from "../chat/references";
import { decodeSnapshot, getDatabase } from "../common/firestore";
import { translateText, type Translator } from "../translation";
import { getDealCollection, getDealRef } from "./references";

// Texts past either limit are stored as failed, so that the trigger ends in time and its document fits.
const BATCH_TIMEOUT_MS = 35_000;
const MAX_BATCH_LENGTH = 40_000;

/** Stores the event's new texts in both parties' languages. Running it again changes nothing. */
export async function translateEventTexts(translator: Translator, event: DealEvent): Promise<void> {
  const eventTexts = getTranslatableTexts(event);
  if (eventTexts.length === 0) return;
  const batchesRef = getDealCollection(event.dealId, "texts");
  const [batches, dealSnapshot] = await Promise.all([
    batchesRef.where("sequence", "<=", event.sequence).get(),
    getDealRef(event.dealId).get(),
  ]);
  const knownTexts = batches.docs.flatMap((batch) => decodeDocument<DealTextBatch>(batch).texts);
  const originals = eventTexts.filter((text) => findDealText(knownTexts, text)?.translationFailed !== false);
  if (originals.length === 0 || batches.docs.some(({ id }) => id === event.id)) return;

  const deal = decodeDocument<Deal>(dealSnapshot);
  const [conversation, ...profiles] = await getDatabase().getAll(
    getConversationRef(deal.conversationId),
    ...deal.partyIds.map(getUserRef),
  );
  const parties = profiles.flatMap((profile) => decodeSnapshot<User>(profile) ?? []);
  const request = {
    senderLanguage: parties.find(({ id }) => id === event.actorId)?.language ?? DEFAULT_LANGUAGE,
    targetLanguages: parties.map((party) => party.language),
    listingMorphs: conversation.get("listingMorphs"),
  };
  const deadline = Date.now() + BATCH_TIMEOUT_MS;
  const texts: DealText[] = [];
  let batchLength = 0;
  for (const original of originals) {
    batchLength += original.length;
    const result =
      Date.now() < deadline && batchLength <= MAX_BATCH_LENGTH
        ? await translateText(translator, { ...request, text: original })
        : { sourceLang: request.senderLanguage, translations: {}, translationFailed: true };
    texts.push({ ...result, original, authorId: event.actorId });
  }
  await batchesRef.doc(event.id).set({ sequence: event.sequence, texts });
}
