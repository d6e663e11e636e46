import {
  collectOffers,
  collectProofs,
  type Deal,
  type DealEvent,
  type DealRecord,
  type DealText,
} from "@hatchport/domain";
import { useEffect, useState } from "react";

import {
  downloadDealLog,
  getEventCollection,
  getTextCollection,
  listDealEvents,
  listDealTexts,
} from "@/services/deals/dealLog";
import type { Loadable } from "@/types/loadable";

import { useSession } from "../useAppContext";
import { useLocalQuery } from "../useLocalQuery";

export interface DealLog extends Pick<DealRecord, "offersById" | "proofsById"> {
  /** Oldest first. They can lag behind the deal, which arrives first. */
  events: Loadable<DealEvent[]>;
  texts: DealText[] | undefined;
}

/** Downloads what the device lacks of a deal's log, and returns the error while that fails. */
function useLogDownload({ id, eventCount }: Deal): Error | undefined {
  const session = useSession();
  const [error, setError] = useState<Error>();
  useEffect(() => {
    const lifetime = new AbortController();
    downloadDealLog(session, { id, eventCount }, { signal: lifetime.signal, onError: setError }).then(
      () => setError(undefined),
      setError,
    );
    return () => lifetime.abort();
  }, [session, id, eventCount]);
  return error;
}

/** Reads the events, offers, proofs and translations of a deal from SQLite. */
export function useDealLog(deal: Deal): DealLog {
  const downloadError = useLogDownload(deal);
  const { data: events = [], error } = useLocalQuery(
    { collections: [getEventCollection(deal.id)], key: ["dealEvents", deal.id] },
    (session) => listDealEvents(session, deal.id),
  );
  const { data: texts } = useLocalQuery(
    { collections: [getTextCollection(deal.id)], key: ["dealTexts", deal.id] },
    (session) => listDealTexts(session, deal.id),
  );
  return {
    events: { data: events.length > 0 ? events : undefined, error: error ?? downloadError },
    offersById: collectOffers(deal, events),
    proofsById: collectProofs(events),
    texts,
  };
}
