import "./environment";

import { randomUUID } from "node:crypto";

import { storeSeedFile } from "@hatchport/dev/media";
import { createDevServerMediaStore } from "@hatchport/dev/media/serverMediaStore";
import {
  dealCommandSchema,
  decodeDocument,
  getCounterpartId,
  getDealFilePath,
  type Deal,
  type DealCommandBody,
  type DealEvent,
  type DealStatus,
  type Offer,
  type OfferTerms,
  type PaymentProof,
} from "@hatchport/domain";
import { openConversation } from "@hatchport/functions/chat/openConversation";
import { getDealCollection, getDealRef } from "@hatchport/functions/deals/references";
import { runDealCommand } from "@hatchport/functions/deals/runDealCommand";

import { buildProof, buildShipment, buildTerms } from "./dealCommands";

export * from "./dealCommands";

export async function readDeal(dealId: string) {
  return decodeDocument<Deal>(await getDealRef(dealId).get());
}

export async function readDealEvents(dealId: string) {
  const { docs } = await getDealCollection(dealId, "events").orderBy("sequence").get();
  return docs.map(decodeDocument<DealEvent>);
}

export async function readOffers(dealId: string) {
  const { docs } = await getDealCollection(dealId, "offers").orderBy("createdAt").get();
  return docs.map(decodeDocument<Offer>);
}

export async function readProofs(dealId: string) {
  const { docs } = await getDealCollection(dealId, "proofs").orderBy("uploadedAt").get();
  return docs.map(decodeDocument<PaymentProof>);
}

/** Returns bytes that count as a PDF and differ on each call. */
export function createUniquePdfBytes() {
  return new TextEncoder().encode(`%PDF-1.4\n% ${randomUUID()}\n%%EOF\n`);
}

/** Stores a file for a deal and returns its URL. */
export function storeDealFile(
  dealId: string,
  uploaderId: string,
  bytes: Uint8Array = createUniquePdfBytes(),
) {
  return storeSeedFile(getDealFilePath(dealId, randomUUID()), uploaderId, bytes);
}

/** Runs the server's command code in this process, and returns the deal as it is afterwards. */
export async function runCommandAs(actorId: string, dealId: string, body: DealCommandBody) {
  const command = dealCommandSchema.parse({ ...body, dealId, clientId: randomUUID() });
  await runDealCommand(createDevServerMediaStore(), actorId, command);
  return readDeal(dealId);
}

/** Uploads a proof of all that is due. */
export async function uploadProof(deal: Deal, bytes?: Uint8Array) {
  return runCommandAs(deal.buyerId, deal.id, {
    type: "uploadProof",
    fileUrl: await storeDealFile(deal.id, deal.buyerId, bytes),
    proof: buildProof({ amountMinor: deal.dueMinor, currency: deal.currency }),
  });
}

async function advanceOneStatus(deal: Deal) {
  const { id, sellerId, buyerId } = deal;
  switch (deal.status) {
    case "negotiating": {
      const recipientId = getCounterpartId(deal, deal.currentOfferAuthorId);
      return runCommandAs(recipientId, id, { type: "acceptOffer", offerId: deal.currentOfferId });
    }
    case "agreed": {
      const proofId = (await uploadProof(deal)).pendingProofIds.at(-1)!;
      return runCommandAs(sellerId, id, {
        type: "acknowledgeProof",
        proofId,
        receivedMinor: deal.dueMinor,
        settlesDeal: true,
      });
    }
    case "paid":
      return runCommandAs(sellerId, id, { type: "addShipment", shipment: buildShipment() });
    default:
      return runCommandAs(buyerId, id, { type: "confirmDelivery" });
  }
}

/** Takes a deal along the plain path to `status`. */
export async function advanceDeal(deal: Deal, status: DealStatus): Promise<Deal> {
  if (deal.status === status) return deal;
  if (status === "cancelled") return runCommandAs(deal.buyerId, deal.id, { type: "cancelDeal", reason: "" });
  return advanceDeal(await advanceOneStatus(deal), status);
}

export interface DealOptions extends Partial<OfferTerms> {
  status?: DealStatus;
  currency?: string;
}

/** Creates a deal from an offer by the buyer: by default 2 × 230.00 EUR, still negotiating. */
export async function createDeal(
  sellerId: string,
  buyerId: string,
  { status = "negotiating", currency = "EUR", ...terms }: DealOptions = {},
) {
  await openConversation(buyerId, sellerId);
  const body = { type: "createDeal", sellerId, buyerId, currency, terms: buildTerms(terms) } as const;
  return advanceDeal(await runCommandAs(buyerId, randomUUID(), body), status);
}
