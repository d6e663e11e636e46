import {
  AppError,
  DEFAULT_LANGUAGE,
  isTranslationReusable,
  type DescriptionTranslation,
  type InventoryItem,
  type TranslateItemDescriptionInput,
  type User,
} from "@hatchport/domain";

import { getUserRef } from "../chat/references";
import { decodeSnapshot, getDatabase } from "../common/firestore";
import { enforceRateLimit, type RateLimit } from "../common/rateLimit";
import { translateText, type Translator } from "../translation";
import { getItemRef, getItemTranslationRef } from "./references";

export const DESCRIPTION_TRANSLATION_LIMIT: RateLimit = { name: "descriptionTranslation", maxPerHour: 300 };

/** Another user's unlisted item is reported like one that does not exist. */
async function readVisibleItem(callerId: string, itemId: string): Promise<InventoryItem> {
  const item = decodeSnapshot<InventoryItem>(await getItemRef(itemId).get());
  if (item && (item.listed || item.ownerId === callerId)) return item;
  throw new AppError("notFound", `userId=${callerId} can read no itemId=${itemId}`);
}

/** Stores nothing if the description was edited, or the item or its owner deleted, during the translation. */
function storeTranslation({ id, ownerId }: InventoryItem, result: DescriptionTranslation): Promise<void> {
  const { description, sourceLang } = result;
  const translationRef = getItemTranslationRef(ownerId, id);
  return getDatabase().runTransaction(async (transaction) => {
    const [item, owner, stored] = await transaction.getAll(
      getItemRef(id),
      getUserRef(ownerId),
      translationRef,
    );
    if (!owner.exists || item.get("description") !== description) return;
    const otherTranslations = stored.get("description") === description ? stored.get("translations") : {};
    const translations = { ...otherTranslations, ...result.translations };
    transaction.set(translationRef, { description, sourceLang, translations });
  });
}

/** Returns the item's current description with its translation, which is made on the first request. */
export async function translateDescription(
  translator: Translator,
  callerId: string,
  { itemId, language }: TranslateItemDescriptionInput,
): Promise<DescriptionTranslation> {
  const item = await readVisibleItem(callerId, itemId);
  const { description, ownerId } = item;
  if (!description) throw new AppError("notFound", `itemId=${itemId} has no description`);

  const stored = decodeSnapshot<DescriptionTranslation>(await getItemTranslationRef(ownerId, itemId).get());
  if (stored && isTranslationReusable(stored, description, language)) return stored;

  await enforceRateLimit(callerId, DESCRIPTION_TRANSLATION_LIMIT);
  const owner = decodeSnapshot<User>(await getUserRef(ownerId).get());
  const translation = await translateText(translator, {
    text: description,
    senderLanguage: owner?.language ?? DEFAULT_LANGUAGE,
    targetLanguages: [language],
    listingMorphs: [item.morph],
  });
  const result = { description, ...translation };
  if (!result.translationFailed) await storeTranslation(item, result);
  return result;
}
