import { getOtherMemberId, type Conversation, type TraderSummary } from "@hatchport/domain";
import { router, useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { AppState } from "react-native";

import { BLOCKS } from "@/services/chat/blockService";
import {
  CONVERSATIONS,
  countUnreadChats,
  listChats,
  markConversationRead,
  openConversation,
  READ_MARKERS,
  type ChatSummary,
} from "@/services/chat/conversationService";
import type { Loadable } from "@/types/loadable";

import { useSession } from "../useAppContext";
import { useLocalDocument, useLocalList, useLocalQuery, type LocalList } from "../useLocalQuery";
import { useSessionMutation, type Mutation } from "../useSessionMutation";

export type { ChatSummary };

const CHAT_COLLECTIONS = [CONVERSATIONS, READ_MARKERS, BLOCKS];

export function useChats(searchText: string): LocalList<ChatSummary> {
  return useLocalList({ collections: CHAT_COLLECTIONS, key: ["chats", searchText] }, (session, limit) =>
    listChats(session, searchText, limit),
  );
}

export function useUnreadChatCount(): number {
  return (
    useLocalQuery({ collections: CHAT_COLLECTIONS, key: ["unreadChatCount"] }, countUnreadChats).data ?? 0
  );
}

export function useConversation(conversationId: string): Loadable<Conversation | null> {
  return useLocalDocument(CONVERSATIONS, conversationId);
}

/** Returns the other member's name and country. It does not change when a message arrives. */
export function useOtherMember(conversationId: string): TraderSummary | undefined {
  const { data } = useLocalQuery(
    { collections: [CONVERSATIONS], key: ["otherMember", conversationId] },
    async ({ store, userId }) => {
      const conversation = await store.getDocument(CONVERSATIONS, conversationId);
      return conversation?.members[getOtherMemberId(conversationId, userId)] ?? null;
    },
  );
  return data ?? undefined;
}

/** Navigates to the chat with a user, creating the conversation if needed. */
export function useOpenChat(navigation: "push" | "replace" = "push"): Mutation<string> {
  return useSessionMutation(async (session, otherUserId) => {
    router[navigation](`/chat/${await openConversation(session, otherUserId)}`);
  });
}

/** Marks a conversation as read whenever its screen is focused and the app is in the foreground. */
export function useMarkAsRead(conversationId: string): void {
  const session = useSession();
  const { data: conversation } = useConversation(conversationId);
  useFocusEffect(
    useCallback(() => {
      function markIfActive(): void {
        if (conversation && AppState.currentState === "active")
          void markConversationRead(session, conversation);
      }
      markIfActive();
      const subscription = AppState.addEventListener("change", markIfActive);
      return () => subscription.remove();
    }, [session, conversation]),
  );
}
