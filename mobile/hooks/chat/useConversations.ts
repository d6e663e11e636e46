import { getOtherMemberId, type TraderSummary } from "@hatchport/domain";
import { router, useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { AppState } from "react-native";

import { BLOCKS } from "@/services/chat/blockService";
import {
  CONVERSATIONS,
  countUnreadChats,
  listChats,
  openConversation,
  READ_MARKERS,
  type ChatSummary,
} from "@/services/chat/conversationService";
import { recordSeenPosition } from "@/services/chat/readMarkerService";

import { useSession } from "../useAppContext";
import { useLocalList, useLocalQuery, type LocalList } from "../useLocalQuery";
import { useSessionMutation, type Mutation } from "../useSessionMutation";

export type { ChatSummary };

const CHAT_COLLECTIONS = [CONVERSATIONS, READ_MARKERS, BLOCKS];

export function useChats(searchText: string): LocalList<ChatSummary> {
  return useLocalList({ collections: CHAT_COLLECTIONS, key: ["chats", searchText] }, (session, limit) =>
    listChats(session, searchText, limit),
  );
}

/** Ignores the search, whose previous rows stay on screen while the next ones load. */
export function useHasNoChats(): boolean {
  return useChats("").data?.length === 0;
}

export function useUnreadChatCount(): number {
  return (
    useLocalQuery({ collections: CHAT_COLLECTIONS, key: ["unreadChatCount"] }, countUnreadChats).data ?? 0
  );
}

/**
 * Returns the other member's name and country, or null while the conversation is not stored.
 * It does not change when a message arrives.
 */
export function useOtherMember(conversationId: string): TraderSummary | null | undefined {
  const { data } = useLocalQuery(
    { collections: [CONVERSATIONS], key: ["otherMember", conversationId] },
    async ({ store, userId }) => {
      const conversation = await store.getDocument(CONVERSATIONS, conversationId);
      return conversation?.members[getOtherMemberId(conversationId, userId)] ?? null;
    },
  );
  return data;
}

/** Navigates to the chat with a user, creating the conversation if needed. */
export function useOpenChat(navigation: "push" | "replace" = "push"): Mutation<string> {
  return useSessionMutation(async (session, otherUserId) => {
    router[navigation](`/chat/${await openConversation(session, otherUserId)}`);
  });
}

/** Records that messages up to `sentAt` were seen, while the screen is focused and the app is in front. */
export function useMarkAsSeen(conversationId: string, sentAt: number | undefined): void {
  const session = useSession();
  useFocusEffect(
    useCallback(() => {
      function recordIfActive(): void {
        if (sentAt && AppState.currentState === "active")
          void recordSeenPosition(session, conversationId, sentAt);
      }
      recordIfActive();
      const subscription = AppState.addEventListener("change", recordIfActive);
      return () => subscription.remove();
    }, [session, conversationId, sentAt]),
  );
}
