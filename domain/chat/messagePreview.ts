import type { Language } from "../languages";
import type { Message } from "./message";

const MAX_PREVIEW_LENGTH = 160;

/** The part of a message that the chat list and notifications show. */
export type MessagePreview = Pick<
  Message,
  "id" | "senderId" | "kind" | "body" | "sourceLang" | "translations" | "translationFailed" | "dealEventType"
>;

/** Cuts at a space where there is one, so that a price is never shown in part. */
function truncateText(text: string): string {
  const characters = [...text];
  if (characters.length <= MAX_PREVIEW_LENGTH) return text;
  const prefix = characters.slice(0, MAX_PREVIEW_LENGTH).join("");
  return `${prefix.replace(/\s+\S*$|[\d.,]+$/, "")}…`;
}

export function toMessagePreview(message: Message): MessagePreview {
  const translations = Object.entries(message.translations).map(([language, text]) => [
    language,
    truncateText(text),
  ]);
  return {
    id: message.id,
    senderId: message.senderId,
    kind: message.kind,
    body: truncateText(message.body),
    sourceLang: message.sourceLang,
    translations: Object.fromEntries(translations),
    translationFailed: message.translationFailed,
    dealEventType: message.dealEventType,
  };
}

export interface PreviewContext {
  reader: { id: string; language: Language; autoTranslate: boolean };
  senderName: string;
  /** Looks up a locale key in the reader's language. */
  getText(key: string, params?: Record<string, string>): string;
}

/** Returns the one line that stands for a message in the chat list or a notification. */
export function formatMessagePreview(preview: MessagePreview, context: PreviewContext): string {
  const { reader, senderName, getText } = context;
  if (preview.dealEventType) return getText(`dealEvents.${preview.dealEventType}`, { name: senderName });
  if (preview.kind !== "text") return getText(`chat.preview.${preview.kind}`);
  const shouldTranslate = reader.autoTranslate && preview.senderId !== reader.id;
  return (shouldTranslate && preview.translations[reader.language]) || preview.body;
}
