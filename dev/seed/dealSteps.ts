import {
  formatMoney,
  getDealFilePath,
  getNextPaymentMinor,
  toCalendarDate,
  type Deal,
  type DealAction,
  type DealCommandBody,
  type DealLine,
  type OfferTerms,
  type PaperFields,
  type ShipmentFields,
} from "@hatchport/domain";

import { storeSeedFile } from "../media";
import { drawSampleDocument } from "./dealDocuments";

export const HOUR_MS = 3_600_000;

export type SeedCommand = DealCommandBody<DealAction>;
/** Builds a command that depends on the state of the deal. */
export type CommandBuilder = (deal: Deal, now: number) => SeedCommand | Promise<SeedCommand>;

export function getDateInDays(dayCount: number): string {
  return toCalendarDate(Date.now() + dayCount * 24 * HOUR_MS);
}

/** The server replaces the description with the item's title. */
export function buildItemLine(itemId: string, quantity: number, unitPriceMinor: number): DealLine {
  return { itemId, description: itemId, quantity, unitPriceMinor };
}

export function buildCostLine(description: string, unitPriceMinor: number): DealLine {
  return { description, quantity: 1, unitPriceMinor, isCost: true };
}

export function counterOffer(terms: OfferTerms): CommandBuilder {
  return (deal) => ({ type: "counterOffer", offerId: deal.currentOfferId, terms });
}

export const acceptOffer: CommandBuilder = (deal) => ({ type: "acceptOffer", offerId: deal.currentOfferId });

export const confirmShipDate: CommandBuilder = (deal) => ({
  type: "confirmShipDate",
  proposalId: deal.shipDate!.id,
});

/** Pays the deposit if that is open, and otherwise the balance. */
export const uploadProof: CommandBuilder = async (deal, now) => {
  const { id, buyerId, currency } = deal;
  const paidOn = toCalendarDate(now);
  const reference = `TRF-${paidOn.replaceAll("-", "")}-${deal.proofCount + 1}`;
  const proof = { amountMinor: getNextPaymentMinor(deal), currency, paidOn, reference };
  const receipt = drawSampleDocument("Transfer confirmation", {
    Amount: formatMoney(proof.amountMinor, currency, "en"),
    Date: paidOn,
    Reference: reference,
  });
  return {
    type: "uploadProof",
    proof,
    fileUrl: await storeSeedFile(getDealFilePath(id, reference), buyerId, receipt),
  };
};

export const acknowledgeProof: CommandBuilder = (deal) => ({
  type: "acknowledgeProof",
  proofId: deal.pendingProofIds[0],
  receivedMinor: getNextPaymentMinor(deal),
  settlesDeal: getNextPaymentMinor(deal) === deal.dueMinor,
});

/** A paper with a number gets a file, which its provider must be the one to attach. */
export function addPaper(
  fields: Partial<PaperFields> & Pick<PaperFields, "kind" | "provider">,
): CommandBuilder {
  const paper = { title: "", number: "", ...fields };
  return async (deal) => {
    if (!paper.number) return { type: "addPaper", paper };
    const document = drawSampleDocument("Certificate", {
      Number: paper.number,
      "Valid until": paper.expiresOn ?? "-",
    });
    const fileUrl = await storeSeedFile(
      getDealFilePath(deal.id, paper.kind),
      deal[`${paper.provider}Id`],
      document,
    );
    return { type: "addPaper", paper, fileUrl };
  };
}

export function addShipment(fields: Partial<ShipmentFields>): CommandBuilder {
  return (deal, now) => ({
    type: "addShipment",
    shipment: {
      method: "carrier",
      carrier: "",
      tracking: "",
      location: "",
      notes: "",
      shippedOn: toCalendarDate(now),
      destCountry: deal.parties[deal.buyerId].country,
      ...fields,
    },
  });
}
