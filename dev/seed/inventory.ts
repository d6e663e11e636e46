import { getDefaultCurrency, getItemPhotoPath } from "@hatchport/domain";
import { encodeDocument } from "@hatchport/functions/common/firestore";
import { getItemNoteRef, getItemRef, getItemTranslationRef } from "@hatchport/functions/inventory/references";

import { storeSeedFile } from "../media";
import { SEED_DESCRIPTION_TRANSLATIONS } from "./descriptionTranslations";
import { SEED_ANIMALS, type SeedAnimal } from "./inventoryAnimals";
import { drawAnimal, type Appearance } from "./pictures";
import { SEED_TRADERS, type TraderAccount } from "./traders";

const HOUR_MS = 3_600_000;

async function seedItem(owner: TraderAccount, animal: SeedAnimal, index: number): Promise<void> {
  const { pattern, colors, eyeColor, photoCount = 1, privateNote, ...fields } = animal;
  const itemId = `${owner.id}-${index + 1}`;
  const body = fields.species.endsWith("Gecko") ? "gecko" : "snake";
  const appearance: Appearance = { body, pattern, groundColor: colors[0], patternColor: colors[1], eyeColor };
  const photos: string[] = [];
  for (let photoIndex = 0; photoIndex < photoCount; photoIndex++) {
    const picture = await drawAnimal(appearance, owner.id.charCodeAt(0) + index + photoIndex * 3);
    photos.push(
      await storeSeedFile(getItemPhotoPath(owner.id, `${itemId}-${photoIndex}`), owner.id, picture),
    );
  }
  const updatedAt = Date.now() - (index + 1) * HOUR_MS;
  const defaults = { currency: getDefaultCurrency(owner.country), quantity: 1, listed: true };
  const serverFields = { ownerId: owner.id, status: "available", reservedQuantity: 0, updatedAt };
  await getItemRef(itemId).set(encodeDocument({ ...defaults, ...fields, photos, ...serverFields }));
  if (privateNote)
    await getItemNoteRef(owner.id, itemId).set(encodeDocument({ text: privateNote, updatedAt }));
  const translations = SEED_DESCRIPTION_TRANSLATIONS[itemId];
  if (translations) {
    const { description } = fields;
    await getItemTranslationRef(owner.id, itemId).set({
      description,
      sourceLang: owner.language,
      translations,
    });
  }
}

/** Creates each trader's items, with the ids `<traderId>-1`, `<traderId>-2` and so on. */
export async function seedInventory(): Promise<void> {
  const traderIds = Object.keys(SEED_TRADERS) as (keyof typeof SEED_TRADERS)[];
  for (const traderId of traderIds) {
    await Promise.all(
      SEED_ANIMALS[traderId].map((animal, index) => seedItem(SEED_TRADERS[traderId], animal, index)),
    );
  }
}
