import { getConversationId, type Client, type Deal } from "@hatchport/domain";

import { CLIENT_NOTES } from "@/services/clients/clientNoteService";
import { listClients } from "@/services/clients/clientService";
import { DEALS } from "@/services/deals/dealService";
import type { Loadable } from "@/types/loadable";

import { useDeals } from "../deals/useDeals";
import { useSession } from "../useAppContext";
import { useLocalQuery, useMirrorStatus, type LocalList } from "../useLocalQuery";

export interface ClientsState extends Loadable<Client[]> {
  /** False while older deals are still loading, and the totals are therefore too low. */
  isComplete: boolean;
}

export function useClients(): ClientsState {
  const mirror = useMirrorStatus(DEALS);
  const { data, error } = useLocalQuery(
    { collections: [DEALS, CLIENT_NOTES], key: ["clients"] },
    listClients,
  );
  const isComplete = mirror?.phase === "complete";
  const isAwaitingMirror = data?.length === 0 && !isComplete;
  return { data: isAwaitingMirror ? undefined : data, error: error ?? mirror?.error, isComplete };
}

export function useClientDeals(clientId: string): LocalList<Deal> {
  return useDeals({ conversationId: getConversationId(useSession().userId, clientId) });
}
