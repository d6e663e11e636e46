import { onTestFinished } from "vitest";

import { MessageFeed } from "@/services/chat/messageFeed";

import type { Client } from "./clients";

/** Opens a chat until `stopFeed` is called or the test ends. */
export function startFeed(client: Client, conversationId: string) {
  const feed = new MessageFeed(client, conversationId);
  const stopFeed = feed.start();
  onTestFinished(stopFeed);
  const getMessages = () => feed.state.getState().messages ?? [];
  return { feed, stopFeed, getMessages, getBodies: () => getMessages().map((message) => message.body) };
}

export function listBodies(prefix: string, count: number) {
  return Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}`);
}
