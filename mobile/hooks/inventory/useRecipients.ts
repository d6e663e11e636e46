import { getOtherMemberId, type TraderSummary } from "@hatchport/domain";

import { useTraderSearch } from "../account/useProfiles";
import { useChats } from "../chat/useConversations";
import { useProfile } from "../useAppContext";
import type { LocalList } from "../useLocalQuery";

export interface Recipient extends TraderSummary {
  id: string;
  /** Tells a known client from a stranger with the same name. */
  hasChat: boolean;
}

/** Returns the user's chat partners that match `searchText`, followed by other traders of that name. */
export function useRecipients(searchText: string): LocalList<Recipient> {
  const profile = useProfile();
  const chats = useChats(searchText);
  const search = useTraderSearch(searchText);
  const partners = (chats.data ?? []).flatMap((chat) => {
    const id = getOtherMemberId(chat.id, profile.id);
    return chat.members[id].isDeleted ? [] : { ...chat.members[id], id, hasChat: true };
  });
  const otherTraders = (search.data ?? [])
    .filter((trader) => !partners.some(({ id }) => id === trader.id))
    .map((trader) => ({ ...trader, hasChat: false }));
  const isLoading = !chats.data || (partners.length === 0 && searchText.trim() !== "" && !search.data);
  return {
    data: isLoading ? undefined : [...partners, ...otherTraders],
    error: chats.error ?? search.error,
    loadMore: chats.loadMore,
  };
}
