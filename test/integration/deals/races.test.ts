import { randomUUID } from "node:crypto";

import { verifyEventChain, type Deal, type DealCommandBody } from "@hatchport/domain";
import { beforeAll, expect, test } from "vitest";

import { sendDealCommand } from "@/services/deals/dealCommands";
import { sendInventoryCommand } from "@/services/inventory/itemWrites";

import { createClient, type Client } from "../../support/clients";
import {
  buildLine,
  buildProof,
  buildShipment,
  buildTerms,
  createDeal,
  readDeal,
  readDealEvents,
  readOffers,
  runCommandAs,
  storeDealFile,
  uploadProof,
} from "../../support/deals";
import { createItem, readItem } from "../../support/items";

let seller: Client;
let buyer: Client;
let otherBuyer: Client;

beforeAll(async () => {
  [seller, buyer, otherBuyer] = await Promise.all([createClient(), createClient(), createClient()]);
});

/** Asserts that exactly one command succeeded and the other was refused, and returns the index of the first. */
async function getWinnerIndex(commands: Promise<unknown>[], expectedCode = "dealChanged") {
  const results = await Promise.allSettled(commands);
  expect(results.filter((result) => result.status === "rejected")).toMatchObject([
    { reason: { code: expectedCode } },
  ]);
  return results.findIndex((result) => result.status === "fulfilled");
}

function acceptOffer(client: Client, deal: Deal) {
  return sendDealCommand(client, { type: "acceptOffer", dealId: deal.id, offerId: deal.currentOfferId });
}

async function createOfferOnNewItem() {
  const item = await createItem(seller.userId, { quantity: 2 });
  const deal = await createDeal(seller.userId, buyer.userId, { lines: [buildLine({ itemId: item.id })] });
  return { item, deal, target: { dealId: deal.id, offerId: deal.currentOfferId } };
}

test("of two buyers who accept the last animal, one gets it and the other's offer says so", async () => {
  const item = await createItem(seller.userId);
  const terms = buildTerms({ lines: [buildLine({ itemId: item.id, quantity: 1 })] });
  const buyers = [buyer, otherBuyer];
  const deals: Deal[] = [];
  for (const { userId } of buyers) {
    const { id, currentOfferId } = await createDeal(seller.userId, userId, terms);
    deals.push(
      await runCommandAs(seller.userId, id, { type: "counterOffer", offerId: currentOfferId, terms }),
    );
  }

  const winnerIndex = await getWinnerIndex(
    buyers.map((client, index) => acceptOffer(client, deals[index])),
    "offerUnavailable",
  );

  expect(await readItem(item.id)).toMatchObject({ quantity: 1, reservedQuantity: 1 });
  expect((await readDeal(deals[winnerIndex].id)).status).toBe("agreed");
  await expect
    .poll(() => readDeal(deals[1 - winnerIndex].id))
    .toMatchObject({ status: "negotiating", unavailableItemIds: [item.id] });
});

test("accept against withdraw: the stock is reserved only if the acceptance won", async () => {
  const { item, deal, target } = await createOfferOnNewItem();

  const winnerIndex = await getWinnerIndex([
    acceptOffer(seller, deal),
    sendDealCommand(buyer, { type: "withdrawOffer", ...target }),
  ]);

  expect(await readOffers(deal.id)).toMatchObject([{ state: ["accepted", "withdrawn"][winnerIndex] }]);
  expect((await readDeal(deal.id)).status).toBe(["agreed", "negotiating"][winnerIndex]);
  expect((await readItem(item.id)).reservedQuantity).toBe([2, 0][winnerIndex]);
});

test("accept against counter: no offer stays open on an agreed deal", async () => {
  const { item, deal, target } = await createOfferOnNewItem();

  const winnerIndex = await getWinnerIndex([
    acceptOffer(seller, deal),
    sendDealCommand(seller, { type: "counterOffer", ...target, terms: buildTerms() }),
  ]);

  const offerStates = (await readOffers(deal.id)).map((offer) => offer.state);
  expect(offerStates).toEqual([["accepted"], ["countered", "open"]][winnerIndex]);
  expect((await readItem(item.id)).reservedQuantity).toBe([2, 0][winnerIndex]);
});

