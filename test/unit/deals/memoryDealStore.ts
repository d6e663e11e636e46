import {
  applyDealCommand,
  applyDealCreation,
  dealCommandSchema,
  getCommandFileUrls,
  getStockUpdates,
  type DealChange,
  type DealCommandBody,
  type DealCommandContext,
  type InventoryItem,
} from "@hatchport/domain";

import type { DealDocuments } from "../../support/dealInvariants";

export const DAY_MS = 86_400_000;

function applyUpdate<Document extends { id: string }>(documents: Document[], update?: Partial<Document>) {
  return documents.map((document) => (document.id === update?.id ? { ...document, ...update } : document));
}

/** Stores what the deal rules return, as the server's transaction does, but in memory. */
export class MemoryDealStore {
  readonly documents = new Map<string, DealDocuments>();
  readonly items: Map<string, InventoryItem>;
  now = Date.UTC(2026, 2, 1);
  private commandCount = 0;

  constructor(items: InventoryItem[] = []) {
    this.items = new Map(items.map((item) => [item.id, item]));
  }

  getDeal(dealId: string) {
    return this.documents.get(dealId)!.deal;
  }

  listDeals() {
    return [...this.documents.values()].map(({ deal }) => deal);
  }

  runCommand(
    actorId: string,
    dealId: string,
    body: DealCommandBody,
    overrides: Partial<DealCommandContext> = {},
  ) {
    const command = dealCommandSchema.parse({ ...body, dealId, clientId: `command-${++this.commandCount}` });
    const files = getCommandFileUrls(command).map((url) => ({
      url,
      mime: "image/png",
      sha256: "ab".repeat(32),
    }));
    const { items, now } = this;
    const context = { actorId, now, items, files, isBlocked: false, isProofReused: false, ...overrides };
    if (command.type !== "createDeal") {
      this.commitChange(applyDealCommand(this.getDeal(dealId), command, context));
    } else {
      const parties = {
        [command.sellerId]: { displayName: "Seller", country: "DE" },
        [command.buyerId]: { displayName: "Buyer", country: "JP" },
      };
      this.commitChange(applyDealCreation(command, parties, context));
    }
    return this.getDeal(dealId);
  }

  commitChange(change: DealChange | undefined) {
    if (!change) return;
    const { deal, event, stockEffect } = change;
    for (const update of stockEffect ? getStockUpdates(stockEffect, deal.items, this.items) : []) {
      this.items.set(update.id, { ...this.items.get(update.id)!, ...update });
    }
    const { offers = [], proofs = [], events = [] } = this.documents.get(deal.id) ?? {};
    this.documents.set(deal.id, {
      deal,
      offers: applyUpdate(offers, change.offerUpdate).concat(change.newOffer ?? []),
      proofs: applyUpdate(proofs, change.proofUpdate).concat(change.newProof ?? []),
      events: events.concat(event ?? []),
    });
  }
}
