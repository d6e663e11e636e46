import { getStockUpdates, type Deal, type DealChange, type StockItems } from "@hatchport/domain";
import { FieldValue, type Transaction } from "firebase-admin/firestore";

import { getMessageRef, getUserRef } from "../chat/references";
import { decodeSnapshot, encodeDocument, getDatabase } from "../common/firestore";
import { getItemRef } from "../inventory/references";
import { buildDealMessage } from "./dealMessage";
import { readStockItems } from "./readStock";
import { getDealCollection, getDealRef, getProofHashRef } from "./references";

export interface EvaluatedChange extends DealChange {
  /** The deal's items, if the transaction has already read them. */
  stockItems?: StockItems;
}

function encodeFields({ id: _id, ...fields }: { id: string }): Record<string, unknown> {
  return encodeDocument(fields);
}

/** Reads before it writes, so it must run before any other write of the transaction. */
async function writeStockAndTradeCounts(
  transaction: Transaction,
  { deal, stockEffect, stockItems }: EvaluatedChange,
): Promise<void> {
  if (!stockEffect) return;
  const [items, profiles] = await Promise.all([
    stockItems ?? readStockItems(transaction, deal.itemIds),
    stockEffect === "sell" ? transaction.getAll(...deal.partyIds.map(getUserRef)) : [],
  ]);
  for (const { id, ...fields } of getStockUpdates(stockEffect, deal.items, items)) {
    transaction.update(getItemRef(id), { ...fields, updatedAt: FieldValue.serverTimestamp() });
  }
  for (const profile of profiles) {
    if (profile.exists) transaction.update(profile.ref, { completedDealCount: FieldValue.increment(1) });
  }
}

function writeOffersAndProofs(transaction: Transaction, change: DealChange): void {
  const { deal, newOffer, offerUpdate, newProof, proofUpdate } = change;
  const offers = getDealCollection(deal.id, "offers");
  const proofs = getDealCollection(deal.id, "proofs");
  if (offerUpdate) transaction.update(offers.doc(offerUpdate.id), encodeFields(offerUpdate));
  if (newOffer) transaction.create(offers.doc(newOffer.id), encodeFields(newOffer));
  if (proofUpdate) transaction.update(proofs.doc(proofUpdate.id), encodeFields(proofUpdate));
  if (newProof) {
    transaction.create(proofs.doc(newProof.id), encodeFields(newProof));
    transaction.set(getProofHashRef(newProof.uploaderId, newProof.sha256), {});
  }
}

function writeDealAndEvent(transaction: Transaction, { deal, event }: DealChange): void {
  transaction.set(getDealRef(deal.id), { ...encodeFields(deal), updatedAt: FieldValue.serverTimestamp() });
  if (!event) return;
  transaction.create(getDealCollection(deal.id, "events").doc(event.id), encodeFields(event));
  const message = buildDealMessage(deal, event);
  transaction.create(getMessageRef(deal.conversationId, message.clientId), {
    ...message,
    sentAt: FieldValue.serverTimestamp(),
  });
}

/** Writes the deal, its event, the stock and the chat message. Every change to a deal goes through it. */
export async function writeDealChange(transaction: Transaction, change: EvaluatedChange): Promise<void> {
  await writeStockAndTradeCounts(transaction, change);
  writeOffersAndProofs(transaction, change);
  writeDealAndEvent(transaction, change);
}

type ChangeResult = EvaluatedChange | undefined;

/** Evaluates and writes a change in one transaction. */
export function commitDealChange(
  evaluate: (transaction: Transaction) => Promise<ChangeResult>,
): Promise<ChangeResult> {
  return getDatabase().runTransaction(async (transaction) => {
    const change = await evaluate(transaction);
    if (change) await writeDealChange(transaction, change);
    return change;
  });
}

/** Commits a change that the server makes by itself to an existing deal. */
export function updateDeal(
  dealId: string,
  evaluate: (deal: Deal, transaction: Transaction) => ChangeResult | Promise<ChangeResult>,
): Promise<ChangeResult> {
  return commitDealChange(async (transaction) => {
    const deal = decodeSnapshot<Deal>(await transaction.get(getDealRef(dealId)));
    return deal && evaluate(deal, transaction);
  });
}
