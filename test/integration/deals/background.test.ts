import { createDevServerPorts } from "@hatchport/dev/functions/ports";
import type { NotificationPage } from "@hatchport/dev/notifications/router";
import { requestDevServer } from "@hatchport/dev/server/client";
import { encodeDocument } from "@hatchport/functions/common/firestore";
import { processDealEvent } from "@hatchport/functions/deals";
import { getDealRef } from "@hatchport/functions/deals/references";
import { sweepDealDeadlines } from "@hatchport/functions/deals/sweepDeadlines";
import { beforeEach, describe, expect, test } from "vitest";

import { createClient, type Client } from "../../support/clients";
import { advanceDeal, buildLine, createDeal, readDeal, readDealEvents } from "../../support/deals";
import { createItem, readItem } from "../../support/items";

const DAY_MS = 86_400_000;
const ports = createDevServerPorts();

let seller: Client;
let buyer: Client;

beforeEach(async () => {
  [seller, buyer] = await Promise.all([createClient(), createClient({ language: "de" })]);
});

async function listNotificationBodies(client: Client) {
  const response = await requestDevServer(client.connection, "/notifications?after=0");
  const { notifications }: NotificationPage = await response.json();
  return notifications.map((notification) => notification.body);
}

describe("the scheduled sweep", () => {
  /** Moves the deal's own deadlines back, because sweeping at a later time would complete other tests' deals. */
  async function createDealShippedDaysAgo(dayCount: number) {
    const item = await createItem(seller.userId, { quantity: 2 });
    const deal = await createDeal(seller.userId, buyer.userId, {
      status: "shipped",
      lines: [buildLine({ itemId: item.id })],
    });
    const elapsedMs = dayCount * DAY_MS;
    await getDealRef(deal.id).update(
      encodeDocument({
        autoCompleteAt: deal.autoCompleteAt! - elapsedMs,
        nextSweepAt: deal.nextSweepAt! - elapsedMs,
      }),
    );
    return deal;
  }

  test("reminds the buyer once, in their language", async () => {
    const deal = await createDealShippedDaysAgo(11);

    await sweepDealDeadlines(ports, Date.now());
    await sweepDealDeadlines(ports, Date.now());

    expect((await readDealEvents(deal.id)).slice(deal.eventCount)).toMatchObject([
      { type: "completionReminder", status: "shipped" },
    ]);
    await expect
      .poll(() => listNotificationBodies(buyer))
      .toContainEqual(expect.stringContaining("bald automatisch"));
  });

  test("completes the deal after 14 days and tells both parties", async () => {
    const deal = await createDealShippedDaysAgo(14);

    await sweepDealDeadlines(ports, Date.now());

    expect((await readDeal(deal.id)).status).toBe("completed");
    expect(await readItem(deal.itemIds[0])).toMatchObject({ quantity: 0, status: "sold" });
    await expect.poll(() => listNotificationBodies(seller)).toContain("Deal completed after 14 days");
    await expect.poll(() => listNotificationBodies(buyer)).toContain("Deal nach 14 Tagen abgeschlossen");
  });
});

describe("an open offer on animals that another deal reserves", () => {
  async function createCompetingDeals() {
    const item = await createItem(seller.userId, { quantity: 3 });
    const lines = [buildLine({ itemId: item.id })];
    const open = await createDeal(seller.userId, buyer.userId, { lines });
    const agreed = await createDeal(seller.userId, (await createClient()).userId, {
      lines,
      status: "agreed",
    });
    await expect.poll(() => readDeal(open.id)).toMatchObject({ unavailableItemIds: [item.id] });
    return { open, agreed };
  }

  test("is announced to its bidder", async () => {
    await createCompetingDeals();
    await expect
      .poll(() => listNotificationBodies(buyer))
      .toContain("Bestand reicht für das Angebot nicht mehr");
  });

  test("is not marked twice by a repeated trigger", async () => {
    const { open, agreed } = await createCompetingDeals();
    for (const event of await readDealEvents(agreed.id)) await processDealEvent(ports, event);
    expect((await readDealEvents(open.id)).map((event) => event.type)).toEqual([
      "offerMade",
      "stockUnavailable",
    ]);
  });

  test("can be accepted again once the other deal is cancelled", async () => {
    const { open, agreed } = await createCompetingDeals();
    await advanceDeal(agreed, "cancelled");
    await expect.poll(() => readDeal(open.id)).toMatchObject({ unavailableItemIds: [] });
    expect((await advanceDeal(open, "agreed")).status).toBe("agreed");
  });
});
