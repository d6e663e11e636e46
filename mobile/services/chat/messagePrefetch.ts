import type { Session } from "../session";
import { startBackgroundTask } from "../sync/backgroundTask";
import type { Unsubscribe } from "../sync/listen";
import { CONVERSATIONS } from "./conversationService";
import { RecentMessages } from "./recentMessages";
import { MESSAGE_COLLECTION_PREFIX } from "./storedMessages";

export const PREFETCHED_CHAT_COUNT = 30;
/** Lets an open chat store its own messages first. */
const PREFETCH_DELAY_MS = 1000;

interface ConversationVersion {
  id: string;
  updatedAt: number;
}

/** Lists those of the most recent conversations whose last message is not stored in its final form. */
function listStaleConversations({ store }: Session): Promise<ConversationVersion[]> {
  return store.executeSql(
    `SELECT id, data->>'updatedAt' AS updatedAt
     FROM (SELECT id, data FROM documents WHERE collection = ? ORDER BY sort_key DESC LIMIT ?) AS conversation
     WHERE data->'lastMessage' IS NOT NULL AND NOT EXISTS (
       SELECT 1 FROM documents AS message WHERE message.collection = ? || conversation.id
       AND message.id = conversation.data->>'$.lastMessage.id' AND message.data->>'isProcessed')`,
    [CONVERSATIONS.name, PREFETCHED_CHAT_COUNT, MESSAGE_COLLECTION_PREFIX],
  );
}

/** Stores new messages as their conversation changes, so that a chat can be read offline without being opened first. */
export function startMessagePrefetch(session: Session): Unsubscribe {
  const fetchedVersions = new Map<string, number>();

  async function runPass(signal: AbortSignal): Promise<void> {
    for (const { id, updatedAt } of await listStaleConversations(session)) {
      if (signal.aborted || fetchedVersions.get(id) === updatedAt) continue;
      await new RecentMessages(session, id).fetchNewMessages(signal);
      fetchedVersions.set(id, updatedAt);
    }
  }

  return startBackgroundTask(session.store, {
    collections: [CONVERSATIONS],
    delayMs: PREFETCH_DELAY_MS,
    runPass,
  });
}
