import { describe, expect, test, vi } from "vitest";

import { MESSAGE_PAGE_SIZE } from "@/services/chat/messageQueries";
import { MAX_WINDOW_SIZE } from "@/services/chat/messageWindow";
import { RecentMessages } from "@/services/chat/recentMessages";

import { createChat, enqueueText, readServerMessages } from "../../support/chats";
import { listBodies, startFeed } from "../../support/messageFeeds";
import { writeMessageHistory } from "../../support/messageHistory";

async function openFeed(messageCount) {
  const chat = await createChat();
  await writeMessageHistory(chat.conversationId, chat.sender.userId, messageCount);
  const { feed, getBodies } = startFeed(chat.recipient, chat.conversationId);
  await expect.poll(getBodies).toContain(`Message ${messageCount}`);
  return { ...chat, feed, getBodies };
}

test("opening a chat loads only the newest page", async () => {
  const { getBodies } = await openFeed(50);

  expect(getBodies()).toEqual(listBodies("Message", 50).slice(-MESSAGE_PAGE_SIZE));
});

test("older pages stay loaded when a new message arrives", async () => {
  const { sender, conversationId, feed, getBodies } = await openFeed(50);
  await feed.loadOlderPage();

  await enqueueText(sender, conversationId, "New");

  await expect.poll(getBodies).toEqual([...listBodies("Message", 50), "New"]);
});

test("loading an older page keeps the listener's error", async () => {
  const startSpy = vi.spyOn(RecentMessages.prototype, "start");
  const { feed, getBodies } = await openFeed(50);
  const [observer] = startSpy.mock.lastCall;
  const stopListener = startSpy.mock.results.at(-1).value;
  const error = new Error("The listener failed");
  stopListener();
  observer.error(error);

  await feed.loadOlderPage();

  expect(getBodies()).toHaveLength(50);
  expect(feed.state.getState().error).toBe(error);
});

test("no message is skipped when more than a page arrived while offline", async () => {
  const { sender, recipient, conversationId, feed, getBodies } = await openFeed(2);
  const newBodies = listBodies("New", MESSAGE_PAGE_SIZE + 3);
  await recipient.setOnline(false);
  for (const body of newBodies) await enqueueText(sender, conversationId, body);
  await expect.poll(() => sender.outbox.state.getState().messages).toEqual([]);

  await recipient.setOnline(true);
  await expect.poll(getBodies).toContain(newBodies.at(-1));
  await feed.loadOlderPage();

  expect(getBodies()).toEqual([...listBodies("Message", 2), ...newBodies]);
});

test("a translation on demand is shown on an older page and stored", async () => {
  const { conversationId, feed } = await openFeed(MESSAGE_PAGE_SIZE + 1);
  await feed.loadOlderPage();

  await feed.translateMessages(["history-1"], "fr");

  const [stored] = await readServerMessages(conversationId);
  expect(stored.translations.fr).toContain("stand-in fr");
  expect(feed.state.getState().messages?.[0].translations).toEqual(stored.translations);
});

describe("after paging back further than the window holds", () => {
  const MESSAGE_COUNT = MAX_WINDOW_SIZE + 10;

  async function openOldestPage() {
    const chat = await openFeed(MESSAGE_COUNT);
    for (let count = 0; count < MESSAGE_COUNT; count += MESSAGE_PAGE_SIZE) await chat.feed.loadOlderPage();
    expect(chat.getBodies()).toEqual(listBodies("Message", MAX_WINDOW_SIZE / 2));
    return chat;
  }

  test("paging forward skips nothing and reaches a message that arrived meanwhile", async () => {
    const { sender, conversationId, feed, getBodies } = await openOldestPage();
    await enqueueText(sender, conversationId, "New");

    for (let count = 0; count < MESSAGE_COUNT; count += MESSAGE_PAGE_SIZE) await feed.loadNewerPage();

    await expect.poll(getBodies).toContain("New");
    expect(getBodies()).toEqual([...listBodies("Message", MESSAGE_COUNT), "New"].slice(-getBodies().length));
    expect(getBodies().length).toBeLessThanOrEqual(MAX_WINDOW_SIZE);
  });

  test("the newest page can be shown without a connection", async () => {
    const { recipient, feed, getBodies } = await openOldestPage();
    await recipient.setOnline(false);

    feed.showNewestPage();

    expect(getBodies()).toEqual(listBodies("Message", MESSAGE_COUNT).slice(-MESSAGE_PAGE_SIZE));
  });
});
