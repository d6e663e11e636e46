import * as z from "zod";

export const DEAL_LIMITS = {
  lineCount: 200,
  lineQuantity: 100_000,
  descriptionLength: 500,
  shortTextLength: 120,
  longTextLength: 1000,
  offerCount: 100,
  proofCount: 50,
  paperCount: 20,
  problemPhotoCount: 6,
};

/** Firestore replaces an unpaired surrogate, which would change a text after its event was hashed. */
export function createDealTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, "tooLong")
    .overwrite((text) => text.replace(/[\ud800-\udfff]/gu, "\ufffd"));
}

export const dealShortTextSchema = createDealTextSchema(DEAL_LIMITS.shortTextLength);
export const dealLongTextSchema = createDealTextSchema(DEAL_LIMITS.longTextLength);
export const dealFileUrlSchema = z.string().min(1, "required").max(1000);

/** A file attached to a deal. The server determines `mime` and `sha256` from its content. */
export interface DealFile {
  url: string;
  mime: string;
  sha256: string;
}
