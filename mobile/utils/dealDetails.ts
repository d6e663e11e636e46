import {
  formatMoney,
  getCountryName,
  type Language,
  type OfferTerms,
  type PaperFields,
  type ProofFields,
  type ShipmentFields,
} from "@hatchport/domain";
import type { TFunction } from "i18next";

import type english from "../locales/en.json";
import { formatCalendarDate } from "./dateFormat";

export type DealField = keyof (typeof english)["dealFields"];

/** One labelled value, as the deal screen and the exported record both show it. */
export interface DealDetail {
  label: string;
  value: string;
  /** Marks a party's own prose, whose translation `findDealText` returns. */
  isTranslatable: boolean;
}

export interface DealDetailContext {
  /** The currency of the deal. */
  currency: string;
  language: Language;
  t: TFunction;
}

const PROSE_FIELDS: DealField[] = ["shippingTerms", "note", "reason", "description"];

/** Labels `values` in the order of their keys, and omits the empty ones. */
export function buildDealDetails(
  values: Partial<Record<DealField, string>>,
  t: TFunction,
  translatableFields = PROSE_FIELDS,
): DealDetail[] {
  return (Object.keys(values) as DealField[]).flatMap((field) => {
    const value = values[field];
    const isTranslatable = translatableFields.includes(field);
    return value ? [{ label: t(`dealFields.${field}`), value, isTranslatable }] : [];
  });
}

/** Returns the terms of an offer other than its lines and total. */
export function getOfferTermDetails(
  { deposit, shippingTerms, note }: Omit<OfferTerms, "lines">,
  { currency, language, t }: DealDetailContext,
): DealDetail[] {
  const values = {
    deposit: deposit && formatMoney(deposit.amountMinor, currency, language),
    balanceDueOn: deposit && formatCalendarDate(deposit.balanceDueOn, language),
    shippingTerms,
    note,
  };
  return buildDealDetails(values, t);
}

export function getProofDetails(proof: ProofFields, { language, t }: DealDetailContext): DealDetail[] {
  const values = {
    amount: formatMoney(proof.amountMinor, proof.currency, language),
    paidOn: formatCalendarDate(proof.paidOn, language),
    reference: proof.reference,
  };
  return buildDealDetails(values, t);
}

export function getPaperName({ kind, title }: PaperFields, t: TFunction): string {
  return kind === "other" ? title : t(`paperKinds.${kind}`);
}

export function getPaperDetails(paper: PaperFields, { language, t }: DealDetailContext): DealDetail[] {
  const values = {
    provider: t(`dealRoles.${paper.provider}`),
    number: paper.number,
    expiresOn: paper.expiresOn && formatCalendarDate(paper.expiresOn, language),
  };
  return buildDealDetails(values, t);
}

export function getShipmentDetails(
  shipment: ShipmentFields,
  { language, t }: DealDetailContext,
): DealDetail[] {
  const values = {
    method: shipment.method === "carrier" ? undefined : t(`shipmentMethods.${shipment.method}`),
    carrier: shipment.carrier,
    tracking: shipment.tracking,
    location: shipment.location,
    shipDate: formatCalendarDate(shipment.shippedOn, language),
    destCountry: getCountryName(shipment.destCountry, language),
    note: shipment.notes,
  };
  return buildDealDetails(values, t);
}
