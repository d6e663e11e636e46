import type { Message } from "@hatchport/domain";
import {
  endAt,
  getCountFromServer,
  getDocsFromServer,
  limit,
  startAt,
  type Query,
  type QuerySnapshot,
} from "firebase/firestore";

import { reuseEqualRows } from "@/utils/reuseEqualRows";

import type { Session } from "../session";
import { listenToSnapshots, type Observer, type Unsubscribe } from "../sync/listen";
import { buildMessageQuery, decodeMessages, getMessageCursor, MESSAGE_PAGE_SIZE } from "./messageQueries";
import { joinMessages, replaceMessages } from "./messageWindow";
import { StoredMessages } from "./storedMessages";

export const MAX_RECENT_MESSAGES = 200;
/** Each snapshot is decoded whole, so a listener is replaced once it holds more processed messages than this. */
export const MAX_LISTENER_SIZE = 8;

/** The server no longer changes a processed message, so the listener starts at the last one of an unbroken run. */
function findAnchorIndex(messages: Message[]): number {
  const unprocessedIndex = messages.findIndex(({ isProcessed }) => !isProcessed);
  return (unprocessedIndex === -1 ? messages.length : unprocessedIndex) - 1;
}

/** Loading starts with a full page, so fewer recent messages are the whole conversation. */
export function mayHaveOlder(recentMessages: Message[]): boolean {
  return recentMessages.length >= MESSAGE_PAGE_SIZE;
}

/** The newest messages of a conversation, oldest first. They are kept in SQLite, and only later ones are read. */
export class RecentMessages {
  private messages: Message[] = [];
  private readonly storedMessages: StoredMessages;
  private observer: Observer<Message[]> | undefined;
  private stopListening: Unsubscribe | undefined;

  constructor(
    private readonly session: Session,
    private readonly conversationId: string,
  ) {
    this.storedMessages = new StoredMessages(session.store, conversationId);
  }

  /** Reports the stored messages, if there are any, and then each change. */
  start(observer: Observer<Message[]>): Unsubscribe {
    this.observer = observer;
    this.storedMessages.loadMessages().then((messages) => {
      if (this.observer !== observer) return;
      this.messages = messages;
      this.renewListener();
      if (messages.length > 0) observer.next(messages);
    }, observer.error);
    return () => {
      this.observer = undefined;
      this.stopListening?.();
    };
  }

  /** Brings the stored messages up to date once, without a listener. Nothing is stored after `signal` aborts. */
  async fetchNewMessages(signal: AbortSignal): Promise<void> {
    this.messages = await this.storedMessages.loadMessages();
    const snapshot = await getDocsFromServer(this.buildNewestPageQuery());
    if (!signal.aborted) await this.applyNewestPage(snapshot);
  }

  async updateMessages(replacements: Message[]): Promise<void> {
    await this.setMessages(replaceMessages(this.messages, replacements));
  }

  private buildNewestPageQuery(): Query {
    const anchor = this.messages[findAnchorIndex(this.messages)];
    const bounds = anchor ? [endAt(...getMessageCursor(anchor))] : [];
    return buildMessageQuery(this.session, this.conversationId, "desc", ...bounds, limit(MESSAGE_PAGE_SIZE));
  }

  private renewListener(): void {
    const reportError = (error: Error): void => this.observer?.error?.(error);
    let unverifiedMessages = this.messages.slice(0, findAnchorIndex(this.messages) + 1);
    this.stopListening?.();
    this.stopListening = listenToSnapshots(this.buildNewestPageQuery(), {
      next: (snapshot) => {
        this.applyNewestPage(snapshot).catch(reportError);
        // The next listener repeats a check that failed.
        this.loadLateCommits(unverifiedMessages).catch(() => {});
        unverifiedMessages = [];
        const countAfterAnchor = this.messages.length - findAnchorIndex(this.messages) - 1;
        if (snapshot.size - countAfterAnchor > MAX_LISTENER_SIZE) this.renewListener();
      },
      error: reportError,
    });
  }

  private applyNewestPage(snapshot: QuerySnapshot): Promise<void> {
    const page = decodeMessages(snapshot).reverse();
    const joined = joinMessages(this.messages, page) ?? page;
    // A message that a burst pushes off the page before it is processed would never be read again.
    const hasStaleMessage = joined.slice(0, -page.length).some(({ isProcessed }) => !isProcessed);
    return this.setMessages(hasStaleMessage ? page : joined);
  }

  /**
   * A message can commit after one with a later timestamp, and a listener that starts at the later one never
   * sees it. This compares `messages` with the server's count of their range, and reloads on a mismatch.
   */
  private async loadLateCommits(messages: Message[]): Promise<void> {
    const last = messages.at(-1);
    if (!last) return;
    const end = mayHaveOlder(this.messages)
      ? endAt(...getMessageCursor(messages[0]))
      : limit(MESSAGE_PAGE_SIZE);
    const range = buildMessageQuery(
      this.session,
      this.conversationId,
      "desc",
      startAt(...getMessageCursor(last)),
      end,
    );
    if ((await getCountFromServer(range)).data().count === messages.length) return;
    const reloaded = decodeMessages(await getDocsFromServer(range)).reverse();
    const lastIndex = this.messages.findIndex(({ id }) => id === last.id);
    if (!this.observer || lastIndex === -1) return;
    await this.setMessages([...reloaded, ...this.messages.slice(lastIndex + 1)]);
  }

  private setMessages(messages: Message[]): Promise<void> {
    this.messages = reuseEqualRows(this.messages, messages.slice(-MAX_RECENT_MESSAGES));
    this.observer?.next(this.messages);
    return this.storedMessages.saveMessages(this.messages);
  }
}
