import type { Language, Message } from "@hatchport/domain";
import {
  collection,
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  type OrderByDirection,
  type Query,
  type QuerySnapshot,
  type Timestamp,
} from "firebase/firestore";
import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import { reuseEqualRows } from "@/utils/reuseEqualRows";

import { callFunction } from "../firebase/callFunction";
import type { Session } from "../session";
import { decodeSnapshot, listenToSnapshots, type Unsubscribe } from "../sync/listen";
import { appendPage, mergeNewestPage, prependPage, type MessageWindow } from "./messageWindow";

export const MESSAGE_PAGE_SIZE = 40;
const MAX_STORED_MESSAGES = 200;
const EMPTY_WINDOW: MessageWindow = { messages: [], hasOlder: false, hasNewer: false };

export interface MessageFeedState extends Omit<MessageWindow, "messages"> {
  /** Undefined until something is loaded. */
  messages?: Message[];
  /** Counts how often `showNewestPage` replaced the window, which invalidates the scroll position. */
  resetCount: number;
  error?: Error;
}

/** The history of one open chat: a listener on the newest page, plus a bounded window that paging moves. */
export class MessageFeed {
  readonly state = createStore<MessageFeedState>(() => ({ hasOlder: false, hasNewer: false, resetCount: 0 }));
  private readonly storageKey: string;
  /** Holds only messages that were read from the server. */
  private window = EMPTY_WINDOW;
  private newestPage = EMPTY_WINDOW;
  private storedMessages: Message[] | undefined;
  /** The exact `sentAt` by message id. A query cursor needs more precision than `Message.sentAt` has. */
  private timestamps = new Map<string, Timestamp | undefined>();
  private storeTimer: ReturnType<typeof setTimeout> | undefined;
  private isLoadingPage = false;

  constructor(
    private readonly session: Session,
    private readonly conversationId: string,
  ) {
    this.storageKey = `messages/${conversationId}`;
  }

  start(): Unsubscribe {
    void this.restoreMessages();
    return listenToSnapshots(this.buildPageQuery("desc"), {
      next: (snapshot) => this.applyNewestPage(this.decodePage(snapshot).reverse()),
      error: (error) => this.state.setState({ error }),
    });
  }

  async loadOlderPage(): Promise<void> {
    if (!this.window.hasOlder) return;
    await this.loadPage("desc", (page) =>
      prependPage(this.window, page.reverse(), page.length === MESSAGE_PAGE_SIZE),
    );
  }

  async loadNewerPage(): Promise<void> {
    if (!this.window.hasNewer) return;
    await this.loadPage("asc", (page) => appendPage(this.window, page, this.newestPage.messages));
  }

  /** Moves the window to the end of the conversation. It needs no connection. */
  showNewestPage(): void {
    if (!this.window.hasNewer) return;
    this.setWindow(this.newestPage);
    this.state.setState(({ resetCount }) => ({ resetCount: resetCount + 1 }));
  }

  /** Has the server translate and store messages. Older pages have no listener, so the reply is applied. */
  async translateMessages(messageIds: string[], language: Language): Promise<void> {
    const input = { conversationId: this.conversationId, messageIds, language };
    const translated = await callFunction<Message[]>(this.session, "translateMessages", input);
    const applyTranslations = (messages: Message[] = []): Message[] =>
      messages.map((message) => translated.find(({ id }) => id === message.id) ?? message);
    if (this.window === EMPTY_WINDOW) {
      this.state.setState(({ messages }) => ({ messages: applyTranslations(messages) }));
    } else {
      this.setWindow({ ...this.window, messages: applyTranslations(this.window.messages) });
    }
  }

  private buildPageQuery(direction: OrderByDirection): Query {
    return query(
      collection(this.session.firestore, "conversations", this.conversationId, "messages"),
      orderBy("sentAt", direction),
      orderBy(documentId(), direction),
      limit(MESSAGE_PAGE_SIZE),
    );
  }

  private decodePage({ docs }: QuerySnapshot): Message[] {
    for (const snapshot of docs) this.timestamps.set(snapshot.id, snapshot.get("sentAt"));
    return docs.map((snapshot) => ({
      ...decodeSnapshot<Message>(snapshot),
      status: snapshot.metadata.hasPendingWrites ? "queued" : "sent",
    }));
  }

  /** Reads the page beyond one edge of the window. The page is discarded if that edge moved meanwhile. */
  private async loadPage(
    direction: OrderByDirection,
    addPage: (page: Message[]) => MessageWindow,
  ): Promise<void> {
    const getEdgeId = (): string | undefined => this.window.messages.at(direction === "desc" ? 0 : -1)?.id;
    const edgeId = getEdgeId();
    if (this.isLoadingPage || !edgeId) return;
    this.isLoadingPage = true;
    try {
      const cursor = startAfter(this.timestamps.get(edgeId), edgeId);
      const snapshot = await getDocsFromServer(query(this.buildPageQuery(direction), cursor));
      if (getEdgeId() === edgeId) this.setWindow(addPage(this.decodePage(snapshot)));
    } catch (error) {
      this.state.setState({ error: error as Error });
    } finally {
      this.isLoadingPage = false;
    }
  }

  private async restoreMessages(): Promise<void> {
    const stored = await this.session.store.getValue<Message[]>(this.storageKey);
    this.storedMessages ??= stored;
    this.state.setState(({ messages }) => ({ messages: messages ?? stored }));
  }

  private applyNewestPage(messages: Message[]): void {
    this.newestPage = { messages, hasOlder: messages.length === MESSAGE_PAGE_SIZE, hasNewer: false };
    if (this.window.hasNewer) this.storeMessages(messages);
    else this.setWindow(mergeNewestPage(this.window, messages) ?? this.newestPage);
  }

  private setWindow(window: MessageWindow): void {
    const messages = reuseEqualRows(this.state.getState().messages, window.messages);
    this.window = { ...window, messages };
    const retainedIds = [...messages, ...this.newestPage.messages].map((message) => message.id);
    this.timestamps = new Map(retainedIds.map((id) => [id, this.timestamps.get(id)]));
    this.state.setState({ ...this.window, error: undefined });
    if (!window.hasNewer) this.storeMessages(messages);
  }

  /** Writes in a later task, so that serializing the history does not delay the render of a new message. */
  private storeMessages(messages: Message[]): void {
    const sentMessages = messages.filter((message) => message.status === "sent").slice(-MAX_STORED_MESSAGES);
    clearTimeout(this.storeTimer);
    if (shallow(sentMessages, this.storedMessages)) return;
    this.storeTimer = setTimeout(() => {
      this.storedMessages = sentMessages;
      void this.session.store.setValue(this.storageKey, sentMessages);
    });
  }
}
