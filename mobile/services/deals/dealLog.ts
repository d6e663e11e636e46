import {
  getTranslatableTexts,
  type Deal,
  type DealEvent,
  type DealText,
  type DealTextBatch,
  type TranslateDealTextsInput,
} from "@hatchport/domain";
import { collection, orderBy, query, startAt } from "firebase/firestore";

import { callFunction } from "../firebase/callFunction";
import type { Session } from "../session";
import type { LocalCollection } from "../storage/localStore";
import { listenToQuery } from "../sync/listen";

export type DealLogLength = Pick<Deal, "id" | "eventCount">;

interface DownloadOptions {
  signal: AbortSignal;
  /** Reports a failed read, which is retried afterwards. */
  onError?(error: Error): void;
}

/** The local copy of a deal's events. Its name is their Firestore path. */
export function getEventCollection(dealId: string): LocalCollection<DealEvent> {
  return { name: `deals/${dealId}/events`, getSortKey: (event) => event.sequence };
}

/** The local copy of a deal's translations. Its name is their Firestore path. */
export function getTextCollection(dealId: string): LocalCollection<DealTextBatch> {
  return { name: `deals/${dealId}/texts`, getSortKey: (batch) => batch.sequence };
}

/** Lists the stored events, oldest first. */
export function listDealEvents({ store }: Session, dealId: string): Promise<DealEvent[]> {
  return store.listDocuments(getEventCollection(dealId), { orderBy: "sort_key" });
}

/** Lists the stored texts. Look one up with `findDealText`. */
export async function listDealTexts({ store }: Session, dealId: string): Promise<DealText[]> {
  const batches = await store.listDocuments(getTextCollection(dealId), { orderBy: "sort_key" });
  return batches.flatMap((batch) => batch.texts);
}

async function listStoredOriginals(session: Session, dealId: string): Promise<Set<string>> {
  return new Set((await listDealTexts(session, dealId)).map((text) => text.original));
}

/** Waits until the server has documents from `firstSequence` on that satisfy `isComplete`, and stores them. */
async function downloadDocuments<Document extends { id: string }>(
  { firestore, store }: Session,
  target: LocalCollection<Document>,
  firstSequence: number,
  isComplete: (documents: Document[]) => boolean,
  { signal, onError }: DownloadOptions,
): Promise<void> {
  if (signal.aborted) return;
  const missing = query(collection(firestore, target.name), orderBy("sequence"), startAt(firstSequence));
  let documents: Document[] = [];
  await new Promise<void>((resolve) => {
    const stopListening = listenToQuery<Document>(missing, {
      next(value) {
        documents = value;
        if (isComplete(documents)) endDownload();
      },
      error: onError,
    });
    function endDownload(): void {
      signal.removeEventListener("abort", endDownload);
      stopListening();
      resolve();
    }
    signal.addEventListener("abort", endDownload);
  });
  if (!signal.aborted) await store.putDocuments(target, documents);
}

/** Stores the events that the device lacks. Events never change, so each is read once. */
async function downloadDealEvents(
  session: Session,
  { id, eventCount }: DealLogLength,
  options: DownloadOptions,
): Promise<void> {
  const target = getEventCollection(id);
  const [lastEvent] = await session.store.listDocuments(target, { limit: 1 });
  const storedCount = lastEvent?.sequence ?? 0;
  if (storedCount >= eventCount) return;
  await downloadDocuments(
    session,
    target,
    storedCount + 1,
    (events) => storedCount + events.length >= eventCount,
    options,
  );
}

/** Stores the translations of the stored events, waiting for any that the server has yet to write. */
async function downloadDealTexts(session: Session, dealId: string, options: DownloadOptions): Promise<void> {
  let storedOriginals = await listStoredOriginals(session, dealId);
  for (const event of await listDealEvents(session, dealId)) {
    if (getTranslatableTexts(event).every((text) => storedOriginals.has(text))) continue;
    const hasEventBatch = (batches: DealTextBatch[]): boolean => batches.some(({ id }) => id === event.id);
    await downloadDocuments(session, getTextCollection(dealId), event.sequence, hasEventBatch, options);
    storedOriginals = await listStoredOriginals(session, dealId);
  }
}

/** Resolves once the log and its translations are stored, or `options.signal` is aborted. It waits while offline. */
export async function downloadDealLog(
  session: Session,
  log: DealLogLength,
  options: DownloadOptions,
): Promise<void> {
  await downloadDealEvents(session, log, options);
  await downloadDealTexts(session, log.id, options);
}

/** Has the server translate texts of a deal that lack `input.language`, and stores the result. */
export async function translateDealTexts(session: Session, input: TranslateDealTextsInput): Promise<void> {
  const batches = await callFunction<DealTextBatch[]>(session, "translateDealTexts", input);
  await session.store.putDocuments(getTextCollection(input.dealId), batches);
}
