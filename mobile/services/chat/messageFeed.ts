import type { Language, Message } from "@hatchport/domain";
import { getDocsFromServer, limit, startAfter, type OrderByDirection } from "firebase/firestore";
import { createStore } from "zustand/vanilla";

import { reuseEqualRows } from "@/utils/reuseEqualRows";

import type { Session } from "../session";
import type { Unsubscribe } from "../sync/listen";
import { buildMessageQuery, decodeMessages, getMessageCursor, MESSAGE_PAGE_SIZE } from "./messageQueries";
import {
  appendPage,
  mergeNewestPage,
  prependPage,
  replaceMessages,
  type MessageWindow,
} from "./messageWindow";
import { mayHaveOlder, RecentMessages } from "./recentMessages";
import { requestTranslations } from "./translationRequest";

const EMPTY_WINDOW: MessageWindow = { messages: [], hasOlder: false, hasNewer: false };

export interface MessageFeedState extends Omit<MessageWindow, "messages"> {
  /** Undefined until something is loaded. */
  messages?: Message[];
  /** Counts how often `showNewestPage` replaced the window, which invalidates the scroll position. */
  resetCount: number;
  error?: Error;
}

/** The history of one open chat: its `RecentMessages`, plus a bounded window that paging moves. */
export class MessageFeed {
  readonly state = createStore<MessageFeedState>(() => ({ hasOlder: false, hasNewer: false, resetCount: 0 }));
  private readonly recentMessages: RecentMessages;
  private window = EMPTY_WINDOW;
  private newestPage = EMPTY_WINDOW;
  private isLoadingPage = false;
  /** Outlasts paging, because the newest messages stay out of date until the listener recovers. */
  private listenerError: Error | undefined;

  constructor(
    private readonly session: Session,
    private readonly conversationId: string,
  ) {
    this.recentMessages = new RecentMessages(session, conversationId);
  }

  start(): Unsubscribe {
    return this.recentMessages.start({
      next: (messages) => this.applyNewestPage(messages),
      error: (error) => {
        this.listenerError = error;
        this.state.setState({ error });
      },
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

  /** Has the server translate and store messages. Processed messages have no listener, so the reply is applied. */
  async translateMessages(messageIds: string[], language: Language): Promise<void> {
    const translated = await requestTranslations(this.session, this.conversationId, messageIds, language);
    this.setWindow({ ...this.window, messages: replaceMessages(this.window.messages, translated) });
    await this.recentMessages.updateMessages(translated);
  }

  /** Reads the page beyond one edge of the window. The page is discarded if that edge moved meanwhile. */
  private async loadPage(
    direction: OrderByDirection,
    addPage: (page: Message[]) => MessageWindow,
  ): Promise<void> {
    const getEdge = (): Message | undefined => this.window.messages.at(direction === "desc" ? 0 : -1);
    const edge = getEdge();
    if (this.isLoadingPage || !edge) return;
    this.isLoadingPage = true;
    try {
      const bounds = [startAfter(...getMessageCursor(edge)), limit(MESSAGE_PAGE_SIZE)];
      const snapshot = await getDocsFromServer(
        buildMessageQuery(this.session, this.conversationId, direction, ...bounds),
      );
      if (getEdge()?.id === edge.id) this.setWindow(addPage(decodeMessages(snapshot)));
    } catch (error) {
      this.state.setState({ error: error as Error });
    } finally {
      this.isLoadingPage = false;
    }
  }

  private applyNewestPage(messages: Message[]): void {
    this.newestPage = { messages, hasOlder: mayHaveOlder(messages), hasNewer: false };
    this.listenerError = undefined;
    if (this.window.hasNewer) this.state.setState({ error: undefined });
    else this.setWindow(mergeNewestPage(this.window, messages) ?? this.newestPage);
  }

  private setWindow(window: MessageWindow): void {
    this.window = { ...window, messages: reuseEqualRows(this.state.getState().messages, window.messages) };
    this.state.setState({ ...this.window, error: this.listenerError });
  }
}
