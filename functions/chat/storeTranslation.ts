import type { Conversation, Language, Message } from "@hatchport/domain";

import { translateText, type Translator } from "../translation";
import { getMessageRef } from "./references";

/** Translates `message` into `language`, stores the result or the failure, and returns the new message. */
export async function storeTranslation(
  translator: Translator,
  conversation: Conversation,
  message: Message,
  language: Language,
): Promise<Message> {
  const { sourceLang, translations, translationFailed } = await translateText(translator, {
    text: message.body,
    senderLanguage: message.sourceLang,
    targetLanguages: [language],
    listingMorphs: conversation.listingMorphs,
  });
  const isUnchanged = sourceLang === language && message.sourceLang === language;
  if (isUnchanged) return message;

  await getMessageRef(conversation.id, message.id).update({
    sourceLang,
    translationFailed,
    [`translations.${language}`]: translations[language],
  });
  return {
    ...message,
    sourceLang,
    translationFailed,
    translations: { ...message.translations, ...translations },
  };
}
