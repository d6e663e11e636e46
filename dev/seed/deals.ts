import { randomUUID } from "node:crypto";

import {
  dealCommandSchema,
  getCommandFileUrls,
  getDefaultCurrency,
  getTranslatableTexts,
  type DealChange,
  type DealCommandBody,
  type DealEvent,
  type DealRole,
  type DealText,
} from "@hatchport/domain";
import { updateConversationSummary } from "@hatchport/functions/chat/conversationSummary";
import { openConversation } from "@hatchport/functions/chat/openConversation";
import { getMessageRef } from "@hatchport/functions/chat/references";
import { encodeDocument, getDatabase } from "@hatchport/functions/common/firestore";
import { writeDealChange } from "@hatchport/functions/deals/commitDealChange";
import { getDealMessageId } from "@hatchport/functions/deals/dealMessage";
import { readDealFiles } from "@hatchport/functions/deals/readDealFiles";
import { getDealCollection } from "@hatchport/functions/deals/references";
import { evaluateDealCommand } from "@hatchport/functions/deals/runDealCommand";

import { createDevServerMediaStore } from "../media/serverMediaStore";
import { DEAL_SCRIPTS, type DealScript } from "./dealScripts";
import { HOUR_MS } from "./dealSteps";
import { SEED_TRADERS } from "./traders";

function buildTexts({ sellerId, buyerId, translations }: DealScript, event: DealEvent): DealText[] {
  const [authorId, readerId] = event.actorId === sellerId ? [sellerId, buyerId] : [buyerId, sellerId];
  return getTranslatableTexts(event).map((original) => ({
    original,
    authorId,
    sourceLang: SEED_TRADERS[authorId].language,
    translations: { [SEED_TRADERS[readerId].language]: translations?.[original] },
    translationFailed: false,
  }));
}

/** Runs a command through the server's code as if at `now`, already translated and read. */
async function runPastCommand(
  script: DealScript,
  role: DealRole,
  now: number,
  body: DealCommandBody,
): Promise<DealChange> {
  const actorId = script[`${role}Id`];
  const command = dealCommandSchema.parse({ ...body, dealId: script.id, clientId: randomUUID() });
  const files = await readDealFiles(
    createDevServerMediaStore(),
    script.id,
    actorId,
    getCommandFileUrls(command),
  );
  return getDatabase().runTransaction(async (transaction) => {
    const change = (await evaluateDealCommand(transaction, command, { actorId, files, now }))!;
    const event = change.event!;
    await writeDealChange(transaction, change);
    transaction.update(
      getMessageRef(change.deal.conversationId, getDealMessageId(event)),
      encodeDocument({ sentAt: now, isCounted: true, isProcessed: true }),
    );
    const texts = buildTexts(script, event);
    const textsRef = getDealCollection(script.id, "texts").doc(event.id);
    if (texts.length > 0) transaction.set(textsRef, { sequence: event.sequence, texts });
    return change;
  });
}

async function seedDeal(script: DealScript): Promise<void> {
  const { sellerId, buyerId } = script;
  const [authorRole, offerHoursAgo, terms] = script.firstOffer;
  const conversationId = await openConversation(buyerId, sellerId);
  let change = await runPastCommand(script, authorRole, Date.now() - Math.round(offerHoursAgo * HOUR_MS), {
    type: "createDeal",
    sellerId,
    buyerId,
    currency: getDefaultCurrency(SEED_TRADERS[sellerId].country),
    terms: { shippingTerms: "", note: "", ...terms },
  });
  for (const [role, hoursAgo, command] of script.steps) {
    const now = Date.now() - Math.round(hoursAgo * HOUR_MS);
    const body = typeof command === "function" ? await command(change.deal, now) : command;
    change = await runPastCommand(script, role, now, body);
  }
  await updateConversationSummary(conversationId, getDealMessageId(change.event!));
}

/** Creates deals in every status, one after another because several share a conversation or an item. */
export async function seedDeals(): Promise<void> {
  for (const script of DEAL_SCRIPTS) await seedDeal(script);
}
