import { MAX_ITEMS_PER_BATCH, parseInventorySheet, planImport } from "@hatchport/domain";
import { expect, test } from "vitest";

import { listItems } from "@/services/inventory/inventoryQueries";
import { loadStoredInventory } from "@/services/inventory/inventorySync";
import { commitItemWrites } from "@/services/inventory/itemWrites";
import { fetchListedItems } from "@/services/inventory/listedItems";

import { createClient, type Client } from "../../support/clients";
import { buildLargeSheet, readSampleSheet } from "../../support/sheets";

const MORPH_MARKET_SHEET = readSampleSheet("morphmarket.csv");

async function planWrites(client: Client, text: string) {
  const { rows } = parseInventorySheet(text, { currency: "USD", locale: "en" });
  return planImport(rows, await loadStoredInventory(client)).flatMap((row) => row.write ?? []);
}

async function createBreeder() {
  const breeder = await createClient();
  await commitItemWrites(breeder, await planWrites(breeder, MORPH_MARKET_SHEET));
  return breeder;
}

test("a second import of the same file has nothing to write", async () => {
  const breeder = await createBreeder();
  await expect.poll(() => planWrites(breeder, MORPH_MARKET_SHEET)).toEqual([]);
});

test("a sold row is stored as sold", async () => {
  const breeder = await createBreeder();
  await expect
    .poll(() => listItems(breeder, { status: "sold" }))
    .toMatchObject([{ animalId: "BC-2", quantity: 0 }]);
});

test("a buyer receives the listed rows without their private columns", async () => {
  const [breeder, buyer] = await Promise.all([createBreeder(), createClient()]);
  const { items } = await fetchListedItems(buyer, breeder.userId);
  expect(items).toHaveLength(4);
  expect(JSON.stringify(items)).not.toMatch(/Lowest|Wholesale/);
});

test("an interrupted import resumes with the remaining rows", async () => {
  const breeder = await createClient();
  const text = buildLargeSheet(MAX_ITEMS_PER_BATCH + 30);
  const controller = new AbortController();

  await commitItemWrites(breeder, await planWrites(breeder, text), {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect.poll(async () => (await planWrites(breeder, text)).length).toBe(30);
});

test("two imports planned before either is saved create each item once", async () => {
  const breeder = await createClient();
  const plans = [
    await planWrites(breeder, buildLargeSheet(5)),
    await planWrites(breeder, buildLargeSheet(5)),
  ];
  for (const writes of plans) await commitItemWrites(breeder, writes);
  expect((await fetchListedItems(breeder, breeder.userId)).items).toHaveLength(5);
});
