import { buildMessage } from "@hatchport/dev/seed/buildMessage";
import { getMessageRef } from "@hatchport/functions/chat/references";
import { encodeDocument, getDatabase } from "@hatchport/functions/common/firestore";

const BATCH_SIZE = 500;

/** Stores "Message 1" to "Message <count>", one minute apart and ending an hour ago. */
export async function writeMessageHistory(conversationId: string, senderId: string, count: number) {
  const firstSentAt = Date.now() - (count + 60) * 60_000;
  for (let offset = 0; offset < count; offset += BATCH_SIZE) {
    const batch = getDatabase().batch();
    for (let number = offset + 1; number <= Math.min(offset + BATCH_SIZE, count); number++) {
      const fields = {
        id: `history-${number}`,
        body: `Message ${number}`,
        sentAt: firstSentAt + number * 60_000,
      };
      batch.set(
        getMessageRef(conversationId, fields.id),
        encodeDocument(buildMessage(conversationId, senderId, fields)),
      );
    }
    await batch.commit();
  }
}
