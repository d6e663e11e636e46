import {
  DEAL_LIMITS,
  formatAmountInput,
  getAvailableQuantity,
  getDealRole,
  getDefaultCurrency,
  toListingRef,
  type Deal,
  type DealRole,
  type InventoryItem,
  type ListingRef,
  type User,
} from "@hatchport/domain";

import type { OfferFormValues, OfferLineValues } from "./offerFormSchema";
import { getListPriceText } from "./offerPricing";

type Author = Pick<User, "id" | "country" | "language">;

const NO_DEPOSIT = { isEnabled: false, amountMinor: "", balanceDueOn: "" };

export const EMPTY_LINE: OfferLineValues = { description: "", quantity: "1", unitPriceMinor: "" };

function createListingLine(listing: ListingRef, currency: string, locale: string): OfferLineValues {
  const listPrice =
    listing.priceMinor && listing.currency
      ? { amountMinor: listing.priceMinor, currency: listing.currency }
      : undefined;
  return {
    ...EMPTY_LINE,
    description: (listing.title || listing.url || "").slice(0, DEAL_LIMITS.descriptionLength),
    unitPriceMinor: getListPriceText(listPrice, currency, locale),
    listPrice,
  };
}

export function createItemLine(item: InventoryItem, currency: string, locale: string): OfferLineValues {
  const line = createListingLine(toListingRef(item), currency, locale);
  return { ...line, itemId: item.id, availableQuantity: getAvailableQuantity(item) };
}

/** The owner of the linked items is the seller. */
export function inferDealRole(item: InventoryItem, userId: string): DealRole {
  return item.ownerId === userId ? "seller" : "buyer";
}

/** Returns the initial values of a first offer on inventory `items` or on a marketplace `listing`. */
export function createNewOfferValues(
  { id, country, language }: Author,
  items: InventoryItem[],
  listing?: ListingRef,
): OfferFormValues {
  const firstItem = items.at(0);
  const currency = firstItem?.currency ?? listing?.currency ?? getDefaultCurrency(country);
  const lines = items.map((item) => createItemLine(item, currency, language));
  if (listing?.source === "marketplace") lines.push(createListingLine(listing, currency, language));
  return {
    role: firstItem && inferDealRole(firstItem, id),
    currency,
    terms: { lines, shippingTerms: "", note: "", deposit: NO_DEPOSIT },
  };
}

/** Returns the current terms of `deal` as the initial values of the next offer. */
export function createCounterOfferValues({ id, language }: Author, deal: Deal): OfferFormValues {
  const { currency, shippingTerms } = deal;
  const lines = deal.items.map((line) => ({
    ...line,
    quantity: String(line.quantity),
    unitPriceMinor: formatAmountInput(line.unitPriceMinor, currency, language),
  }));
  const deposit = deal.deposit && {
    isEnabled: true,
    amountMinor: formatAmountInput(deal.deposit.amountMinor, currency, language),
    balanceDueOn: deal.deposit.balanceDueOn,
  };
  return {
    role: getDealRole(deal, id),
    currency,
    terms: { lines, shippingTerms, note: "", deposit: deposit ?? NO_DEPOSIT },
  };
}
