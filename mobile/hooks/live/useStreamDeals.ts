import type { Deal, Stream } from "@hatchport/domain";

import { DEALS } from "@/services/deals/dealService";
import { listStreamDeals } from "@/services/live/streamDeals";

import { useLocalQuery } from "../useLocalQuery";

export function useStreamDeals(stream: Stream): Deal[] {
  const queryKey = { collections: [DEALS], key: ["streamDeals", stream.id] };
  return useLocalQuery(queryKey, (session) => listStreamDeals(session, stream)).data ?? [];
}
