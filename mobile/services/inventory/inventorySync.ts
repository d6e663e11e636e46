import { runWithTimeout, type StoredInventory } from "@hatchport/domain";

import type { Session } from "../session";
import type { Unsubscribe } from "../sync/listen";
import { Mirror } from "../sync/mirror";
import { INVENTORY, ITEM_NOTES } from "./inventoryQueries";

const MIRROR_TIMEOUT_MS = 120_000;

export function startInventorySync(session: Session): Unsubscribe {
  const stopFunctions = [new Mirror(session, INVENTORY).start(), new Mirror(session, ITEM_NOTES).start()];
  return () => stopFunctions.forEach((stopTask) => stopTask());
}

/** Resolves once every item and note is on the device, which takes a while only after the first sign-in. */
export async function waitForInventory({ mirrorStatuses }: Session): Promise<void> {
  let unsubscribe: Unsubscribe | undefined;
  const completion = new Promise<void>((resolve) => {
    function resolveIfComplete(): void {
      const statuses = mirrorStatuses.getState();
      if ([INVENTORY, ITEM_NOTES].every(({ name }) => statuses[name]?.phase === "complete")) resolve();
    }
    unsubscribe = mirrorStatuses.subscribe(resolveIfComplete);
    resolveIfComplete();
  });
  await runWithTimeout(completion, MIRROR_TIMEOUT_MS).finally(unsubscribe);
}

export async function loadStoredInventory(session: Session): Promise<StoredInventory> {
  await waitForInventory(session);
  const items = await session.store.listDocuments(INVENTORY, { orderBy: "search_text, id" });
  const notes = await session.store.listDocuments(ITEM_NOTES);
  return { ownerId: session.userId, items, privateNotes: new Map(notes.map(({ id, text }) => [id, text])) };
}
