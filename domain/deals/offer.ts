import * as z from "zod";

import { calendarDateSchema, documentIdSchema } from "../common";
import { amountMinorSchema, MAX_AMOUNT_MINOR } from "../money";
import { createDealTextSchema, DEAL_LIMITS, dealLongTextSchema } from "./fields";

export const dealLineSchema = z
  .object({
    /** Links the line to the seller's inventory. The server then copies the item's title to `description`. */
    itemId: documentIdSchema.optional(),
    description: createDealTextSchema(DEAL_LIMITS.descriptionLength).min(1, "required"),
    quantity: z.int("lineQuantity").min(1, "lineQuantity").max(DEAL_LIMITS.lineQuantity, "lineQuantity"),
    unitPriceMinor: amountMinorSchema,
    /** Marks shipping, permits and other costs. Bulk pricing leaves them unchanged. */
    isCost: z.boolean().optional(),
  })
  .refine((line) => !(line.isCost && line.itemId), { path: ["isCost"], error: "invalidInput" });

export type DealLine = z.infer<typeof dealLineSchema>;

export function getLinesTotal(lines: Pick<DealLine, "quantity" | "unitPriceMinor">[]): number {
  return lines.reduce((total, line) => total + line.quantity * line.unitPriceMinor, 0);
}

const depositSchema = z.object({
  amountMinor: amountMinorSchema.min(1, "amountZero"),
  balanceDueOn: calendarDateSchema,
});

export type Deposit = z.infer<typeof depositSchema>;

export const offerTermsSchema = z
  .object({
    lines: z.array(dealLineSchema).max(DEAL_LIMITS.lineCount, "offerTooManyLines"),
    shippingTerms: dealLongTextSchema,
    note: dealLongTextSchema,
    deposit: depositSchema.optional(),
  })
  .refine(({ lines }) => lines.some((line) => !line.isCost), { path: ["lines"], error: "offerEmpty" })
  .refine(({ lines }) => getLinesTotal(lines) > 0, { path: ["lines"], error: "offerTotalZero" })
  .refine(({ lines }) => getLinesTotal(lines) <= MAX_AMOUNT_MINOR, {
    path: ["lines"],
    error: "amountTooLarge",
  })
  .refine(({ lines, deposit }) => !deposit || deposit.amountMinor < getLinesTotal(lines), {
    path: ["deposit", "amountMinor"],
    error: "depositTooLarge",
  });

export type OfferTerms = z.infer<typeof offerTermsSchema>;

export type OfferState = "open" | "countered" | "accepted" | "rejected" | "withdrawn";

/** The document `deals/{dealId}/offers/{id}`. Only `state` ever changes. */
export interface Offer extends OfferTerms {
  id: string;
  dealId: string;
  fromUserId: string;
  currency: string;
  totalMinor: number;
  state: OfferState;
  previousOfferId?: string;
  createdAt: number;
}
