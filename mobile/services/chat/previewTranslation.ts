import type { Language, Message } from "@hatchport/domain";

import { callFunction } from "../firebase/callFunction";
import type { Session } from "../session";

/** Has the server translate a conversation's last message. The new preview arrives through the mirror. */
export function translateLastMessage(
  session: Session,
  conversationId: string,
  messageId: string,
  language: Language,
): Promise<Message[]> {
  return callFunction(session, "translateMessages", { conversationId, messageIds: [messageId], language });
}
