import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { MessageFeed } from "@/services/chat/messageFeed";
import { TranslationQueue } from "@/services/chat/translationQueue";
import type { Loadable } from "@/types/loadable";
import { buildChatRows, type ChatRow } from "@/utils/chatRows";

import { useProfile, useSession } from "../useAppContext";
import { useIsOnline } from "../useIsOnline";
import { useMarkAsSeen } from "./useConversations";

export type { TranslationQueue };

export interface ChatHistory extends Loadable<ChatRow[]> {
  /** False offline, where no older page can be loaded. */
  hasOlder: boolean;
  /** True after the user has scrolled so far back that the newest messages are unloaded. */
  hasNewer: boolean;
  resetCount: number;
  /** The id of the last message that is waiting to be sent. */
  lastQueuedId?: string;
  loadOlder(): void;
  loadNewer(): void;
  showNewest(): void;
  translationQueue: TranslationQueue;
}

export function useChatHistory(conversationId: string): ChatHistory {
  const session = useSession();
  const { language } = useProfile();
  const feed = useMemo(() => new MessageFeed(session, conversationId), [session, conversationId]);
  const translationQueue = useMemo(() => new TranslationQueue(feed, language), [feed, language]);
  useEffect(() => feed.start(), [feed]);

  const feedState = useStore(feed.state);
  const { messages, hasNewer, resetCount, error } = feedState;
  const hasOlder = useIsOnline() && feedState.hasOlder;
  const lastSentAt = messages?.findLast((message) => message.status === "sent")?.sentAt;
  useMarkAsSeen(conversationId, hasNewer ? undefined : lastSentAt);
  const unsent = useStore(
    session.outbox.state,
    useShallow((outbox) => outbox.messages.filter((message) => message.conversationId === conversationId)),
  );
  const lastQueuedId = unsent.findLast((message) => message.status === "queued")?.id;
  useEffect(() => {
    if (lastQueuedId) feed.showNewestPage();
  }, [feed, lastQueuedId]);

  const data = useMemo(() => {
    if (!messages && unsent.length === 0) return undefined;
    return buildChatRows(messages ?? [], hasNewer ? [] : unsent, hasOlder);
  }, [messages, unsent, hasOlder, hasNewer]);
  return {
    data,
    error,
    hasOlder,
    hasNewer,
    resetCount,
    lastQueuedId,
    loadOlder: () => void feed.loadOlderPage(),
    loadNewer: () => void feed.loadNewerPage(),
    showNewest: () => feed.showNewestPage(),
    translationQueue,
  };
}
