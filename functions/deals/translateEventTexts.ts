import {
  decodeDocument,
  DEFAULT_LANGUAGE,
  findDealText,
  getTranslatableTexts,
  type Deal,
  type DealEvent,
  type DealTextBatch,
  type User,
} from "@hatchport/domain";

import { getConversationRef, getUserRef } from "../chat/references";
import { decodeSnapshot, getDatabase } from "../common/firestore";
import type { Translator } from "../translation";
import { getDealCollection, getDealRef } from "./references";
import { translateTextBatch } from "./translateTextBatch";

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
  const sourceLang = parties.find(({ id }) => id === event.actorId)?.language ?? DEFAULT_LANGUAGE;
  const texts = await translateTextBatch(
    translator,
    originals.map((original) => ({ original, authorId: event.actorId, sourceLang })),
    {
      targetLanguages: parties.map((party) => party.language),
      listingMorphs: conversation.get("listingMorphs"),
    },
  );
  await batchesRef.doc(event.id).set({ sequence: event.sequence, texts });
}
