import type { Language, Message } from "@hatchport/domain";
import {
  collection,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  type Query,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
} from "firebase/firestore";
import { createStore } from "zustand/vanilla";

import { reuseEqualRows } from "@/utils/reuseEqualRows";

import { callFunction } from "../firebase/callFunction";
import type { Session } from "../session";
import { decodeSnapshot, listenToSnapshots, type Unsubscribe } from "../sync/listen";

export const MESSAGE_PAGE_SIZE = 40;
const MAX_STORED_MESSAGES = 200;

export interface MessageFeedState {
  /** A contiguous run of messages up to the newest, oldest first. Undefined until something is loaded. */
  messages?: Message[];
  hasOlder: boolean;
  isLoadingOlder: boolean;
  error?: Error;
}

function decodeMessage(snapshot: QueryDocumentSnapshot): Message {
  return {
    ...decodeSnapshot<Message>(snapshot),
    status: snapshot.metadata.hasPendingWrites ? "queued" : "sent",
  };
}

/** The history of one open chat: a listener on the newest page, plus older pages on request. */
export class MessageFeed {
  readonly state = createStore<MessageFeedState>(() => ({ hasOlder: false, isLoadingOlder: false }));
  private readonly pageQuery: Query;
  private readonly storageKey: string;
  /** The oldest message that was read from the server. */
  private oldestSnapshot: QueryDocumentSnapshot | undefined;

  constructor(
    private readonly session: Session,
    private readonly conversationId: string,
  ) {
    const messagesRef = collection(session.firestore, "conversations", conversationId, "messages");
    this.pageQuery = query(messagesRef, orderBy("sentAt", "desc"), limit(MESSAGE_PAGE_SIZE));
    this.storageKey = `messages/${conversationId}`;
  }

  start(): Unsubscribe {
    void this.restoreMessages();
    return listenToSnapshots(this.pageQuery, {
      next: (snapshot) => this.applyNewestPage(snapshot),
      error: (error) => this.state.setState({ error }),
    });
  }

  async loadOlderPage(): Promise<void> {
    const { hasOlder, isLoadingOlder } = this.state.getState();
    const cursor = this.oldestSnapshot;
    if (!hasOlder || isLoadingOlder || !cursor) return;
    this.state.setState({ isLoadingOlder: true, error: undefined });
    try {
      const { docs } = await getDocsFromServer(query(this.pageQuery, startAfter(cursor)));
      if (cursor !== this.oldestSnapshot) return;
      this.setOldestPage(docs);
      this.setMessages([...docs.map(decodeMessage).reverse(), ...this.getMessages()]);
    } catch (error) {
      this.state.setState({ error: error as Error });
    } finally {
      this.state.setState({ isLoadingOlder: false });
    }
  }

  /** Has the server translate and store messages. Older pages have no listener, so the reply is applied. */
  async translateMessages(messageIds: string[], language: Language): Promise<void> {
    const input = { conversationId: this.conversationId, messageIds, language };
    const translated = await callFunction<Message[]>(this.session, "translateMessages", input);
    this.setMessages(
      this.getMessages().map((message) => translated.find(({ id }) => id === message.id) ?? message),
    );
  }

  private async restoreMessages(): Promise<void> {
    const stored = await this.session.store.getValue<Message[]>(this.storageKey);
    this.state.setState(({ messages }) => ({ messages: messages ?? stored }));
  }

  private applyNewestPage({ docs }: QuerySnapshot): void {
    const page = docs.map(decodeMessage).reverse();
    const known = this.oldestSnapshot ? this.getMessages() : [];
    const overlapIndex = known.findLastIndex((message) => message.id === page[0]?.id);
    // Without an overlap, messages may be missing between the two runs, so paging restarts from this page.
    if (overlapIndex === -1) this.setOldestPage(docs);
    this.setMessages([...known.slice(0, Math.max(overlapIndex, 0)), ...page]);
  }

  private setOldestPage(docs: QueryDocumentSnapshot[]): void {
    this.oldestSnapshot = docs.at(-1);
    this.state.setState({ hasOlder: docs.length === MESSAGE_PAGE_SIZE });
  }

  private getMessages(): Message[] {
    return this.state.getState().messages ?? [];
  }

  private setMessages(messages: Message[]): void {
    this.state.setState({ messages: reuseEqualRows(this.getMessages(), messages), error: undefined });
    const sentMessages = messages.slice(-MAX_STORED_MESSAGES).filter((message) => message.status === "sent");
    void this.session.store.setValue(this.storageKey, sentMessages);
  }
}
