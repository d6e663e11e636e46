import { getRateLimitMinutes, type Message, type MessageContent } from "@hatchport/domain";
import { useStore } from "zustand";

import { CONVERSATIONS } from "@/services/chat/conversationService";

import { useProfile, useSession } from "../useAppContext";
import { useLocalDocument } from "../useLocalQuery";
import { useSessionMutation, type Mutation } from "../useSessionMutation";

export function useSendMessage(conversationId: string): Mutation<MessageContent, Message> {
  const { language } = useProfile();
  return useSessionMutation(({ outbox }, content) =>
    outbox.enqueueMessage(conversationId, content, language),
  );
}

export function useRetryMessage(): Mutation<Message> {
  return useSessionMutation(({ outbox }, message) => outbox.retryMessage(message));
}

export function useDiscardMessage(): Mutation<Message> {
  return useSessionMutation(({ outbox }, message) => outbox.removeMessage(message.id));
}

/** Returns for how many more minutes the user's messages in a conversation are refused, or 0. */
export function useRateLimitMinutes(conversationId: string): number {
  const { userId } = useSession();
  const { data: conversation } = useLocalDocument(CONVERSATIONS, conversationId);
  return conversation ? getRateLimitMinutes(conversation, userId, Date.now()) : 0;
}

export function useUnsentMessageCount(): number {
  return useStore(useSession().outbox.state, ({ messages }) => messages.length);
}
