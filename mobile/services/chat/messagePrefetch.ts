import type { Session } from "../session";
import { retryWithBackoff, waitForDelay } from "../sync/backoff";
import type { Unsubscribe } from "../sync/listen";
import { CONVERSATIONS } from "./conversationService";
import { RecentMessages } from "./recentMessages";
import { MESSAGE_COLLECTION_PREFIX } from "./storedMessages";

export const PREFETCHED_CHAT_COUNT = 30;
/** Lets a burst of messages finish, and an open chat store its own. */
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
  const lifetime = new AbortController();
  const fetchedVersions = new Map<string, number>();
  let lastPass = Promise.resolve();
  let isPassScheduled = false;

  async function prefetchMessages(): Promise<void> {
    for (const { id, updatedAt } of await listStaleConversations(session)) {
      if (lifetime.signal.aborted || fetchedVersions.get(id) === updatedAt) continue;
      await new RecentMessages(session, id).fetchNewMessages(lifetime.signal);
      fetchedVersions.set(id, updatedAt);
    }
  }

  function schedulePass(): void {
    if (isPassScheduled) return;
    isPassScheduled = true;
    lastPass = lastPass.then(async () => {
      await waitForDelay(PREFETCH_DELAY_MS);
      isPassScheduled = false;
      await retryWithBackoff(prefetchMessages, lifetime.signal);
    });
  }

  schedulePass();
  const unsubscribe = session.store.subscribe((collectionName) => {
    if (collectionName === CONVERSATIONS.name) schedulePass();
  });
  return () => {
    lifetime.abort();
    unsubscribe();
  };
}