test("cancel against acknowledge: the deal is paid, or cancelled with the unanswered proof on record", async () => {
  const deal = await uploadProof(await createDeal(seller.userId, buyer.userId, { status: "agreed" }));
  const acknowledgement = { proofId: deal.pendingProofIds[0], receivedMinor: deal.totalMinor };

  const winnerIndex = await getWinnerIndex([
    sendDealCommand(buyer, { type: "cancelDeal", dealId: deal.id, reason: "" }),
    sendDealCommand(seller, {
      type: "acknowledgeProof",
      dealId: deal.id,
      ...acknowledgement,
      settlesDeal: true,
    }),
  ]);

  const expectedEvents = [
    { status: "cancelled", payload: { paidMinor: 0, unansweredProofIds: deal.pendingProofIds } },
    { status: "paid", payload: acknowledgement },
  ];
  expect((await readDealEvents(deal.id)).slice(deal.eventCount)).toMatchObject([expectedEvents[winnerIndex]]);
});

test("each command of a trade, sent twice at once, succeeds twice and acts once", async () => {
  const item = await createItem(seller.userId, { quantity: 5 });
  const dealId = randomUUID();
  async function sendTwice(client: Client, body: DealCommandBody, clientId: string = randomUUID()) {
    const command = { ...body, dealId, clientId };
    await Promise.all([sendDealCommand(client, command), sendDealCommand(client, command)]);
    return clientId;
  }

  const terms = buildTerms({ lines: [buildLine({ itemId: item.id })] });
  const parties = { sellerId: seller.userId, buyerId: buyer.userId };
  const offerId = await sendTwice(buyer, { type: "createDeal", ...parties, currency: "EUR", terms }, dealId);
  await sendTwice(seller, { type: "acceptOffer", offerId });
  const fileUrl = await storeDealFile(dealId, buyer.userId);
  const proofId = await sendTwice(buyer, { type: "uploadProof", fileUrl, proof: buildProof() });
  await sendTwice(seller, { type: "acknowledgeProof", proofId, receivedMinor: 46_000, settlesDeal: true });
  await sendTwice(seller, { type: "addShipment", shipment: buildShipment() });
  await sendTwice(buyer, { type: "confirmDelivery" });

  const deal = await readDeal(dealId);
  expect(deal).toMatchObject({ status: "completed", eventCount: 6, paidMinor: 46_000, proofCount: 1 });
  expect(verifyEventChain(deal, await readDealEvents(dealId))).toBe(true);
  expect(await readItem(item.id)).toMatchObject({ quantity: 3, reservedQuantity: 0 });
});

test("an offer that races with its item's deletion never stays acceptable without the item", async () => {
  const item = await createItem(seller.userId, { quantity: 2 });
  const dealId = randomUUID();
  const parties = { sellerId: seller.userId, buyerId: buyer.userId };
  const terms = buildTerms({ lines: [buildLine({ itemId: item.id })] });

  const [refusal] = await Promise.all([
    sendDealCommand(buyer, { type: "createDeal", clientId: dealId, ...parties, currency: "EUR", terms }).then(
      () => null,
      (error) => error.code,
    ),
    sendInventoryCommand(seller, { type: "deleteItems", itemIds: [item.id] }),
  ]);

  const { isDeleted = false } = await readItem(item.id);
  const offer = refusal ?? (await readDeal(dealId)).unavailableItemIds;
  expect([
    { isDeleted: false, offer: [] },
    { isDeleted: true, offer: [item.id] },
    { isDeleted: true, offer: "itemUnavailable" },
  ]).toContainEqual({ isDeleted, offer });
});
