import {
  createAmountSchema,
  currencySchema,
  dealLineSchema,
  offerTermsSchema,
  type DealRole,
  type OfferTerms,
} from "@hatchport/domain";
import * as z from "zod";

import { upcomingDateSchema } from "../deals/dealFormSchemas";

/** Numbers are held as typed. Fields keep the names of `DealLine`, so that its issues reach their inputs. */
export interface OfferLineValues {
  itemId?: string;
  isCost?: boolean;
  description: string;
  quantity: string;
  unitPriceMinor: string;
  /** The asking price of the item or listing. */
  listPrice?: { amountMinor: number; currency: string };
  availableQuantity?: number;
}

export interface OfferFormValues {
  /** The role of the signed-in user. */
  role?: DealRole;
  currency: string;
  terms: {
    lines: OfferLineValues[];
    shippingTerms: string;
    note: string;
    deposit: { isEnabled: boolean; amountMinor: string; balanceDueOn: string };
  };
}

export interface ParsedOffer {
  role: DealRole;
  currency: string;
  terms: OfferTerms;
}

/** Returns 0, which is never a valid quantity, unless `text` consists of digits. */
export function parseLineQuantity(text: string): number {
  const digits = text.normalize("NFKC").trim();
  return /^\d{1,15}$/.test(digits) ? Number(digits) : 0;
}

/** Parses the typed numbers, then applies the schema that the server applies. */
export function createOfferFormSchema(
  currency: string,
  locale: string,
): z.ZodType<ParsedOffer, OfferFormValues> {
  const amountSchema = createAmountSchema(currency, locale);
  const lineSchema = z.object({
    ...dealLineSchema.shape,
    quantity: z.string().transform(parseLineQuantity).pipe(dealLineSchema.shape.quantity),
    unitPriceMinor: amountSchema,
  });
  const depositSchema = z
    .object({ isEnabled: z.boolean(), amountMinor: z.string(), balanceDueOn: z.string() })
    .transform(({ isEnabled, ...deposit }) => (isEnabled ? deposit : undefined))
    .pipe(z.object({ amountMinor: amountSchema, balanceDueOn: upcomingDateSchema }).optional());
  const roleSchema = z.enum(["seller", "buyer"], "required");
  return z.object({
    role: roleSchema.optional().pipe(roleSchema),
    currency: currencySchema,
    terms: z
      .object({ ...offerTermsSchema.shape, lines: z.array(lineSchema), deposit: depositSchema })
      .transform(({ deposit, ...terms }): OfferTerms => ({ ...terms, ...(deposit && { deposit }) }))
      .pipe(offerTermsSchema),
  });
}
