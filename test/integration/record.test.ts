import { getDealCollection } from "@hatchport/functions/deals/references";
import { expect, test } from "vitest";

import { fetchDealRecord } from "@/services/record/recordService";

import { createAccount } from "../support/accounts";
import { createClient } from "../support/clients";
import { advanceDeal, createDeal, readDealEvents, type DealOptions } from "../support/deals";

async function createSale(options?: DealOptions) {
  const [seller, buyer] = await Promise.all([createClient({ language: "de" }), createAccount()]);
  return { seller, deal: await createDeal(seller.userId, buyer.id, options) };
}

test("reads the whole log of a completed deal", async () => {
  const { seller, deal } = await createSale({ status: "completed" });
  expect((await fetchDealRecord(seller, deal)).events).toEqual(await readDealEvents(deal.id));
});

test("ends at the event that the screen shows when a newer one exists", async () => {
  const { seller, deal } = await createSale();
  await advanceDeal(deal, "agreed");
  expect((await fetchDealRecord(seller, deal)).events).toMatchObject([{ hash: deal.lastEventHash }]);
});

test("includes the server's translations", async () => {
  const { seller, deal } = await createSale({ note: "Is she eating?" });
  await expect
    .poll(async () => (await fetchDealRecord(seller, deal)).textsByOriginal.get("Is she eating?"))
    .toMatchObject([{ translations: { de: "Frisst sie?" } }]);
});

test("refuses a log that was changed in the database", async () => {
  const { seller, deal } = await createSale({ status: "agreed" });
  await getDealCollection(deal.id, "events").doc(deal.currentOfferId).update({ "payload.totalMinor": 1 });
  await expect(fetchDealRecord(seller, deal)).rejects.toMatchObject({ code: "recordUnverified" });
});

test("refuses without a connection", async () => {
  const { seller, deal } = await createSale();
  await seller.setOnline(false);
  await expect(fetchDealRecord(seller, deal)).rejects.toMatchObject({ code: "unreachable" });
});
