import * as z from "zod";

import { documentIdSchema } from "../common";
import { isReadableIn, languageSchema, type Language, type Translatable } from "../languages";

export const translateItemDescriptionSchema = z.object({
  itemId: documentIdSchema,
  language: languageSchema,
});

export type TranslateItemDescriptionInput = z.infer<typeof translateItemDescriptionSchema>;

/** The document `users/{ownerId}/itemTranslations/{itemId}`, which only the server reads and writes. */
export interface DescriptionTranslation extends Translatable {
  /** The text that was translated. The translations are void once the item's description differs from it. */
  description: string;
}

/** Whether `stored` serves a reader of `language` for `description`, with no further translation. */
export function isTranslationReusable(
  stored: DescriptionTranslation,
  description: string,
  language: Language,
): boolean {
  return stored.description === description && isReadableIn(stored, language);
}
