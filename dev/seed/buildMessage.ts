import type { Message } from "@hatchport/domain";

/** Builds an English text message that the server has already processed. */
export function buildMessage(
  conversationId: string,
  senderId: string,
  overrides: Partial<Message> = {},
): Message {
  const id = overrides.id ?? "message";
  return {
    id,
    clientId: id,
    conversationId,
    senderId,
    kind: "text",
    body: "Is she eating?",
    sourceLang: "en",
    translations: {},
    sentAt: Date.now(),
    status: "sent",
    isCounted: true,
    isProcessed: true,
    ...overrides,
  };
}
