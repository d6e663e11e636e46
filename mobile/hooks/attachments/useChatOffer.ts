import { getOtherMemberId, type InventoryItem, type ListingRef } from "@hatchport/domain";
import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { createStore } from "zustand/vanilla";

import { useIsBlocked } from "../chat/useBlocks";
import { useOtherMember } from "../chat/useConversations";
import { useProfile } from "../useAppContext";

/** What a new offer starts with. */
export interface OfferSubject {
  items?: InventoryItem[];
  listing?: ListingRef;
}

/** The list recycles its rows, which would discard a half-typed offer, so the composer shows the sheet. */
const offerRequests = createStore<OfferSubject>(() => ({}));

/** Opens the offer sheet of the chat that is on screen. */
export function requestOffer(subject: OfferSubject): void {
  offerRequests.setState({ ...subject }, true);
}

/** Holds the subject of a chat's offer sheet, which is undefined while the sheet is closed. */
export function useOfferSubject(): [OfferSubject | undefined, (subject: OfferSubject | undefined) => void] {
  const [subject, setSubject] = useState<OfferSubject>();
  useFocusEffect(useCallback(() => offerRequests.subscribe((request) => setSubject(request)), []));
  return [subject, setSubject];
}

export function useCanMakeOffer(conversationId: string): boolean {
  const isBlocked = useIsBlocked(getOtherMemberId(conversationId, useProfile().id));
  return !useOtherMember(conversationId)?.isDeleted && !isBlocked;
}
