import fc from "fast-check";
import { expect, test, vi } from "vitest";

import { LocalStore } from "@/services/storage/localStore";
import { LateCommitTracker } from "@/services/sync/lateCommits";

import { createMemoryDatabase } from "../support/sqlite";

const COLLECTION = { name: "items", getSortKey: ({ updatedAt }) => updatedAt };
const SYNCED_UNTIL = 1_000_000;
/** More documents than a listener may overlap, so the whole minute before them is left to the tracker. */
const NEWEST_BATCH = Array.from({ length: 11 }, (_, index) => ({
  id: `new${index}`,
  updatedAt: SYNCED_UNTIL,
}));

async function createStore(documents) {
  const store = await LocalStore.open(createMemoryDatabase(), "user");
  await store.putDocuments(COLLECTION, documents);
  return store;
}

async function createTracker(store, serverDocuments) {
  const selectRange = ({ after, until }) =>
    serverDocuments.filter(({ updatedAt }) => updatedAt > after && updatedAt <= until);
  const source = {
    signal: new AbortController().signal,
    countRange: vi.fn(async (range) => selectRange(range).length),
    reloadRange: vi.fn((range) => store.putDocuments(COLLECTION, selectRange(range))),
  };
  const tracker = new LateCommitTracker(store, COLLECTION.name, source);
  await tracker.restoreRange();
  return { tracker, source };
}

test("closing a range finds every late creation and update in it", async () => {
  const versionsArbitrary = fc.record({ ageMs: fc.nat(4), storedLagMs: fc.option(fc.nat(3)) });
  const property = fc.asyncProperty(fc.array(versionsArbitrary), async (versions) => {
    const lateDocuments = versions.map(({ ageMs }, index) => ({
      id: `${index}`,
      updatedAt: SYNCED_UNTIL - ageMs,
    }));
    const storedDocuments = lateDocuments.flatMap(({ id, updatedAt }, index) => {
      const { storedLagMs } = versions[index];
      return storedLagMs === null ? [] : { id, updatedAt: updatedAt - storedLagMs };
    });
    const serverDocuments = [...NEWEST_BATCH, ...lateDocuments];
    const store = await createStore([...NEWEST_BATCH, ...storedDocuments]);
    const { tracker } = await createTracker(store, serverDocuments);

    await tracker.closeRange(await tracker.planListenerStart(SYNCED_UNTIL));

    expect(new Set(await store.listDocuments(COLLECTION))).toEqual(new Set(serverDocuments));
  });

  await fc.assert(property, { seed: 61, numRuns: 100 });
});

test("closing a range without late writes reads no document", async () => {
  const { tracker, source } = await createTracker(await createStore(NEWEST_BATCH), NEWEST_BATCH);

  await tracker.closeRange(await tracker.planListenerStart(SYNCED_UNTIL));

  expect(source.countRange).toHaveBeenCalledOnce();
  expect(source.reloadRange).not.toHaveBeenCalled();
});

test("a closed range is not checked again after a restart", async () => {
  const store = await createStore(NEWEST_BATCH);
  const { tracker } = await createTracker(store, NEWEST_BATCH);
  await tracker.closeRange(await tracker.planListenerStart(SYNCED_UNTIL));

  const restarted = await createTracker(store, NEWEST_BATCH);
  await restarted.tracker.planListenerStart(SYNCED_UNTIL);

  expect(restarted.tracker.hasUncheckedRange()).toBe(false);
});

test("a range that was left open is closed by a start that is an hour further on", async () => {
  const lateDocument = { id: "late", updatedAt: SYNCED_UNTIL - 1 };
  const store = await createStore(NEWEST_BATCH);
  const firstRun = await createTracker(store, NEWEST_BATCH);
  await firstRun.tracker.planListenerStart(SYNCED_UNTIL);

  const { tracker } = await createTracker(store, [...NEWEST_BATCH, lateDocument]);
  await tracker.closeRange(await tracker.planListenerStart(SYNCED_UNTIL + 3_600_000));

  expect(await store.getDocument(COLLECTION, "late")).toEqual(lateDocument);
});
