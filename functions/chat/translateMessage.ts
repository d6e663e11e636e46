import type { Conversation, Language, Message } from "@hatchport/domain";

import { translateText, type Translator } from "../translation";

export type MessageTranslation = Partial<Pick<Message, "sourceLang" | "translationFailed" | "translations">>;

/** Returns the result or the failure of a translation. It is empty for a message that is in `language`. */
export async function translateMessage(
  translator: Translator,
  conversation: Conversation,
  message: Message,
  language: Language,
): Promise<MessageTranslation> {
  const { sourceLang, translations, translationFailed } = await translateText(translator, {
    text: message.body,
    senderLanguage: message.sourceLang,
    targetLanguages: [language],
    listingMorphs: conversation.listingMorphs,
  });
  const isUnchanged = sourceLang === language && message.sourceLang === language;
  return isUnchanged ? {} : { sourceLang, translations, translationFailed };
}

export function applyTranslation(message: Message, translation: MessageTranslation): Message {
  return {
    ...message,
    ...translation,
    translations: { ...message.translations, ...translation.translations },
  };
}

/** Returns the Firestore update that stores `translation` and keeps the message's other languages. */
export function toTranslationUpdate({ translations = {}, ...fields }: MessageTranslation): object {
  const entries = Object.entries(translations).map(([language, text]) => [`translations.${language}`, text]);
  return { ...fields, ...Object.fromEntries(entries) };
}
