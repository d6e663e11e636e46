import type { Message } from "@hatchport/domain";
import { useEffect } from "react";
import { useStore } from "zustand";

import type { TranslationQueue } from "@/services/chat/translationQueue";

import { useProfile } from "../useAppContext";
import { useIsOnline } from "../useIsOnline";
import { useTranslatedText, type OnDemandTranslation } from "../useTranslatedText";

/** How long after sending a message is left to the server's trigger before it is requested on demand. */
const TRIGGER_GRACE_MS = 30_000;

export function getRemainingGraceMs(sentAt: number): number {
  return Math.max(0, Math.min(sentAt + TRIGGER_GRACE_MS - Date.now(), TRIGGER_GRACE_MS));
}

/** The text of a rendered message. With auto-translate on, a missing translation is requested once. */
export function useMessageTranslation(message: Message, queue: TranslationQueue): OnDemandTranslation {
  const profile = useProfile();
  const isOnline = useIsOnline();
  const state = useTranslatedText(message.body, message, message.senderId === profile.id);
  const requestState = useStore(queue.requests, (requests) => requests[message.id]);
  const isAutomatic = profile.autoTranslate && isOnline && state.status === "missing" && !requestState;
  const { id, sentAt, isProcessed } = message;

  useEffect(() => {
    if (!isAutomatic) return undefined;
    const delayMs = isProcessed ? 0 : getRemainingGraceMs(sentAt);
    const timer = setTimeout(() => queue.requestTranslation(id), delayMs);
    return () => clearTimeout(timer);
  }, [isAutomatic, queue, id, sentAt, isProcessed]);

  const status = state.status === "missing" && requestState === "settled" ? "failed" : state.status;
  const lacksTranslation = status === "missing" || status === "failed";
  const isTranslating = lacksTranslation && (isAutomatic || requestState === "pending");
  return {
    ...state,
    status,
    isTranslating,
    canRequest: lacksTranslation && isOnline && !isTranslating,
    requestTranslation() {
      state.setPrefersTranslation(true);
      queue.requestTranslation(id);
    },
  };
}
