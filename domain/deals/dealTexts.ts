import * as z from "zod";

import { documentIdSchema } from "../common";
import { languageSchema, type Translatable } from "../languages";
import type { DealEvent } from "./events";
import { DEAL_LIMITS } from "./fields";

/** A text that a party wrote in a deal, with its translations. */
export interface DealText extends Translatable {
  original: string;
  /** The party who wrote it first. A counter-offer can carry the other party's words. */
  authorId: string;
}

/** The document `deals/{dealId}/texts/{id}`, which never changes. It has its event's id unless a reader requested it. */
export interface DealTextBatch {
  id: string;
  sequence: number;
  texts: DealText[];
}

/** A card shows the lines of two offers, a note and shipping terms. */
const MAX_TEXTS_PER_REQUEST = 2 * DEAL_LIMITS.lineCount + 2;

export const translateDealTextsSchema = z.object({
  dealId: documentIdSchema,
  originals: z.array(z.string().max(DEAL_LIMITS.longTextLength)).min(1).max(MAX_TEXTS_PER_REQUEST),
  language: languageSchema,
});

export type TranslateDealTextsInput = z.infer<typeof translateDealTextsSchema>;

function getPayloadTexts({ payload }: DealEvent): string[] {
  if ("lines" in payload) {
    const freeTextLines = payload.lines.filter((line) => !line.itemId);
    return [payload.note, payload.shippingTerms, ...freeTextLines.map((line) => line.description)];
  }
  if ("reason" in payload) return [payload.reason];
  if ("note" in payload) return [payload.note];
  if ("notes" in payload) return [payload.notes];
  if ("description" in payload) return [payload.description];
  return "paper" in payload ? [payload.paper.title] : [];
}

/** Returns the prose of an event. Addresses, account details, numbers and item titles are not translated. */
export function getTranslatableTexts(event: DealEvent): string[] {
  return [...new Set(getPayloadTexts(event))].filter(Boolean);
}

/** Merges every translation of `original`. Returns undefined until the server has attempted one. */
export function findDealText(texts: DealText[] | undefined, original: string): DealText | undefined {
  const attempts = texts?.filter((text) => text.original === original) ?? [];
  if (attempts.length === 0) return undefined;
  const text = attempts.find((attempt) => !attempt.translationFailed) ?? attempts[0];
  return {
    ...text,
    authorId: attempts[0].authorId,
    translations: Object.assign({}, ...attempts.map((attempt) => attempt.translations)),
  };
}
