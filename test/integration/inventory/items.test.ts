import type { InventoryItem, ItemFormOutput } from "@hatchport/domain";
import { getItemNoteRef } from "@hatchport/functions/inventory/references";
import { expect, test } from "vitest";

import { repriceItems, setItemsListed } from "@/services/inventory/bulkActions";
import { listItems, type InventoryFilter } from "@/services/inventory/inventoryQueries";
import { deleteItems, saveItem } from "@/services/inventory/itemService";
import { fetchListedItems } from "@/services/inventory/listedItems";

import { createAccount } from "../../support/accounts";
import { createClient, type Client } from "../../support/clients";
import { buildLine, createDeal, readDeal, type DealOptions } from "../../support/deals";
import { createItem, readItem } from "../../support/items";

async function createSeller(...stock: Partial<InventoryItem>[]) {
  const seller = await createClient();
  const items = await Promise.all(stock.map((overrides) => createItem(seller.userId, overrides)));
  await expect.poll(() => listItems(seller, {})).toHaveLength(items.length);
  return { seller, items, item: items[0] };
}

async function sellItem(item: InventoryItem, status: DealOptions["status"], quantity = 1) {
  const buyer = await createAccount();
  return createDeal(item.ownerId, buyer.id, { status, lines: [buildLine({ itemId: item.id, quantity })] });
}

function editItem(client: Client, item: InventoryItem, changes: Partial<ItemFormOutput>) {
  const values = { ...item, privateNote: "", ...changes };
  return saveItem(client, {
    itemId: item.id,
    values,
    photos: item.photos,
    original: { item, privateNote: "" },
  });
}

test("an edit removes a field that was emptied", async () => {
  const { seller, item } = await createSeller({ hatchDate: "2025" });
  await editItem(seller, item, { hatchDate: undefined });
  expect(await readItem(item.id)).not.toHaveProperty("hatchDate");
});

test("an edit keeps a sale that completed while the editor was open", async () => {
  const { seller, item } = await createSeller({ quantity: 10 });
  await sellItem(item, "completed", 2);
  await editItem(seller, item, { morph: "Banana" });
  expect(await readItem(item.id)).toMatchObject({ morph: "Banana", quantity: 8 });
});

test("restocking makes a sold item available", async () => {
  const { seller, item } = await createSeller({ quantity: 0 });
  await editItem(seller, item, { quantity: 3 });
  expect(await readItem(item.id)).toMatchObject({ status: "available", quantity: 3 });
});

test("the quantity cannot be set below the reserved count", async () => {
  const { seller, item } = await createSeller({ quantity: 10, reservedQuantity: 2 });
  await expect(editItem(seller, item, { quantity: 1 })).rejects.toMatchObject({
    code: "quantityBelowReserved",
  });
});

test("a lower quantity marks an open offer that can no longer be filled", async () => {
  const { seller, item } = await createSeller({ quantity: 10 });
  const deal = await sellItem(item, "negotiating", 5);
  await editItem(seller, item, { quantity: 4 });
  expect((await readDeal(deal.id)).unavailableItemIds).toEqual([item.id]);
});

test("another user can neither delete an item nor set its quantity", async () => {
  const [{ item }, outsider] = await Promise.all([createSeller({}), createClient()]);
  await expect(deleteItems(outsider, [item])).rejects.toMatchObject({ code: "notFound" });
  await expect(editItem(outsider, item, { quantity: 5 })).rejects.toMatchObject({ code: "notFound" });
});

test.each(["negotiating", "shipped"] as const)(
  "a deletion keeps the item of a %s deal and deletes the rest",
  async (status) => {
    const { seller, item, items } = await createSeller({}, {});
    const deal = await sellItem(item, status);
    expect(await deleteItems(seller, items)).toEqual({ blockedItemIds: [item.id], dealIds: [deal.id] });
    await expect.poll(() => listItems(seller, {})).toMatchObject([{ id: item.id }]);
  },
);

test("the item of a cancelled deal can be deleted", async () => {
  const { seller, item } = await createSeller({});
  await sellItem(item, "cancelled");
  await deleteItems(seller, [item]);
  expect(await readItem(item.id)).toMatchObject({ isDeleted: true, listed: false, morph: "" });
});

test("deleting an item erases its private note", async () => {
  const { seller, item } = await createSeller({});
  await editItem(seller, item, { privateNote: "Paid 100" });
  await deleteItems(seller, [item]);
  expect((await getItemNoteRef(seller.userId, item.id).get()).get("text")).toBe("");
});

test("a repeated discount request discounts once", async () => {
  const { seller, item, items } = await createSeller({ priceMinor: 25_000 });
  const request = { items, change: { discountBasisPoints: 1000 } };
  await repriceItems(seller, request);
  await expect.poll(() => listItems(seller, {})).toMatchObject([{ priceMinor: 22_500 }]);
  await repriceItems(seller, request);
  expect((await readItem(item.id)).priceMinor).toBe(22_500);
});

test("listing many items skips those without a price", async () => {
  const { seller, items } = await createSeller({ listed: false }, { listed: false, priceMinor: 0 });
  await setItemsListed(seller, { items, listed: true });
  const page = await fetchListedItems(await createClient(), seller.userId);
  expect(page.items).toMatchObject([{ id: items[0].id }]);
});

test.each<[InventoryFilter, string[]]>([
  [{ searchText: "PYTHON creme" }, ["Crème"]],
  [{ species: "corn snake" }, ["Snow"]],
  [{ sex: "male" }, ["Snow"]],
  [{ status: "available", sort: "name" }, ["Crème", "Snow"]],
  [{ status: "reserved" }, ["Crème"]],
  [{ status: "unlisted" }, ["Snow"]],
  [{ sort: "priceAscending" }, ["Albino", "Crème", "Snow"]],
  [{ sort: "oldest" }, ["Crème", "Albino", "Snow"]],
])("the filter %j finds %j", async (filter, expectedMorphs) => {
  const { seller } = await createSeller(
    { morph: "Crème", quantity: 10, reservedQuantity: 2, priceMinor: 10_000, hatchDate: "2024" },
    { morph: "Albino", quantity: 0, priceMinor: 9000, hatchDate: "2025-03-01" },
    { morph: "Snow", species: "Corn Snake", sex: "male", listed: false, priceMinor: 0 },
  );
  expect((await listItems(seller, filter)).map((item) => item.morph)).toEqual(expectedMorphs);
});
