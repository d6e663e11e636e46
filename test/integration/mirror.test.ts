import { getUserRef } from "@hatchport/functions/chat/references";
import { getDatabase } from "@hatchport/functions/common/firestore";
import { expect, onTestFinished, test, vi } from "vitest";

import { READ_MARKERS } from "@/services/chat/conversationService";
import * as lateCommits from "@/services/sync/lateCommits";

import { createAccount } from "../support/accounts";
import { startClient } from "../support/clients";

const START_TIME = Date.parse("2026-01-01");

function listIds(prefix, count) {
  return Array.from({ length: count }, (_, index) => `${prefix}${index}`);
}

async function writeMarkers(userId, ids, updatedAt) {
  const batch = getDatabase().batch();
  for (const id of ids) {
    batch.set(getUserRef(userId).collection("readMarkers").doc(id), {
      readCount: 1,
      updatedAt: new Date(updatedAt),
    });
  }
  await batch.commit();
}

async function createMirroredClient(documentCount) {
  const account = await createAccount();
  await writeMarkers(account.id, listIds("marker", documentCount), START_TIME);
  const client = await startClient(account);
  await expect.poll(() => client.mirrorStatuses.getState()[READ_MARKERS.name]?.phase).toBe("complete");
  return client;
}

test("every page is stored, also when all documents share one timestamp", async () => {
  const client = await createMirroredClient(450);

  expect(await client.store.listDocuments(READ_MARKERS)).toHaveLength(450);
});

test("a later start reads only what has changed", async () => {
  const { account, database, stop } = await createMirroredClient(50);
  await stop();
  await writeMarkers(account.id, ["changed"], START_TIME + 1000);

  const restarted = await startClient(account, { database });
  const putDocuments = vi.spyOn(restarted.store, "putDocuments");

  await expect.poll(() => restarted.store.listDocuments(READ_MARKERS)).toHaveLength(51);
  expect(putDocuments.mock.calls.flatMap(([, documents]) => documents)).toMatchObject([{ id: "changed" }]);
});

test.each([3, 30])(
  "a document that committed late among %i recent ones is found at the next start",
  async (documentCount) => {
    const { account, database, stop } = await createMirroredClient(documentCount);
    await stop();
    await writeMarkers(account.id, ["late"], START_TIME - 50);

    const restarted = await startClient(account, { database });

    await expect.poll(() => restarted.store.getDocument(READ_MARKERS, "late")).not.toBeNull();
  },
);

test("an update that commits after the start with an earlier timestamp is stored", async () => {
  const account = await createAccount();
  await writeMarkers(account.id, ["updated"], START_TIME - 2000);
  await writeMarkers(account.id, ["newest"], START_TIME);
  const client = await startClient(account);
  await expect.poll(() => client.store.listDocuments(READ_MARKERS)).toHaveLength(2);

  await writeMarkers(account.id, ["updated"], START_TIME - 1000);

  await expect
    .poll(() => client.store.getDocument(READ_MARKERS, "updated"))
    .toMatchObject({ updatedAt: START_TIME - 1000 });
});

test("a late update between two large batches is stored, although their total count is unchanged", async () => {
  const client = await createMirroredClient(30);
  await writeMarkers(client.userId, listIds("batch", 60), START_TIME + 2000);
  await expect.poll(() => client.store.listDocuments(READ_MARKERS)).toHaveLength(90);
  await client.stop();
  await writeMarkers(client.userId, ["marker0"], START_TIME + 1000);
  // Shortens the mirror's wait before it closes a range. The range itself stays one minute long.
  const commitLagSpy = vi.spyOn(lateCommits, "COMMIT_LAG_MS", "get").mockReturnValue(0);
  onTestFinished(() => commitLagSpy.mockRestore());

  const restarted = await startClient(client.account, { database: client.database });

  await expect
    .poll(() => restarted.store.getDocument(READ_MARKERS, "marker0"))
    .toMatchObject({ updatedAt: START_TIME + 1000 });
});

test("changes keep arriving after a large batch has replaced the listener", async () => {
  const client = await createMirroredClient(1);
  await writeMarkers(client.userId, listIds("batch", 200), START_TIME + 1000);
  await expect.poll(() => client.store.listDocuments(READ_MARKERS)).toHaveLength(201);

  await writeMarkers(client.userId, ["later"], START_TIME + 2000);

  await expect.poll(() => client.store.getDocument(READ_MARKERS, "later")).not.toBeNull();
});
