import {
  isTranslationReusable,
  type DescriptionTranslation,
  type TranslateItemDescriptionInput,
} from "@hatchport/domain";

import { callFunction } from "../firebase/callFunction";
import type { Session } from "../session";

/**
 * Returns the translation of `description`, from the device if it is stored there. Returns null if the
 * server has translated another text, because the owner has edited the description since it was read.
 */
export async function loadDescriptionTranslation(
  session: Session,
  input: TranslateItemDescriptionInput,
  description: string,
): Promise<DescriptionTranslation | null> {
  const storageKey = `descriptionTranslation/${input.itemId}`;
  const stored = await session.store.getValue<DescriptionTranslation>(storageKey);
  if (stored && isTranslationReusable(stored, description, input.language)) return stored;

  const translation = await callFunction<DescriptionTranslation>(session, "translateItemDescription", input);
  await session.store.setValue(storageKey, translation);
  return translation.description === description ? translation : null;
}
