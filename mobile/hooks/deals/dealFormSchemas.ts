import {
  calendarDateSchema,
  createAmountSchema,
  dealLongTextSchema,
  paperFieldsSchema,
  paymentAmountSchema,
  PROBLEM_KINDS,
  proofFieldsSchema,
  toCalendarDate,
  type PaperFields,
  type ProofFields,
} from "@hatchport/domain";
import * as z from "zod";

import type { PickedFile } from "@/types/pickedFile";

const fileSchema = z.custom<PickedFile>(Boolean, "required");

export const upcomingDateSchema = z
  .string()
  .min(1, "required")
  .pipe(calendarDateSchema)
  .refine((date) => date >= toCalendarDate(Date.now()), "dateInPast");

export const shipDateFormSchema = z.object({ date: upcomingDateSchema });

export interface ProofFormValues extends Omit<ProofFields, "amountMinor"> {
  amountMinor: string;
  file?: PickedFile | null;
}

export function createProofFormSchema(
  currency: string,
  locale: string,
): z.ZodType<ProofFields & { file: PickedFile }, ProofFormValues> {
  return proofFieldsSchema.extend({
    amountMinor: createAmountSchema(currency, locale).pipe(paymentAmountSchema),
    file: fileSchema.nullish().pipe(fileSchema),
  });
}

interface AcknowledgementValues<Amount> {
  receivedMinor: Amount;
  coverage: "part" | "full";
}

export function createAcknowledgementFormSchema(
  currency: string,
  locale: string,
): z.ZodType<AcknowledgementValues<number>, AcknowledgementValues<string>> {
  return z.object({
    receivedMinor: createAmountSchema(currency, locale).pipe(paymentAmountSchema),
    coverage: z.enum(["part", "full"]),
  });
}

export const paperFormSchema = z.object({
  paper: z
    .custom<Required<PaperFields>>()
    .transform(({ expiresOn, ...paper }): PaperFields => ({
      ...paper,
      title: paper.kind === "other" ? paper.title : "",
      ...(expiresOn && { expiresOn }),
    }))
    .pipe(paperFieldsSchema),
  file: fileSchema.nullish(),
});

export const problemFormSchema = z.object({
  kind: z.enum(PROBLEM_KINDS, "required"),
  description: dealLongTextSchema,
  photos: z.array(fileSchema),
});
