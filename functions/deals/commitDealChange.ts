import { getStockUpdates, type Deal, type DealChange, type StockItems } from "@hatchport/domain";
import { FieldValue, type DocumentReference, type Transaction } from "firebase-admin/firestore";

import { getMessageRef, getUserRef } from "../chat/references";
import { decodeSnapshot, encodeDocument, getDatabase } from "../common/firestore";
import { getItemRef } from "../inventory/references";
import { buildDealMessage } from "./dealMessage";
import { readStockItems } from "./readStock";
import { getDealCollection, getDealRef, getProofHashRef } from "./references";

export interface EvaluatedChange extends DealChange {
  /** Absent for a new deal. */
  previousDeal?: Deal;
  /** The actor's hourly count, including this command. */
  rateWindow?: { ref: DocumentReference; fields: object };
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
  for (const update of getStockUpdates(stockEffect, deal.items, items)) {
    const fields = getChangedFields(items.get(update.id)!, update);
    transaction.update(getItemRef(update.id), { ...fields, updatedAt: FieldValue.serverTimestamp() });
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

/** The deal rules replace a value instead of mutating it, so values are compared by identity. */
function getChangedFields<Document extends object>(
  previous: Document,
  next: Partial<Document>,
): Record<string, unknown> {
  const entries = Object.entries(next).filter(([name, value]) => value !== previous[name as keyof Document]);
  return encodeDocument(
    Object.fromEntries(entries.map(([name, value]) => [name, value ?? FieldValue.delete()])),
  );
}

/** Writes only what changed, because most commands leave the up to 200 lines as they are. */
function writeDeal(transaction: Transaction, { deal, previousDeal }: EvaluatedChange): void {
  const updatedAt = FieldValue.serverTimestamp();
  if (previousDeal)
    transaction.update(getDealRef(deal.id), { ...getChangedFields(previousDeal, deal), updatedAt });
  else transaction.create(getDealRef(deal.id), { ...encodeFields(deal), updatedAt });
}

function writeEventAndMessage(transaction: Transaction, { deal, event }: DealChange): void {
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
  writeDeal(transaction, change);
  writeEventAndMessage(transaction, change);
  if (change.rateWindow) transaction.set(change.rateWindow.ref, change.rateWindow.fields);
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
    const change = deal && (await evaluate(deal, transaction));
    return change && { ...change, previousDeal: deal };
  });
}
