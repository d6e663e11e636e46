import type { Message } from "@hatchport/domain";

/** Paging never keeps more messages than this in memory. */
export const MAX_WINDOW_SIZE = 400;
/** Trimming must change the row count, because FlashList restores its scroll position only then. */
const TRIMMED_WINDOW_SIZE = MAX_WINDOW_SIZE / 2;

/** A contiguous run of a conversation's messages, oldest first. */
export interface MessageWindow {
  messages: Message[];
  hasOlder: boolean;
  hasNewer: boolean;
}

/** Continues `older` with `newer`. Returns undefined without an overlap, as messages may lie between them. */
export function joinMessages(older: Message[], newer: Message[]): Message[] | undefined {
  const overlapIndex = older.findLastIndex((message) => message.id === newer[0]?.id);
  return overlapIndex === -1 ? undefined : [...older.slice(0, overlapIndex), ...newer];
}

export function replaceMessages(messages: Message[], replacements: Message[]): Message[] {
  return messages.map((message) => replacements.find(({ id }) => id === message.id) ?? message);
}

/** Ends `window` with `newestPage`. Returns undefined if they do not overlap. */
export function mergeNewestPage(window: MessageWindow, newestPage: Message[]): MessageWindow | undefined {
  const messages = joinMessages(window.messages, newestPage);
  return messages && { ...window, messages, hasNewer: false };
}

/** Adds the preceding `page`, and drops the newest messages of a window that grows too large. */
export function prependPage(window: MessageWindow, page: Message[], hasOlder: boolean): MessageWindow {
  const messages = [...page, ...window.messages];
  if (messages.length <= MAX_WINDOW_SIZE) return { ...window, messages, hasOlder };
  return { messages: messages.slice(0, TRIMMED_WINDOW_SIZE), hasOlder, hasNewer: true };
}

/** Adds the following `page`, and drops the oldest messages of a window that grows too large. */
export function appendPage(window: MessageWindow, page: Message[], newestPage: Message[]): MessageWindow {
  const extended = { ...window, messages: [...window.messages, ...page] };
  const merged = mergeNewestPage(extended, newestPage) ?? extended;
  if (merged.messages.length <= MAX_WINDOW_SIZE) return merged;
  return { ...merged, messages: merged.messages.slice(-TRIMMED_WINDOW_SIZE), hasOlder: true };
}
