import {
  repriceItems,
  setItemsListed,
  shareItems,
  type ListingRequest,
  type RepriceRequest,
  type ShareRequest,
} from "@/services/inventory/bulkActions";

import { useProfile } from "../useAppContext";
import { useSessionMutation, type Mutation } from "../useSessionMutation";

export function useRepriceItems(): Mutation<RepriceRequest> {
  return useSessionMutation(repriceItems, { hasInlineError: true });
}

export function useSetItemsListed(): Mutation<ListingRequest> {
  return useSessionMutation(setItemsListed);
}

/** The result is the id of the conversation. */
export function useShareItems(): Mutation<ShareRequest, string> {
  const { language } = useProfile();
  return useSessionMutation((session, request) => shareItems(session, request, language));
}
