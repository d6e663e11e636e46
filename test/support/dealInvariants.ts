import assert from "node:assert/strict";

import {
  collectOffers,
  collectProofs,
  getProofStatus,
  verifyEventChain,
  type Deal,
  type DealEvent,
  type DealLine,
  type DealStatus,
  type InventoryItem,
  type Offer,
  type PaymentProof,
} from "@hatchport/domain";

export interface DealDocuments {
  deal: Deal;
  /** Each oldest first. */
  offers: Offer[];
  proofs: PaymentProof[];
  events: DealEvent[];
}

function sumValues(values: number[]) {
  return values.reduce((sum, value) => sum + value, 0);
}

function sumLines(lines: DealLine[]) {
  return sumValues(lines.map((line) => line.quantity * line.unitPriceMinor));
}

export function assertTotals({ deal, offers, proofs }: DealDocuments) {
  for (const offer of offers) assert.equal(offer.totalMinor, sumLines(offer.lines));
  assert.deepEqual(deal.items, offers.find(({ id }) => id === deal.currentOfferId)?.lines);
  assert.equal(deal.totalMinor, sumLines(deal.items));
  assert.equal(deal.paidMinor, sumValues(proofs.map((proof) => proof.receivedMinor ?? 0)));
  assert.equal(deal.dueMinor, deal.status === "agreed" ? deal.totalMinor - deal.paidMinor : 0);
  assert.equal(deal.dueMinor > 0, deal.status === "agreed");
  assert.equal(deal.refund?.amountMinor ?? 0, deal.status === "cancelled" ? deal.paidMinor : 0);
  if (["paid", "shipped", "completed"].includes(deal.status))
    assert.ok(proofs.some((proof) => proof.acknowledged));
}

export function assertSingleOpenOffer({ deal, offers }: DealDocuments) {
  const isOpen = deal.status === "negotiating" && deal.currentOfferState === "open";
  const openOfferIds = offers.filter((offer) => offer.state === "open").map((offer) => offer.id);
  assert.deepEqual(openOfferIds, isOpen ? [deal.currentOfferId] : []);
}

export function assertEventLog({ deal, offers, proofs, events }: DealDocuments) {
  assert.ok(verifyEventChain(deal, events), `The event chain of dealId=${deal.id} is broken`);
  assert.equal(events.length, deal.eventCount);
  assert.equal(events.at(-1)?.status, deal.status);
  assert.deepEqual(
    [...collectOffers(deal, events)].map(([id, offer]) => [id, offer.state]),
    offers.map((offer) => [offer.id, offer.state]),
  );
  assert.deepEqual(
    [...collectProofs(events)].map(([id, proof]) => [id, getProofStatus(proof) === "acknowledged"]),
    proofs.map((proof) => [proof.id, proof.acknowledged]),
  );
}

/** Recomputes an item's figures from the deals alone. */
export function assertStock(item: InventoryItem, initialQuantity: number, deals: Deal[]) {
  function countInDeals(statuses: DealStatus[]) {
    const lines = deals.filter((deal) => statuses.includes(deal.status)).flatMap((deal) => deal.items);
    return sumValues(lines.filter((line) => line.itemId === item.id).map((line) => line.quantity));
  }
  assert.equal(item.quantity, initialQuantity - countInDeals(["completed"]));
  assert.equal(item.reservedQuantity, countInDeals(["agreed", "paid", "shipped"]));
  assert.ok(item.reservedQuantity <= item.quantity, `itemId=${item.id} is promised twice`);
  assert.equal(item.status === "sold", item.quantity === 0);
  assert.equal(item.status === "reserved", item.reservedQuantity > 0);
}
