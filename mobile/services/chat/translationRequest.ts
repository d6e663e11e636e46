import type { Language, Message } from "@hatchport/domain";

import { callFunction } from "../firebase/callFunction";
import type { Session } from "../session";

/** Has the server translate messages, and the conversation's preview if it is one of them. */
export function requestTranslations(
  session: Session,
  conversationId: string,
  messageIds: string[],
  language: Language,
): Promise<Message[]> {
  return callFunction(session, "translateMessages", { conversationId, messageIds, language });
}
