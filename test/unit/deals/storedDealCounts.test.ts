import { expect, test } from "vitest";

import { countDealsByStatus, DEALS } from "@/services/deals/dealService";
import { LocalStore } from "@/services/storage/localStore";

import { DealLog } from "../../support/dealLogs";
import { createMemoryDatabase } from "../../support/sqlite";

test("deals that version 1.0.0 stored without the summary index are counted", async () => {
  const database = createMemoryDatabase();
  const { deal } = new DealLog().acceptOffer();
  const oldStore = await LocalStore.open(database, deal.buyerId);
  await oldStore.executeSql("DROP INDEX deal_summaries");
  await oldStore.putDocuments(DEALS, [deal]);

  const store = await LocalStore.open(database, deal.buyerId);

  const { agreed } = await countDealsByStatus({ store, userId: deal.buyerId });
  expect(agreed).toEqual({ dealCount: 1, waitingCount: 1, archivedCount: 0 });
});
