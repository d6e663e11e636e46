import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { MessageFeed } from "@/services/chat/messageFeed";
import { TranslationQueue } from "@/services/chat/translationQueue";
import type { Loadable } from "@/types/loadable";
import { buildChatRows, type ChatRow } from "@/utils/chatRows";

import { useProfile, useSession } from "../useAppContext";
import { useMarkAsSeen } from "./useConversations";

export type { TranslationQueue };

export interface ChatHistory extends Loadable<ChatRow[]> {
  hasOlder: boolean;
  loadOlder(): void;
  translationQueue: TranslationQueue;
}

export function useChatHistory(conversationId: string): ChatHistory {
  const session = useSession();
  const { language } = useProfile();
  const feed = useMemo(() => new MessageFeed(session, conversationId), [session, conversationId]);
  const translationQueue = useMemo(() => new TranslationQueue(feed, language), [feed, language]);
  useEffect(() => feed.start(), [feed]);

  const { messages, hasOlder, error } = useStore(feed.state);
  useMarkAsSeen(conversationId, messages?.findLast((message) => message.status === "sent")?.sentAt);
  const unsent = useStore(
    session.outbox.state,
    useShallow((outbox) => outbox.messages.filter((message) => message.conversationId === conversationId)),
  );
  const data = useMemo(
    () => (messages || unsent.length > 0 ? buildChatRows(messages ?? [], unsent, hasOlder) : undefined),
    [messages, unsent, hasOlder],
  );
  return { data, error, hasOlder, loadOlder: () => void feed.loadOlderPage(), translationQueue };
}
