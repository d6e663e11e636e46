import { FAILURE_TRIGGER } from "@hatchport/dev/translation";
import type { InventoryItem, Language } from "@hatchport/domain";
import { enforceRateLimit } from "@hatchport/functions/common/rateLimit";
import { deleteItems } from "@hatchport/functions/inventory/deleteItems";
import { getItemRef, getItemTranslationRef } from "@hatchport/functions/inventory/references";
import {
  DESCRIPTION_TRANSLATION_LIMIT,
  translateDescription,
} from "@hatchport/functions/inventory/translateDescription";
import { describe, expect, test, vi } from "vitest";

import { loadDescriptionTranslation } from "@/services/inventory/descriptionTranslation";

import { createAccount } from "../../support/accounts";
import { createClient } from "../../support/clients";
import { createItem } from "../../support/items";
import { rewriteLetters } from "../../support/translation/fakeTranslators";

const DESCRIPTION = "Is she eating?";

async function createDescribedItem(overrides: Partial<InventoryItem> = {}) {
  return createItem((await createAccount()).id, { description: DESCRIPTION, ...overrides });
}

describe("the server", () => {
  async function setUpTranslation(overrides?: Partial<InventoryItem>) {
    const [item, buyer] = await Promise.all([createDescribedItem(overrides), createAccount()]);
    const translate = vi.fn(
      async (text: string, _source: Language, target: Language) => `${target}: ${text}`,
    );
    const requestTranslation = (language: Language) =>
      translateDescription({ translate }, buyer.id, { itemId: item.id, language });
    const isTranslationStored = async () => (await getItemTranslationRef(item.ownerId, item.id).get()).exists;
    return { item, buyer, translate, requestTranslation, isTranslationStored };
  }

  test("translates a description once for each language", async () => {
    const { translate, requestTranslation } = await setUpTranslation();
    for (const language of ["de", "ja", "de", "ja"] as const) await requestTranslation(language);
    expect(translate.mock.calls.map(([, , target]) => target)).toEqual(["de", "ja"]);
  });

  test("discards every translation of a description that was edited", async () => {
    const { item, requestTranslation } = await setUpTranslation();
    await requestTranslation("de");
    await requestTranslation("ja");
    await getItemRef(item.id).update({ description: "She is calm." });
    expect((await requestTranslation("de")).translations).toEqual({ de: "de: She is calm." });
  });

  test("keeps the item's own morph name untranslated", async () => {
    const { translate, requestTranslation } = await setUpTranslation({
      morph: "Sunrise",
      description: "Sunrise is a new line.",
    });
    translate.mockImplementation(async (text) => rewriteLetters(text));
    expect((await requestTranslation("de")).translations.de).toBe("Sunrise жж ж жжж жжжж.");
  });

  test("translates again after a failure", async () => {
    const { translate, requestTranslation } = await setUpTranslation();
    translate.mockRejectedValueOnce(new Error("The engine crashed"));
    expect(await requestTranslation("de")).toMatchObject({ translationFailed: true });
    expect((await requestTranslation("de")).translations).toEqual({ de: `de: ${DESCRIPTION}` });
  });

  test("refuses the stored translation of an item that was unlisted", async () => {
    const { item, requestTranslation } = await setUpTranslation();
    await requestTranslation("de");
    await getItemRef(item.id).update({ listed: false });
    await expect(requestTranslation("de")).rejects.toMatchObject({ code: "notFound" });
  });

  test("applies the rate limit to new translations only", async () => {
    const { buyer, requestTranslation } = await setUpTranslation();
    await enforceRateLimit(
      buyer.id,
      DESCRIPTION_TRANSLATION_LIMIT,
      DESCRIPTION_TRANSLATION_LIMIT.maxPerHour - 1,
    );
    await requestTranslation("de");
    await expect(requestTranslation("ja")).rejects.toMatchObject({ code: "rateLimited" });
    expect((await requestTranslation("de")).translations).toHaveProperty("de");
  });

  test("erases the translations with the item", async () => {
    const { item, requestTranslation, isTranslationStored } = await setUpTranslation();
    await requestTranslation("de");
    expect(await isTranslationStored()).toBe(true);
    await deleteItems(item.ownerId, [item.id]);
    expect(await isTranslationStored()).toBe(false);
  });

  test("stores nothing for an item that is deleted during the translation", async () => {
    const { item, translate, requestTranslation, isTranslationStored } = await setUpTranslation();
    translate.mockImplementation(async () => {
      await deleteItems(item.ownerId, [item.id]);
      return "Frisst sie?";
    });
    expect(await requestTranslation("de")).toMatchObject({ translationFailed: false });
    expect(await isTranslationStored()).toBe(false);
  });
});

describe("the app", () => {
  async function setUpBuyer(description = DESCRIPTION) {
    const [item, buyer] = await Promise.all([createDescribedItem({ description }), createClient()]);
    const loadTranslation = () =>
      loadDescriptionTranslation(buyer, { itemId: item.id, language: "de" }, description);
    return { itemRef: getItemRef(item.id), loadTranslation };
  }

  test("reads a translation from the device the second time", async () => {
    const { itemRef, loadTranslation } = await setUpBuyer();
    await loadTranslation();
    await itemRef.delete();
    expect((await loadTranslation())?.translations).toEqual({ de: "Frisst sie?" });
  });

  test("calls the server again after a failed translation", async () => {
    const { itemRef, loadTranslation } = await setUpBuyer(`She is calm ${FAILURE_TRIGGER}`);
    await loadTranslation();
    await itemRef.delete();
    await expect(loadTranslation()).rejects.toMatchObject({ code: "notFound" });
  });

  test("ignores the translation of a description other than the one it shows", async () => {
    const { itemRef, loadTranslation } = await setUpBuyer();
    await itemRef.update({ description: "She arrived safely." });
    expect(await loadTranslation()).toBeNull();
  });
});
