import assert from "node:assert/strict";

import { FAILURE_TRIGGER } from "@hatchport/dev/translation";
import {
  decodeDocument,
  getTranslationStatus,
  getUnavailableItemIds,
  type Deal,
  type Message,
} from "@hatchport/domain";
import { getConversationRef, getUserRef } from "@hatchport/functions/chat/references";

import { listChats } from "@/services/chat/conversationService";
import { MessageFeed } from "@/services/chat/messageFeed";
import { MESSAGE_PAGE_SIZE } from "@/services/chat/messageQueries";
import { listDeals } from "@/services/deals/dealService";

import { assertEventLog, assertSingleOpenOffer, assertStock, assertTotals } from "../support/dealInvariants";
import { readDeal, readDealEvents, readOffers, readProofs } from "../support/deals";
import { readItem } from "../support/items";
import type { SoakDeal } from "./dealLoad";
import { waitForDevice, type FaultCounts, type SoakTrader } from "./traders";

async function readMessages(conversationId: string) {
  const { docs } = await getConversationRef(conversationId).collection("messages").orderBy("sentAt").get();
  return docs.map(decodeDocument<Message>);
}

/** Checks one trader's side of each chat: order, translations, preview and the unread count on their device. */
export async function verifyChats({ userId, client, conversationIds, sentBodies, readCounts }: SoakTrader) {
  assert.deepEqual(client.outbox.state.getState().messages, []);
  const chats = await listChats(client, "", conversationIds.length);
  for (const conversationId of conversationIds) {
    const messages = await readMessages(conversationId);
    const sentTexts = messages.filter(({ senderId, kind }) => senderId === userId && kind === "text");
    assert.deepEqual(
      sentTexts.map(({ body }) => body),
      sentBodies.get(conversationId),
    );

    const received = messages.filter(({ senderId }) => senderId !== userId);
    const { language } = client.account;
    for (const message of received.filter(
      ({ kind, sourceLang }) => kind === "text" && sourceLang !== language,
    )) {
      assert.equal(
        getTranslationStatus(message, language),
        message.body.includes(FAILURE_TRIGGER) ? "failed" : "translated",
      );
    }
    const chat = chats.find(({ id }) => id === conversationId);
    assert.equal(chat?.lastMessage?.id, messages.at(-1)?.id);
    const readCount = readCounts.get(conversationId) ?? 0;
    assert.equal(chat?.unreadCount ?? 0, received.length - readCount);
    const readMarker = await getUserRef(userId).collection("readMarkers").doc(conversationId).get();
    assert.equal(readMarker.get("readCount") ?? 0, readCount);
  }
}

/** Opens each of a trader's chats, and checks that it ends with the server's messages, without a gap. */
export async function verifyHistories(trader: SoakTrader, faults: FaultCounts) {
  for (const conversationId of trader.conversationIds) {
    const expectedMessages = await readMessages(conversationId);
    const feed = new MessageFeed(trader.client, conversationId);
    const stopFeed = feed.start();
    await waitForDevice(
      trader,
      async () => {
        const { messages = [] } = feed.state.getState();
        assert.deepEqual(messages, expectedMessages.slice(-Math.max(messages.length, MESSAGE_PAGE_SIZE)));
      },
      faults,
    );
    stopFeed();
  }
}

/** Checks that each accepted command has one event and one chat message, in order, and that the figures add up. */
export async function verifyDeal({ dealId, acceptedIds }: SoakDeal) {
  const [deal, offers, proofs, events] = await Promise.all([
    readDeal(dealId),
    readOffers(dealId),
    readProofs(dealId),
    readDealEvents(dealId),
  ]);
  for (const assertInvariant of [assertTotals, assertSingleOpenOffer, assertEventLog]) {
    assertInvariant({ deal, offers, proofs, events });
  }
  const commandEvents = events.filter(({ actorId }) => deal.partyIds.includes(actorId));
  assert.deepEqual(
    commandEvents.map(({ id }) => id),
    acceptedIds,
  );
  const messages = (await readMessages(deal.conversationId)).filter((message) => message.dealId === dealId);
  assert.deepEqual(
    messages.map(({ dealEventType }) => dealEventType),
    events.map(({ type }) => type),
  );
  if (deal.currentOfferState === "open") {
    const items = await Promise.all(deal.itemIds.map(readItem));
    assert.deepEqual(
      deal.unavailableItemIds,
      getUnavailableItemIds(deal.items, new Map(items.map((item) => [item.id, item]))),
    );
  }
  return deal;
}

/** Checks the deals on one trader's device, their stock and their trade count against the server's deals. */
export async function verifyHoldings({ userId, client, initialItems }: SoakTrader, allDeals: Deal[]) {
  const deals = allDeals.filter(({ partyIds }) => partyIds.includes(userId));
  assert.deepEqual(new Set(await listDeals(client, {})), new Set(deals));
  for (const { id, quantity } of initialItems) assertStock(await readItem(id), quantity, deals);
  const completedDeals = deals.filter(({ status }) => status === "completed");
  assert.equal((await getUserRef(userId).get()).get("completedDealCount") ?? 0, completedDeals.length);
}
