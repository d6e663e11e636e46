import { createHash, randomUUID } from "node:crypto";

import {
  getConversationId,
  getDealFilePath,
  toListingRef,
  verifyEventChain,
  type OfferTerms,
} from "@hatchport/domain";
import { getConversationRef, getUserRef } from "@hatchport/functions/chat/references";
import { beforeAll, describe, expect, test, vi } from "vitest";

import { blockUser } from "@/services/chat/blockService";
import { sendDealCommand } from "@/services/deals/dealCommands";
import { countDealsByStatus, listDeals } from "@/services/deals/dealService";
import { callFunction } from "@/services/firebase/callFunction";

import { createClient, startClient, type Client } from "../../support/clients";
import {
  advanceDeal,
  buildLine,
  buildProof,
  buildTerms,
  createDeal,
  createUniquePdfBytes,
  readDeal,
  readDealEvents,
  readProofs,
  runCommandAs,
  storeDealFile,
  uploadProof,
} from "../../support/deals";
import { createItem, createItems, readItem } from "../../support/items";

let seller: Client;
let buyer: Client;
let outsider: Client;

beforeAll(async () => {
  [seller, buyer, outsider] = await Promise.all([
    createClient({ language: "de", country: "DE" }),
    createClient(),
    createClient(),
  ]);
});

function sendOffer(client: Client, terms: Partial<OfferTerms> = {}) {
  const parties = { sellerId: seller.userId, buyerId: client.userId };
  return sendDealCommand(client, {
    type: "createDeal",
    ...parties,
    currency: "EUR",
    terms: buildTerms(terms),
  });
}

describe("a whole trade", () => {
  test("completing 2 of 10 leaves 8 available and counts for both traders", async () => {
    const client = await createClient();
    const item = await createItem(outsider.userId, { quantity: 10 });
    const agreed = await createDeal(outsider.userId, client.userId, {
      lines: [buildLine({ itemId: item.id })],
      status: "agreed",
    });
    expect(await readItem(item.id)).toMatchObject({ quantity: 10, reservedQuantity: 2, status: "reserved" });

    await advanceDeal(agreed, "completed");

    expect(await readItem(item.id)).toMatchObject({ quantity: 8, reservedQuantity: 0, status: "available" });
    for (const userId of agreed.partyIds) {
      expect((await getUserRef(userId).get()).get("completedDealCount")).toBe(1);
    }
  });

  test("each step has a chained event and a chat message", async () => {
    const deal = await createDeal(seller.userId, buyer.userId, {
      status: "completed",
      note: "Half a pair \ud83e",
    });

    const events = await readDealEvents(deal.id);
    const messages = await getConversationRef(deal.conversationId)
      .collection("messages")
      .where("dealId", "==", deal.id)
      .get();

    const expectedTypes = [
      "offerMade",
      "offerAccepted",
      "proofUploaded",
      "paymentSettled",
      "shipped",
      "deliveryConfirmed",
    ];
    expect(events.map((event) => event.type)).toEqual(expectedTypes);
    expect(messages.docs.map((message) => message.get("dealEventType"))).toEqual(expectedTypes);
    expect(verifyEventChain(deal, events)).toBe(true);
  });

  test("a field that a command clears is removed from the stored deal", async () => {
    const { id: dealId } = await createDeal(seller.userId, buyer.userId, { status: "agreed" });
    await runCommandAs(seller.userId, dealId, { type: "holdForWeather", note: "" });

    const deal = await runCommandAs(seller.userId, dealId, { type: "liftWeatherHold" });

    expect(deal).not.toHaveProperty("weatherHold");
  });

  test("a deal of 200 items is agreed in one commit", async () => {
    const items = await createItems(outsider.userId, 200);
    const lines = items.map(({ id }) => buildLine({ itemId: id, quantity: 1 }));

    const deal = await createDeal(outsider.userId, buyer.userId, { lines, status: "agreed" });

    for (const item of await Promise.all(items.map(({ id }) => readItem(id)))) {
      expect(item).toMatchObject({ status: "reserved", updatedAt: deal.updatedAt });
    }
  });
});

describe("offers", () => {
  test("the server computes the total and describes a linked line by its item", async () => {
    const item = await createItem(seller.userId, { quantity: 2 });

    const dealId = await sendOffer(buyer, {
      lines: [buildLine({ itemId: item.id, description: "A cheap normal" })],
    });

    expect(await readDeal(dealId)).toMatchObject({
      totalMinor: 46_000,
      items: [{ description: "Pastel Clown Ball Python" }],
    });
  });

  test("an item of a third trader is refused", async () => {
    const item = await createItem(outsider.userId, { quantity: 2 });
    const offer = sendOffer(buyer, { lines: [buildLine({ itemId: item.id })] });
    await expect(offer).rejects.toMatchObject({ code: "itemUnavailable" });
  });

  test("an unlisted item takes offers only after its owner shared it in the chat", async () => {
    const item = await createItem(seller.userId, { quantity: 2, listed: false });
    const terms = { lines: [buildLine({ itemId: item.id })] };
    await expect(sendOffer(buyer, terms)).rejects.toMatchObject({ code: "itemUnavailable" });

    const content = { kind: "listing", body: "", listingRef: toListingRef(item) } as const;
    await seller.outbox.enqueueMessage(getConversationId(seller.userId, buyer.userId), content, "de");
    await expect.poll(() => seller.outbox.state.getState().messages).toEqual([]);

    expect((await readDeal(await sendOffer(buyer, terms))).itemIds).toEqual([item.id]);
  });

  test("a block refuses new offers and leaves an agreed deal usable", async () => {
    const client = await createClient();
    const agreed = await createDeal(seller.userId, client.userId, { status: "agreed" });

    await blockUser(seller, client.userId);

    await expect(sendOffer(client)).rejects.toMatchObject({ code: "blocked" });
    expect((await advanceDeal(agreed, "completed")).status).toBe("completed");
  });
});

