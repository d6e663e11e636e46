import type { Message } from "@hatchport/domain";

import type { LocalCollection, LocalStore } from "../storage/localStore";

export const MESSAGE_COLLECTION_PREFIX = "messages/";

/** The messages of one conversation in SQLite. A save writes only the rows that changed since the last one. */
export class StoredMessages {
  private readonly collection: LocalCollection<Message>;
  private savedMessages = new Set<Message>();

  constructor(
    private readonly store: LocalStore,
    conversationId: string,
  ) {
    this.collection = {
      name: MESSAGE_COLLECTION_PREFIX + conversationId,
      getSortKey: ({ sentAt }) => sentAt,
    };
  }

  /** Returns the messages oldest first. */
  async loadMessages(): Promise<Message[]> {
    const messages = await this.store.listDocuments(this.collection, { orderBy: "sort_key, id" });
    this.savedMessages = new Set(messages);
    return messages;
  }

  /** Leaves out unsent messages, which the outbox stores. An unchanged message must keep its identity. */
  async saveMessages(messages: Message[]): Promise<void> {
    const sentMessages = messages.filter(({ status }) => status === "sent");
    const sentIds = new Set(sentMessages.map(({ id }) => id));
    const removedIds = [...this.savedMessages].map(({ id }) => id).filter((id) => !sentIds.has(id));
    const changedMessages = sentMessages.filter((message) => !this.savedMessages.has(message));
    this.savedMessages = new Set(sentMessages);
    await Promise.all([
      this.store.removeDocuments(this.collection, removedIds),
      this.store.putDocuments(this.collection, changedMessages),
    ]);
  }
}
