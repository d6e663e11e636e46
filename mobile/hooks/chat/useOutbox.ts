import type { Message, MessageContent } from "@hatchport/domain";
import { useStore } from "zustand";

import { useProfile, useSession } from "../useAppContext";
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

export function useUnsentMessageCount(): number {
  return useStore(useSession().outbox.state, ({ messages }) => messages.length);
}
