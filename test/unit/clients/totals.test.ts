import { DELETED_TRADER, sumBalances, type Deal } from "@hatchport/domain";
import { expect, test } from "vitest";

import { CLIENT_NOTES } from "@/services/clients/clientNoteService";
import { listClients } from "@/services/clients/clientService";
import { DEALS } from "@/services/deals/dealService";
import { LocalStore } from "@/services/storage/localStore";

import { DealLog, LOG_BUYER, LOG_SELLER } from "../../support/dealLogs";
import { createMemoryDatabase } from "../../support/sqlite";

const ZERO_BALANCE = { currency: "EUR", sold: 0, bought: 0, receivable: 0, payable: 0 };

async function storeDeals(deals: Deal[], userId = LOG_SELLER.id) {
  const store = await LocalStore.open(createMemoryDatabase(), userId);
  await store.putDocuments(DEALS, deals);
  return { store, userId };
}

function cancelAfterDeposit() {
  return new DealLog()
    .acceptOffer()
    .payAmount(10_000)
    .runCommand("buyer", { type: "cancelDeal", reason: "" });
}

function sendRefund() {
  return cancelAfterDeposit().runCommand("seller", { type: "markRefundSent", reference: "" });
}

test.each([
  ["is being negotiated", new DealLog(), {}, {}],
  [
    "is agreed",
    new DealLog().acceptOffer(),
    { sold: 46_000, receivable: 46_000 },
    { bought: 46_000, payable: 46_000 },
  ],
  [
    "is partly paid",
    new DealLog().acceptOffer().payAmount(10_000),
    { sold: 46_000, receivable: 36_000 },
    { bought: 46_000, payable: 36_000 },
  ],
  ["is paid", new DealLog().acceptOffer().payAmount(46_000), { sold: 46_000 }, { bought: 46_000 }],
  ["has a refund due", cancelAfterDeposit(), { payable: 10_000 }, { receivable: 10_000 }],
  ["has an unconfirmed refund", sendRefund(), { payable: 10_000 }, { receivable: 10_000 }],
  ["is refunded", sendRefund().runCommand("buyer", { type: "confirmRefund" }), {}, {}],
])(
  "balances a deal that %s for both parties",
  async (_description, { deal }, sellerBalance, buyerBalance) => {
    const [sellersClient] = await listClients(await storeDeals([deal], deal.sellerId));
    const [buyersClient] = await listClients(await storeDeals([deal], deal.buyerId));
    expect(sellersClient.balances).toEqual([{ ...ZERO_BALANCE, ...sellerBalance }]);
    expect(buyersClient.balances).toEqual([{ ...ZERO_BALANCE, ...buyerBalance }]);
  },
);

test("keeps currencies apart", async () => {
  const deals = ["JPY", "EUR", "EUR"].map((currency) => new DealLog({ currency }).acceptOffer().deal);
  const [client] = await listClients(await storeDeals(deals));
  expect(sumBalances(client.balances, "sold")).toEqual([
    { currency: "EUR", amountMinor: 92_000 },
    { currency: "JPY", amountMinor: 46_000 },
  ]);
});

test("does not offset what is due in opposite directions", async () => {
  const sale = new DealLog().acceptOffer().deal;
  const purchase = new DealLog({ seller: LOG_BUYER, buyer: LOG_SELLER }).acceptOffer().payAmount(6000).deal;
  const [client] = await listClients(await storeDeals([sale, purchase]));
  expect(client.balances).toMatchObject([{ receivable: 46_000, payable: 40_000 }]);
});

test("counts a cancelled deal as a deal that is not open", async () => {
  const [client] = await listClients(await storeDeals([new DealLog().deal, cancelAfterDeposit().deal]));
  expect(client).toMatchObject({ dealCount: 2, openDealCount: 1 });
});

test("takes the name from the deal that changed last", async () => {
  const deals = ["CHF", "EUR", "EUR", "EUR", "USD"].map((currency) => new DealLog({ currency }).deal);
  deals[2].updatedAt += 1;
  deals[2].parties[LOG_BUYER.id] = DELETED_TRADER;
  const [client] = await listClients(await storeDeals(deals));
  expect(client.trader).toEqual(DELETED_TRADER);
});

test("attaches the private note", async () => {
  const session = await storeDeals([new DealLog().deal]);
  const note = { id: LOG_BUYER.id, text: "Shop in Osaka", tags: ["Wholesale"], updatedAt: 1 };
  await session.store.putDocuments(CLIENT_NOTES, [note]);
  expect(await listClients(session)).toMatchObject([{ id: LOG_BUYER.id, note }]);
});

test("sums 2,000 deals with 300 clients exactly", async () => {
  const deals = Array.from(
    { length: 2000 },
    (_, index) => new DealLog({ buyer: { ...LOG_BUYER, id: `client-${index % 300}` } }).acceptOffer().deal,
  );
  const clients = await listClients(await storeDeals(deals));
  const balances = clients.flatMap((client) => client.balances);
  expect(clients).toHaveLength(300);
  expect(sumBalances(balances, "receivable")).toEqual([{ currency: "EUR", amountMinor: 92_000_000 }]);
});
