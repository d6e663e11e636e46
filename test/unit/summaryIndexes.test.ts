import { expect, test } from "vitest";

import { BLOCKS } from "@/services/chat/blockService";
import { CONVERSATIONS, countUnreadChats, READ_MARKERS } from "@/services/chat/conversationService";
import { countDealsByStatus, DEALS } from "@/services/deals/dealService";
import { INVENTORY, listSpecies } from "@/services/inventory/inventoryQueries";
import { LocalStore } from "@/services/storage/localStore";

import { DealLog } from "../support/dealLogs";
import { createMemoryDatabase } from "../support/sqlite";

/** Stores `documents` as version 1.0.0 did, without the summary indexes, and opens the database again. */
async function openUpgradedSession(userId, { name }, documents) {
  const database = createMemoryDatabase();
  const oldStore = await LocalStore.open(database, userId);
  for (const subject of ["deal", "conversation", "item"])
    await oldStore.executeSql(`DROP INDEX ${subject}_summaries`);
  await oldStore.putDocuments({ name, getSortKey: () => 0 }, documents);
  return { userId, store: await LocalStore.open(database, userId) };
}

test("deals stored before the upgrade are counted", async () => {
  const { deal } = new DealLog().acceptOffer();
  const session = await openUpgradedSession(deal.buyerId, DEALS, [deal]);

  const { agreed } = await countDealsByStatus(session);

  expect(agreed).toEqual({ dealCount: 1, waitingCount: 1, archivedCount: 0 });
});

test("chats stored before the upgrade count as unread unless they are read or blocked", async () => {
  const conversations = ["unread", "read", "blocked"].map((id) => ({
    id,
    memberIds: ["1ann", id],
    receivedCounts: { "1ann": 2, [id]: 0 },
  }));
  const session = await openUpgradedSession("1ann", CONVERSATIONS, conversations);
  await session.store.putDocuments(READ_MARKERS, [{ id: "read", readCount: 2, updatedAt: 1 }]);
  await session.store.putDocuments(BLOCKS, [{ id: "blocked", createdAt: 1 }]);

  expect(await countUnreadChats(session)).toBe(1);
});

test("species stored before the upgrade are listed by frequency, without deleted items", async () => {
  const session = await openUpgradedSession("ann", INVENTORY, [
    { id: "1", species: "Boa" },
    { id: "2", species: "Corn Snake" },
    { id: "3", species: "Corn Snake" },
    { id: "4", species: "Tegu", isDeleted: true },
  ]);

  expect(await listSpecies(session)).toEqual(["Corn Snake", "Boa"]);
});
