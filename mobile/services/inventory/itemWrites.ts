import {
  MAX_ITEMS_PER_BATCH,
  type InventoryCommand,
  type ItemQuantity,
  type ItemWrite,
} from "@hatchport/domain";
import { deleteField, doc, serverTimestamp, writeBatch, type WriteBatch } from "firebase/firestore";

import { callFunction } from "../firebase/callFunction";
import { confirmWrite } from "../firebase/confirmWrite";
import type { Session } from "../session";
import { getInventoryRef, getItemNotesRef } from "./inventoryQueries";

/** Keeps a batch of long texts, at up to three bytes a character, under Firestore's 10 MiB for a request. */
const MAX_BATCH_JSON_LENGTH = 1_000_000;

export function splitIntoBatches<Element>(elements: Element[]): Element[][] {
  const batches: Element[][] = [];
  let batchJsonLength = 0;
  for (const element of elements) {
    const batch = batches.at(-1);
    if (batch && batch.length < MAX_ITEMS_PER_BATCH && batchJsonLength < MAX_BATCH_JSON_LENGTH) {
      batch.push(element);
    } else {
      batches.push([element]);
      batchJsonLength = 0;
    }
    batchJsonLength += JSON.stringify(element).length;
  }
  return batches;
}

export function sendInventoryCommand<Result>(session: Session, command: InventoryCommand): Promise<Result> {
  return callFunction(session, "runInventoryCommand", command);
}

function addToBatch(
  session: Session,
  batch: WriteBatch,
  { itemId, isNew, fields, privateNote }: ItemWrite,
): void {
  const itemRef = doc(getInventoryRef(session), itemId);
  const updatedAt = serverTimestamp();
  const { quantity, ...otherFields } = fields;
  if (isNew) {
    // Only the server marks an item as sold, so a sold row is created hidden and gets its quantity afterwards.
    const stock = quantity === 0 ? { quantity: 1, listed: false } : { quantity };
    const initialState = { ownerId: session.userId, status: "available", reservedQuantity: 0, updatedAt };
    batch.set(itemRef, { ...otherFields, ...stock, ...initialState });
  } else if (Object.keys(otherFields).length > 0) {
    const changes = Object.entries(otherFields).map(([name, value]) => [name, value ?? deleteField()]);
    batch.update(itemRef, { ...Object.fromEntries(changes), updatedAt });
  }
  if (privateNote !== undefined)
    batch.set(doc(getItemNotesRef(session), itemId), { text: privateNote, updatedAt });
}

/** Returns the quantities that can change a status or an open offer, which the server therefore writes. */
function getServerQuantities(writes: ItemWrite[]): ItemQuantity[] {
  return writes.flatMap(({ itemId, isNew, fields: { quantity } }) =>
    quantity === undefined || (isNew && quantity > 0) ? [] : { itemId, quantity },
  );
}

export interface WriteControls {
  /** Stops before the next batch. The batches that are saved stay saved. */
  signal?: AbortSignal;
  onProgress?(savedCount: number): void;
}

/** Saves `writes` with one batched write, and at most one function call, for each batch of items. */
export async function commitItemWrites(
  session: Session,
  writes: ItemWrite[],
  { signal, onProgress }: WriteControls = {},
): Promise<void> {
  let savedCount = 0;
  for (const batchWrites of splitIntoBatches(writes)) {
    if (signal?.aborted) return;
    const batch = writeBatch(session.firestore);
    for (const write of batchWrites) addToBatch(session, batch, write);
    await confirmWrite(session, () => batch.commit());
    const quantities = getServerQuantities(batchWrites);
    if (quantities.length > 0) await sendInventoryCommand(session, { type: "setQuantities", quantities });
    savedCount += batchWrites.length;
    onProgress?.(savedCount);
  }
}
