import type { DealLine, OfferTerms, ProofFields, ShipmentFields } from "@hatchport/domain";

/** Returns a free-text line of 2 × 230.00. Pass `itemId` to link it to the inventory. */
export function buildLine(overrides: Partial<DealLine> = {}): DealLine {
  return { description: "Pastel Clown Ball Python", quantity: 2, unitPriceMinor: 23_000, ...overrides };
}

export function buildTerms(overrides: Partial<OfferTerms> = {}): OfferTerms {
  return { lines: [buildLine()], shippingTerms: "", note: "", ...overrides };
}

export function buildProof(overrides: Partial<ProofFields> = {}): ProofFields {
  return { amountMinor: 46_000, currency: "EUR", paidOn: "2026-03-01", reference: "INV-204", ...overrides };
}

export function buildShipment(overrides: Partial<ShipmentFields> = {}): ShipmentFields {
  return {
    method: "carrier",
    carrier: "FedEx",
    tracking: "771234567890",
    location: "",
    shippedOn: "2026-03-04",
    destCountry: "US",
    notes: "",
    ...overrides,
  };
}
