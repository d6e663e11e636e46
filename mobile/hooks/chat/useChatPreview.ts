import { formatMessagePreview, getTranslationStatus } from "@hatchport/domain";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { requestTranslations } from "@/services/chat/translationRequest";
import { getTraderName } from "@/utils/traderName";

import { useProfile, useSession } from "../useAppContext";
import { useIsOnline } from "../useIsOnline";
import type { ChatSummary } from "./useConversations";
import { getRemainingGraceMs } from "./useMessageTranslation";

/** Requests the translation of a last message that arrived before the reader chose their language. */
function usePreviewTranslation({ id: conversationId, lastMessage, lastMessageAt }: ChatSummary): void {
  const session = useSession();
  const queryClient = useQueryClient();
  const { language, autoTranslate } = useProfile();
  const isOnline = useIsOnline();
  const isTranslationMissing =
    lastMessage?.kind === "text" &&
    lastMessage.senderId !== session.userId &&
    getTranslationStatus(lastMessage, language) === "missing";
  const messageId = isTranslationMissing && autoTranslate && isOnline ? lastMessage.id : undefined;

  useEffect(() => {
    if (!messageId) return undefined;
    // The query cache prevents a second request from a row that scrolls out of view and back.
    const query = {
      queryKey: ["previewTranslation", conversationId, messageId, language],
      queryFn: () => requestTranslations(session, conversationId, [messageId], language),
      staleTime: Infinity,
    };
    const timer = setTimeout(() => void queryClient.prefetchQuery(query), getRemainingGraceMs(lastMessageAt));
    return () => clearTimeout(timer);
  }, [session, queryClient, conversationId, messageId, language, lastMessageAt]);
}

/** Returns the line that stands for a chat's last message, in the reader's language. */
export function useChatPreview(chat: ChatSummary): string {
  const { t } = useTranslation();
  const reader = useProfile();
  usePreviewTranslation(chat);
  const { lastMessage, members } = chat;
  if (!lastMessage) return "";
  const text = formatMessagePreview(lastMessage, {
    reader,
    senderName: getTraderName(members[lastMessage.senderId], t),
    getText: (key, params) => t(key, { ...params, defaultValue: key }),
  });
  const isOwn = lastMessage.senderId === reader.id && !lastMessage.dealEventType;
  return isOwn ? t("chat.preview.own", { text }) : text;
}

/** Returns the status of a chat's unsent messages. Online, a message is queued too briefly to report. */
export function useUnsentStatus(conversationId: string): "failed" | "queued" | undefined {
  const isOnline = useIsOnline();
  return useStore(useSession().outbox.state, ({ messages }) => {
    const unsentMessages = messages.filter((message) => message.conversationId === conversationId);
    if (unsentMessages.some((message) => message.status === "failed")) return "failed";
    if (!isOnline && unsentMessages.some((message) => message.status === "queued")) return "queued";
    return undefined;
  });
}
