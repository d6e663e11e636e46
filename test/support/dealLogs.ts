import { createHash, randomUUID } from "node:crypto";

import {
  applyDealCommand,
  applyDealCreation,
  dealCommandSchema,
  getCommandFileUrls,
  type Deal,
  type DealCommandBody,
  type DealEvent,
  type DealRole,
  type Offer,
  type OfferTerms,
  type PaymentProof,
  type TraderSummary,
} from "@hatchport/domain";

import { buildLine, buildProof, buildShipment, buildTerms } from "./dealCommands";

export const LOG_START_TIME = Date.parse("2026-03-01T23:30:05Z");
const EVENT_INTERVAL_MS = 37_000_000;

export type LogParty = TraderSummary & { id: string };
export const LOG_SELLER: LogParty = { id: "jonas", displayName: "Jonas Müller", country: "DE" };
export const LOG_BUYER: LogParty = { id: "haruto", displayName: "Haruto Sato", country: "JP" };

export interface DealLogOptions extends Partial<OfferTerms> {
  seller?: LogParty;
  buyer?: LogParty;
  currency?: string;
}

/** The SHA-256 that a `DealLog` gives the file at `url`. */
export function getFileHash(url: string) {
  return createHash("sha256").update(url).digest("hex");
}

function applyWrites<Document extends { id: string }>(
  documents: Document[],
  update?: Partial<Document>,
  addition?: Document,
) {
  const updatedDocuments = documents.map((document) =>
    document.id === update?.id ? { ...document, ...update } : document,
  );
  return addition ? [...updatedDocuments, addition] : updatedDocuments;
}

/** A deal with its subcollections, built in memory by the real rules. It starts with an offer by the buyer. */
export class DealLog {
  deal!: Deal;
  readonly events: DealEvent[] = [];
  offers: Offer[] = [];
  proofs: PaymentProof[] = [];
  private readonly dealId = randomUUID();
  private readonly parties: Record<DealRole, LogParty>;

  constructor({ seller = LOG_SELLER, buyer = LOG_BUYER, currency = "EUR", ...terms }: DealLogOptions = {}) {
    this.parties = { seller, buyer };
    this.runCommand("buyer", {
      type: "createDeal",
      sellerId: seller.id,
      buyerId: buyer.id,
      currency,
      terms: buildTerms(terms),
    });
  }

  runCommand(role: DealRole, body: DealCommandBody, { isProofReused = false } = {}) {
    const command = dealCommandSchema.parse({ ...body, dealId: this.dealId, clientId: randomUUID() });
    const context = {
      actorId: this.parties[role].id,
      now: LOG_START_TIME + this.events.length * EVENT_INTERVAL_MS,
      items: new Map(),
      files: getCommandFileUrls(command).map((url) => ({
        url,
        mime: "image/jpeg",
        sha256: getFileHash(url),
      })),
      isProofReused,
      isBlocked: false,
    };
    const parties = Object.fromEntries(Object.values(this.parties).map(({ id, ...party }) => [id, party]));
    const { deal, event, newOffer, offerUpdate, newProof, proofUpdate } =
      command.type === "createDeal"
        ? applyDealCreation(command, parties, context)
        : applyDealCommand(this.deal, command, context);
    this.deal = deal;
    if (event) this.events.push(event);
    this.offers = applyWrites(this.offers, offerUpdate, newOffer);
    this.proofs = applyWrites(this.proofs, proofUpdate, newProof);
    return this;
  }

  acceptOffer(role: DealRole = "seller") {
    return this.runCommand(role, { type: "acceptOffer", offerId: this.deal.currentOfferId });
  }

  /** Uploads a proof, which the seller acknowledges. */
  payAmount(amountMinor: number) {
    const proof = buildProof({ amountMinor, currency: this.deal.currency });
    this.runCommand("buyer", { type: "uploadProof", fileUrl: `proof-${amountMinor}`, proof });
    const proofId = this.deal.pendingProofIds.at(-1)!;
    return this.runCommand("seller", {
      type: "acknowledgeProof",
      proofId,
      receivedMinor: amountMinor,
      settlesDeal: false,
    });
  }
}

/** Returns a deal that uses every text field. `getText` supplies the text for each field's name. */
export function buildFullDealLog(getText: (field: string) => string) {
  const lines = [
    buildLine({ description: getText("line") }),
    buildLine({ description: getText("costLine"), quantity: 1, unitPriceMinor: 9000, isCost: true }),
  ];
  const log = new DealLog({
    seller: { ...LOG_SELLER, displayName: getText("sellerName") },
    buyer: { ...LOG_BUYER, displayName: getText("buyerName") },
    note: getText("offerNote"),
  });
  const deposit = { amountMinor: 11_000, balanceDueOn: "2026-04-01" };
  const terms = buildTerms({ lines, deposit, shippingTerms: getText("shippingTerms") });
  const paper = {
    kind: "other",
    title: getText("paperTitle"),
    provider: "seller",
    number: getText("paperNumber"),
    expiresOn: "2026-09-01",
  } as const;
  const shipment = buildShipment({
    carrier: getText("carrier"),
    tracking: getText("tracking"),
    notes: getText("shipmentNotes"),
    destCountry: "JP",
  });
  return log
    .runCommand("seller", { type: "counterOffer", offerId: log.deal.currentOfferId, terms })
    .acceptOffer("buyer")
    .runCommand("seller", { type: "setPaymentInstructions", text: getText("firstInstructions") })
    .runCommand("seller", { type: "setPaymentInstructions", text: getText("secondInstructions") })
    .runCommand("buyer", { type: "setDeliveryDetails", text: getText("deliveryDetails") })
    .runCommand("buyer", {
      type: "uploadProof",
      fileUrl: "rejected-proof",
      proof: buildProof({ reference: getText("proofReference") }),
    })
    .runCommand("seller", {
      type: "rejectProof",
      proofId: log.deal.pendingProofIds[0],
      reason: getText("proofReason"),
    })
    .payAmount(11_000)
    .runCommand("seller", { type: "addPaper", paper, fileUrl: "paper" })
    .payAmount(44_000)
    .runCommand("seller", { type: "holdForWeather", note: getText("weatherNote") })
    .runCommand("seller", { type: "liftWeatherHold" })
    .runCommand("seller", { type: "addShipment", shipment })
    .runCommand("seller", {
      type: "correctTracking",
      carrier: getText("newCarrier"),
      tracking: getText("newTracking"),
    })
    .runCommand("buyer", {
      type: "reportProblem",
      kind: "deadOnArrival",
      description: getText("problem"),
      photoUrls: ["photo"],
    })
    .runCommand("buyer", { type: "requestCancel", reason: getText("cancelReason") })
    .runCommand("seller", { type: "confirmCancel", requestId: log.deal.cancelRequest!.id })
    .runCommand("seller", { type: "markRefundSent", reference: getText("refundReference") });
}
