import { toCalendarDate, type Message } from "@hatchport/domain";
import dayjs from "dayjs";

export type ChatRow =
  { type: "date"; id: string; instant: number } | { type: "message"; id: string; message: Message };

/** Puts unsent messages below the history, once each, and a date row before each day's first message. */
export function buildChatRows(history: Message[], unsent: Message[], hasOlder: boolean): ChatRow[] {
  const historyIds = new Set(history.map((message) => message.id));
  const messages = [...history, ...unsent.filter((message) => !historyIds.has(message.id))];
  const rows: ChatRow[] = [];
  let endOfDay = 0;
  for (const message of messages) {
    if (message.sentAt > endOfDay) {
      endOfDay = dayjs(message.sentAt).endOf("day").valueOf();
      rows.push({ type: "date", id: toCalendarDate(message.sentAt), instant: message.sentAt });
    }
    rows.push({ type: "message", id: message.id, message });
  }
  // The first date row would move when an older page arrives, and the list anchors its scroll position to it.
  return hasOlder ? rows.slice(1) : rows;
}