describe("proofs", () => {
  test("the server takes the type and hash from the stored file", async () => {
    const { id: dealId } = await createDeal(seller.userId, buyer.userId, { status: "agreed" });
    const bytes = createUniquePdfBytes();
    const fileUrl = await buyer.mediaStore!.put(
      getDealFilePath(dealId, randomUUID()),
      bytes,
      "application/pdf",
    );

    await sendDealCommand(buyer, { type: "uploadProof", dealId, fileUrl, proof: buildProof() });

    const sha256 = createHash("sha256").update(bytes).digest("hex");
    expect(await readProofs(dealId)).toMatchObject([
      { mime: "application/pdf", sha256, acknowledged: false },
    ]);
    expect((await readDealEvents(dealId)).at(-1)).toMatchObject({
      status: "agreed",
      payload: { file: { sha256 } },
    });
  });

  test("a file that the buyer used in another deal is flagged", async () => {
    const bytes = createUniquePdfBytes();
    const first = await uploadProof(
      await createDeal(outsider.userId, buyer.userId, { status: "agreed" }),
      bytes,
    );
    const second = await uploadProof(
      await createDeal(seller.userId, buyer.userId, { status: "agreed" }),
      bytes,
    );

    expect(await readProofs(first.id)).toMatchObject([{ isReused: false }]);
    expect(await readProofs(second.id)).toMatchObject([{ isReused: true }]);
  });

  test.each<[string, (dealId: string) => Promise<string>]>([
    ["was never stored", async (dealId) => `media://deals/${dealId}/missing`],
    ["belongs to another deal", () => storeDealFile(randomUUID(), buyer.userId)],
    ["the seller stored", (dealId) => storeDealFile(dealId, seller.userId)],
  ])("a file that %s is refused", async (_description, getFileUrl) => {
    const { id: dealId } = await createDeal(seller.userId, buyer.userId, { status: "agreed" });
    const command = {
      type: "uploadProof",
      dealId,
      fileUrl: await getFileUrl(dealId),
      proof: buildProof(),
    } as const;
    await expect(sendDealCommand(buyer, command)).rejects.toMatchObject({ code: "dealFileMissing" });
  });
});

describe("the callable", () => {
  test("refuses an outsider", async () => {
    const command = { type: "cancelDeal", dealId: await sendOffer(buyer), reason: "" } as const;
    await expect(sendDealCommand(outsider, command)).rejects.toMatchObject({ code: "forbidden" });
  });

  test("refuses a signed-out caller", async () => {
    const client = await createClient();
    await client.auth.signOut();
    const command = { type: "confirmDelivery", dealId: "any" } as const;
    await expect(sendDealCommand(client, command)).rejects.toMatchObject({ code: "signedOut" });
  });

  test("refuses an unknown command", async () => {
    const call = callFunction(buyer, "runDealCommand", { type: "markPaid", dealId: "any", clientId: "any" });
    await expect(call).rejects.toMatchObject({ code: "invalidInput" });
  });

  test.each<[string, Partial<OfferTerms>]>([
    ["201 lines", { lines: Array.from({ length: 201 }, () => buildLine()) }],
    ["a note of 1,001 characters", { note: "a".repeat(1001) }],
    ["a fractional price", { lines: [buildLine({ unitPriceMinor: 0.5 })] }],
  ])("refuses an offer with %s", async (_description, terms) => {
    await expect(sendOffer(buyer, terms)).rejects.toMatchObject({ code: "invalidInput" });
  });
});

describe("the device", () => {
  test("sending an offer again after a lost reply creates one deal", async () => {
    const client = await createClient();
    const realFetch = fetch;
    const fetchSpy = vi.spyOn(globalThis, "fetch").mockImplementation(async (url, options) => {
      const response = await realFetch(url, options);
      if (String(url).endsWith("/runDealCommand")) throw new TypeError("Connection reset");
      return response;
    });
    await expect(sendOffer(client).finally(() => fetchSpy.mockRestore())).rejects.toMatchObject({
      code: "unreachable",
    });

    const deal = await readDeal(await sendOffer(client));

    expect((await getConversationRef(deal.conversationId).collection("messages").get()).size).toBe(1);
  });

  test("stored deals are filtered and counted after a restart offline, and commands are refused", async () => {
    const client = await createClient();
    const agreed = await createDeal(seller.userId, client.userId, { status: "agreed" });
    const paid = await createDeal(seller.userId, client.userId, { status: "paid" });
    await runCommandAs(client.userId, paid.id, { type: "archiveDeal" });
    await expect.poll(() => listDeals(client, { isArchived: true })).toMatchObject([{ id: paid.id }]);
    await client.stop();

    const restarted = await startClient(client.account, { database: client.database, isOnline: false });

    expect(await listDeals(restarted, { isArchived: false, searchText: "clown" })).toMatchObject([
      { id: agreed.id },
    ]);
    expect(await countDealsByStatus(restarted)).toMatchObject({
      agreed: { dealCount: 1, waitingCount: 1, archivedCount: 0 },
      paid: { dealCount: 1, waitingCount: 0, archivedCount: 1 },
      shipped: { dealCount: 0 },
    });
    await expect(sendOffer(restarted)).rejects.toMatchObject({ code: "offline" });
  });
});
