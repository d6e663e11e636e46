import {
  decodeDocument,
  findDealText,
  isReadableIn,
  type Deal,
  type DealTextBatch,
  type TranslateDealTextsInput,
} from "@hatchport/domain";

import { getConversationRef } from "../chat/references";
import { MESSAGE_TRANSLATION_LIMIT } from "../chat/translateMessages";
import { decodeSnapshot } from "../common/firestore";
import { enforceRateLimit } from "../common/rateLimit";
import type { Translator } from "../translation";
import { assertParty } from "./assertParty";
import { getDealCollection, getDealRef } from "./references";
import { translateTextBatch } from "./translateTextBatch";

/** Translates those of `originals` that lack `language`, and returns every batch that holds one of them. */
export async function translateDealTexts(
  translator: Translator,
  callerId: string,
  { dealId, originals, language }: TranslateDealTextsInput,
): Promise<DealTextBatch[]> {
  const deal = decodeSnapshot<Deal>(await getDealRef(dealId).get());
  assertParty(deal, callerId);

  const requested = new Set(originals);
  const batchesRef = getDealCollection(dealId, "texts");
  const batches = (await batchesRef.orderBy("sequence").get()).docs
    .map(decodeDocument<DealTextBatch>)
    .filter((batch) => batch.texts.some((text) => requested.has(text.original)));
  const knownTexts = batches.flatMap((batch) => batch.texts);
  const untranslated = [...requested]
    .flatMap((original) => findDealText(knownTexts, original) ?? [])
    .filter((text) => !isReadableIn(text, language));
  if (untranslated.length === 0) return batches;

  await enforceRateLimit(callerId, MESSAGE_TRANSLATION_LIMIT, untranslated.length);
  const conversation = await getConversationRef(deal.conversationId).get();
  const results = await translateTextBatch(translator, untranslated, {
    targetLanguages: [language],
    listingMorphs: conversation.get("listingMorphs"),
  });
  const batch = { sequence: deal.eventCount, texts: results.filter((text) => !text.translationFailed) };
  if (batch.texts.length === 0) return batches;
  const { id } = await batchesRef.add(batch);
  return [...batches, { ...batch, id }];
}
