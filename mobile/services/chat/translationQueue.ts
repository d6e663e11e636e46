import { MAX_MESSAGES_PER_TRANSLATION_REQUEST, type Language } from "@hatchport/domain";
import { createStore } from "zustand/vanilla";

import type { MessageFeed } from "./messageFeed";

const BATCH_DELAY_MS = 50;

export type TranslationRequestState = "pending" | "settled";

/** Collects the messages that need a translation on demand, and requests them in batches. */
export class TranslationQueue {
  /** The state of each requested message, by id. */
  readonly requests = createStore<Record<string, TranslationRequestState | undefined>>(() => ({}));
  private readonly waitingIds: string[] = [];

  constructor(
    private readonly feed: MessageFeed,
    private readonly language: Language,
  ) {}

  requestTranslation(messageId: string): void {
    if (this.requests.getState()[messageId] === "pending") return;
    this.requests.setState({ [messageId]: "pending" });
    this.waitingIds.push(messageId);
    setTimeout(() => void this.sendBatch(), BATCH_DELAY_MS);
  }

  private async sendBatch(): Promise<void> {
    const messageIds = this.waitingIds.splice(0, MAX_MESSAGES_PER_TRANSLATION_REQUEST);
    if (messageIds.length === 0) return;
    // A message that is settled without a translation shows "Translation unavailable" and a retry.
    await this.feed.translateMessages(messageIds, this.language).catch(() => {});
    this.requests.setState(Object.fromEntries(messageIds.map((messageId) => [messageId, "settled"])));
    this.removeUnloadedRequests();
  }

  /** Keeps `requests` as small as the feed's window. */
  private removeUnloadedRequests(): void {
    const loadedIds = new Set(this.feed.state.getState().messages?.map((message) => message.id));
    const entries = Object.entries(this.requests.getState()).filter(([id]) => loadedIds.has(id));
    this.requests.setState(Object.fromEntries(entries), true);
  }
}
