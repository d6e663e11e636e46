import {
  AppError,
  buildDealRecord,
  runWithTimeout,
  type Deal,
  type DealEvent,
  type DealRecord,
  type DealTextBatch,
} from "@hatchport/domain";
import { collection, endAt, getDocsFromServer, orderBy, query } from "firebase/firestore";

import type { Session } from "../session";
import { decodeSnapshot } from "../sync/listen";

const FETCH_TIMEOUT_MS = 60_000;

async function fetchLog<Document>({ firestore }: Session, deal: Deal, name: string): Promise<Document[]> {
  const entries = collection(firestore, "deals", deal.id, name);
  try {
    const { docs } = await getDocsFromServer(query(entries, orderBy("sequence"), endAt(deal.eventCount)));
    return docs.map(decodeSnapshot<Document>);
  } catch (error) {
    throw new AppError("unreachable", `Reading ${entries.path} failed: ${String(error)}`);
  }
}

/** Reads and verifies the log up to the last event of `deal`, so the record matches the screen that shows it. */
export async function fetchDealRecord(session: Session, deal: Deal): Promise<DealRecord> {
  const [events, textBatches] = await runWithTimeout(
    Promise.all([
      fetchLog<DealEvent>(session, deal, "events"),
      fetchLog<DealTextBatch>(session, deal, "texts"),
    ]),
    FETCH_TIMEOUT_MS,
  );
  const texts = textBatches.flatMap((batch) => batch.texts);
  return buildDealRecord(deal, events, texts);
}
