import { getDealCollection } from "@hatchport/functions/deals/references";
import { beforeAll, describe, expect, test } from "vitest";

import { downloadDealLog, listDealEvents } from "@/services/deals/dealLog";
import { RECENT_DEAL_COUNT } from "@/services/deals/dealLogSync";

import { createAccount } from "../../support/accounts";
import { createClient, startClient, type Client } from "../../support/clients";
import { advanceDeal, createDeal, readDealEvents, type DealOptions } from "../../support/deals";
import { getStoredText, waitForDealLogs } from "../../support/storedDealLogs";

/** Creates a deal while the seller's device is running, and waits until that has downloaded it. */
async function createStoredSale(options?: DealOptions) {
  const [seller, buyer] = await Promise.all([createClient({ language: "de" }), createAccount()]);
  const deal = await createDeal(seller.userId, buyer.id, options);
  await waitForDealLogs(seller, deal);
  return { seller, deal };
}

async function restartClient(client: Client, { isOnline }: { isOnline: boolean }) {
  await client.stop();
  return startClient(client.account, { database: client.database, isOnline });
}

describe("a deal that was never opened", () => {
  test("has its events after a restart offline", async () => {
    const { seller, deal } = await createStoredSale({ status: "paid" });

    const restarted = await restartClient(seller, { isOnline: false });

    expect(await listDealEvents(restarted, deal.id)).toEqual(await readDealEvents(deal.id));
  });

  test("has its translations after a restart offline", async () => {
    const { seller, deal } = await createStoredSale({ note: "Is she eating?" });

    const restarted = await restartClient(seller, { isOnline: false });

    expect(await getStoredText(restarted, deal.id, "Is she eating?")).toMatchObject({
      authorId: deal.buyerId,
      translations: { de: "Frisst sie?" },
    });
  });

  test("gets the events that happened while the app was closed", async () => {
    const { seller, deal } = await createStoredSale();
    await seller.stop();
    const cancelled = await advanceDeal(deal, "cancelled");

    const restarted = await restartClient(seller, { isOnline: true });
    await waitForDealLogs(restarted, cancelled);

    expect(await listDealEvents(restarted, deal.id)).toMatchObject([
      { type: "offerMade" },
      { type: "cancelled" },
    ]);
  });

  test("does not read a stored event again", async () => {
    const { seller, deal } = await createStoredSale();
    await getDealCollection(deal.id, "events").doc(deal.currentOfferId).update({ hash: "changed" });

    const agreed = await advanceDeal(deal, "agreed");
    await waitForDealLogs(seller, agreed);

    expect(await listDealEvents(seller, deal.id)).toMatchObject([
      { hash: deal.lastEventHash },
      { hash: agreed.lastEventHash },
    ]);
  });
});

describe("a first start", () => {
  async function startWithHistory() {
    const [seller, buyer] = await Promise.all([createAccount(), createAccount()]);
    const oldActive = await createDeal(seller.id, buyer.id);
    const oldClosed = await createDeal(seller.id, buyer.id, { status: "cancelled" });
    for (let index = 0; index < RECENT_DEAL_COUNT; index++) await createDeal(seller.id, buyer.id);
    const client = await startClient(seller);
    await waitForDealLogs(client);
    return { client, oldActive, oldClosed };
  }

  let history: Awaited<ReturnType<typeof startWithHistory>>;

  beforeAll(async () => {
    history = await startWithHistory();
  });

  test("downloads an old deal that is active", async () => {
    expect(await listDealEvents(history.client, history.oldActive.id)).toHaveLength(1);
  });

  test("leaves an old closed deal until it is opened", async () => {
    const { client, oldClosed } = history;
    expect(await listDealEvents(client, oldClosed.id)).toEqual([]);

    await downloadDealLog(client, oldClosed, { signal: new AbortController().signal });

    expect(await listDealEvents(client, oldClosed.id)).toHaveLength(2);
  });
});
