import { AppError, type Conversation, type Message, type TranslateMessagesInput } from "@hatchport/domain";

import { decodeSnapshot, getDatabase } from "../common/firestore";
import { enforceRateLimit, type RateLimit } from "../common/rateLimit";
import type { Translator } from "../translation";
import { updateConversationSummary } from "./conversationSummary";
import { getConversationRef, getMessageRef } from "./references";
import { applyTranslation, toTranslationUpdate, translateMessage } from "./translateMessage";

export const MESSAGE_TRANSLATION_LIMIT: RateLimit = { name: "messageTranslation", maxPerHour: 3000 };

/** Translates the requested messages that lack `language`, and returns all of them as now stored. */
export async function translateMessages(
  translator: Translator,
  callerId: string,
  { conversationId, messageIds, language }: TranslateMessagesInput,
): Promise<Message[]> {
  const [conversationSnapshot, ...messageSnapshots] = await getDatabase().getAll(
    getConversationRef(conversationId),
    ...messageIds.map((messageId) => getMessageRef(conversationId, messageId)),
  );
  const conversation = decodeSnapshot<Conversation>(conversationSnapshot);
  if (!conversation?.memberIds.includes(callerId)) {
    throw new AppError("forbidden", `userId=${callerId} is not a member of conversationId=${conversationId}`);
  }

  const messages = messageSnapshots.flatMap((snapshot) => decodeSnapshot<Message>(snapshot) ?? []);
  const untranslated = messages.filter((message) => message.body && !message.translations[language]);
  if (untranslated.length === 0) return messages;

  await enforceRateLimit(callerId, MESSAGE_TRANSLATION_LIMIT, untranslated.length);
  const results = await Promise.all(
    messages.map(async (message) => {
      if (!untranslated.includes(message)) return message;
      const translation = await translateMessage(translator, conversation, message, language);
      const update = toTranslationUpdate(translation);
      if (Object.keys(update).length > 0) await getMessageRef(conversationId, message.id).update(update);
      return applyTranslation(message, translation);
    }),
  );
  const latest = untranslated.find((message) => message.id === conversation.lastMessage?.id);
  if (latest) await updateConversationSummary(conversationId, latest.id);
  return results;
}
