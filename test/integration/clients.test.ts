import { expect, test } from "vitest";

import { CLIENT_NOTES, listClientTags, saveClientNote } from "@/services/clients/clientNoteService";
import { listClients } from "@/services/clients/clientService";
import { listAllDeals } from "@/services/clients/listAllDeals";

import { createAccount } from "../support/accounts";
import { createClient, startClient } from "../support/clients";
import { advanceDeal, createDeal } from "../support/deals";

const NOTE = { text: "Shop in Osaka", tags: ["Wholesale"] };

test("a balance follows its deal", async () => {
  const [seller, buyer] = await Promise.all([createClient(), createAccount()]);
  const deal = await createDeal(seller.userId, buyer.id, { status: "agreed" });
  await expect
    .poll(() => listClients(seller))
    .toMatchObject([{ id: buyer.id, openDealCount: 1, balances: [{ receivable: 46_000 }] }]);

  await advanceDeal(deal, "completed");

  await expect
    .poll(() => listClients(seller))
    .toMatchObject([{ openDealCount: 0, balances: [{ sold: 46_000, receivable: 0 }] }]);
});

test("a note reaches its owner's other device", async () => {
  const firstDevice = await createClient();
  const secondDevice = await startClient(firstDevice.account);
  await saveClientNote(firstDevice, "haruto", NOTE);
  await expect.poll(() => secondDevice.store.getDocument(CLIENT_NOTES, "haruto")).toMatchObject(NOTE);
});

test("lists the most frequent tag first", async () => {
  const owner = await createClient();
  await saveClientNote(owner, "haruto", NOTE);
  await saveClientNote(owner, "jonas", { text: "", tags: ["Hamm", "Wholesale"] });
  await expect.poll(() => listClientTags(owner)).toEqual(["Wholesale", "Hamm"]);
});

test("refuses to save a note without a connection", async () => {
  const owner = await startClient(await createAccount(), { isOnline: false });
  await expect(saveClientNote(owner, "haruto", NOTE)).rejects.toMatchObject({ code: "offline" });
});

test("refuses to export before every deal is on the device", async () => {
  const owner = await startClient(await createAccount(), { isOnline: false });
  await expect(listAllDeals(owner)).rejects.toMatchObject({ code: "dealsIncomplete" });
});
