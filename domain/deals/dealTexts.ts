import type { Translatable } from "../languages";
import type { DealEvent } from "./events";

/** A text that a party wrote in a deal, with its translations. */
export interface DealText extends Translatable {
  original: string;
  /** The party who wrote it first. A counter-offer can carry the other party's words. */
  authorId: string;
}

/** The document `deals/{dealId}/texts/{eventId}`. It is separate from its event, which never changes. */
export interface DealTextBatch {
  id: string;
  sequence: number;
  texts: DealText[];
}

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

/** Returns undefined until the server has translated `original`. */
export function findDealText(texts: DealText[] | undefined, original: string): DealText | undefined {
  const matches = texts?.filter((text) => text.original === original);
  return matches?.find((text) => !text.translationFailed) ?? matches?.[0];
}
