import {
  AppError,
  messageContentSchema,
  type Language,
  type Message,
  type MessageContent,
} from "@hatchport/domain";
import { createStore } from "zustand/vanilla";

import type { SessionDependencies } from "../session";
import type { LocalCollection } from "../storage/localStore";
import { retryWithBackoff } from "../sync/backoff";
import type { Unsubscribe } from "../sync/listen";
import { writeMessage } from "./writeMessage";

const OUTBOX: LocalCollection<Message> = { name: "outbox", getSortKey: (message) => message.sentAt };

/** Stores each outgoing message in SQLite, then sends it. Each conversation is sent in order, on its own. */
export class Outbox {
  /** The queued and failed messages, oldest first. */
  readonly state = createStore<{ messages: Message[] }>(() => ({ messages: [] }));
  private readonly flushingConversationIds = new Set<string>();
  private readonly lifetime = new AbortController();
  private lastQueuedAt = 0;

  constructor(private readonly session: SessionDependencies) {}

  start(): Unsubscribe {
    void this.resumeStoredMessages();
    const unsubscribe = this.session.connectivity.subscribe(() => void this.resumeStoredMessages());
    return () => {
      this.lifetime.abort();
      unsubscribe();
    };
  }

  /** Resolves once the message is stored on the device. A repeated `clientId` is delivered once. */
  async enqueueMessage(
    conversationId: string,
    content: MessageContent,
    senderLanguage: Language,
    clientId = this.session.createId(),
  ): Promise<Message> {
    const parsed = messageContentSchema.safeParse(content);
    if (!parsed.success) throw new AppError(parsed.error.issues[0].message, parsed.error.message);
    // Strictly increasing, so that the order survives equal clock readings and a clock that is set back.
    this.lastQueuedAt = Math.max(Date.now(), this.lastQueuedAt + 1);
    const message: Message = {
      ...parsed.data,
      id: clientId,
      clientId,
      conversationId,
      senderId: this.session.userId,
      sourceLang: senderLanguage,
      translations: {},
      sentAt: this.lastQueuedAt,
      status: "queued",
    };
    await this.saveMessage(message);
    void this.flushConversation(conversationId);
    return message;
  }

  async retryMessage(message: Message): Promise<void> {
    await this.saveMessage({ ...message, status: "queued" });
    void this.flushConversation(message.conversationId);
  }

  async removeMessage(messageId: string): Promise<void> {
    await this.session.store.removeDocuments(OUTBOX, [messageId]);
    this.state.setState(({ messages }) => ({ messages: messages.filter(({ id }) => id !== messageId) }));
  }

  private async saveMessage(message: Message): Promise<void> {
    await this.session.store.putDocuments(OUTBOX, [message]);
    const others = this.state.getState().messages.filter(({ id }) => id !== message.id);
    this.state.setState({
      messages: [...others, message].sort((first, second) => first.sentAt - second.sentAt),
    });
  }

  /** Reads SQLite again, which also picks up messages left by a browser tab that has since closed. */
  private async resumeStoredMessages(): Promise<void> {
    const messages = await this.session.store.listDocuments(OUTBOX, { orderBy: "sort_key" });
    this.lastQueuedAt = Math.max(this.lastQueuedAt, messages.at(-1)?.sentAt ?? 0);
    this.state.setState({ messages });
    for (const { conversationId } of messages) void this.flushConversation(conversationId);
  }

  private getNextMessage(conversationId: string): Message | undefined {
    if (this.lifetime.signal.aborted || !this.session.connectivity.getState().isOnline) return undefined;
    const { messages } = this.state.getState();
    return messages.find(
      (message) => message.conversationId === conversationId && message.status === "queued",
    );
  }

  private async flushConversation(conversationId: string): Promise<void> {
    const message = this.getNextMessage(conversationId);
    if (!message || this.flushingConversationIds.has(conversationId)) return;
    this.flushingConversationIds.add(conversationId);
    await retryWithBackoff(() => this.deliverMessage(message), this.lifetime.signal);
    this.flushingConversationIds.delete(conversationId);
    void this.flushConversation(conversationId);
  }

  private async deliverMessage(message: Message): Promise<void> {
    if (await writeMessage(this.session.firestore, message)) await this.removeMessage(message.id);
    else await this.saveMessage({ ...message, status: "failed" });
  }
}
