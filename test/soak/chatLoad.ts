import assert from "node:assert/strict";

import { FAILURE_TRIGGER } from "@hatchport/dev/translation";
import fc from "fast-check";

import { listChats } from "@/services/chat/conversationService";
import { MessageFeed } from "@/services/chat/messageFeed";
import { recordSeenPosition } from "@/services/chat/readMarkerService";

import { startClient } from "../support/clients";
import { selectElement } from "../support/randomDealCommands";
import { retryUntilSuccess } from "../support/retryUntilSuccess";
import type { FaultCounts, SoakTrader } from "./traders";

/** Above zero, so that a fault usually interrupts messages that are still being sent. */
const MAX_UNSENT_MESSAGES = 2;

function createChanceArbitrary(denominator: number) {
  return fc.nat(denominator - 1).map((value) => value === 0);
}

const chatStepArbitrary = fc.noBias(
  fc.record({
    conversationIndex: fc.nat(),
    failsTranslation: createChanceArbitrary(12),
    dropsConnection: createChanceArbitrary(15),
    reconnects: createChanceArbitrary(3),
    restarts: createChanceArbitrary(20),
  }),
);

async function restartClient(trader: SoakTrader) {
  const { account, database, connectivity } = trader.client;
  await trader.client.stop();
  trader.client = await startClient(account, { database, isOnline: connectivity.getState().isOnline });
}

/** Reads one chat offline, and stays offline. Call it while no message is in flight, so that the count is known. */
export async function readChatOffline(
  { client, userId, conversationIds, readCounts }: SoakTrader,
  chatIndex: number,
) {
  const conversationId = selectElement(conversationIds, chatIndex);
  const findChat = async () =>
    (await listChats(client, "", conversationIds.length)).find(({ id }) => id === conversationId);
  const chat = await findChat();
  if (!chat) return;
  await client.setOnline(false);
  await recordSeenPosition(client, conversationId, chat.lastMessageAt);
  await retryUntilSuccess(async () => assert.equal((await findChat())?.unreadCount, 0));
  readCounts.set(conversationId, chat.receivedCounts[userId]);
}

/** Sends one trader's messages, while their connection drops and their app restarts. They end online. */
export async function runChatLoad(
  trader: SoakTrader,
  messageCount: number,
  seed: number,
  faults: FaultCounts,
) {
  const isOnline = () => trader.client.connectivity.getState().isOnline;
  const waitForOutbox = (maxLength: number) =>
    retryUntilSuccess(() => {
      const statuses = trader.client.outbox.state.getState().messages.map(({ status }) => status);
      assert.ok(statuses.length <= maxLength, `The outbox is stuck with statuses=${statuses}`);
    });
  // One chat is open, and the others are prefetched.
  const openChat = () => new MessageFeed(trader.client, selectElement(trader.conversationIds, seed)).start();
  let closeChat = openChat();

  for (const step of fc.sample(chatStepArbitrary, { seed, numRuns: messageCount })) {
    const conversationId = selectElement(trader.conversationIds, step.conversationIndex);
    const sentBodies = trader.sentBodies.get(conversationId)!;
    const body = `This is my message number ${sentBodies.length} about the ${step.failsTranslation ? FAILURE_TRIGGER : "animals"}`;
    await trader.client.outbox.enqueueMessage(
      conversationId,
      { kind: "text", body },
      trader.client.account.language,
    );
    sentBodies.push(body);
    if (step.failsTranslation) faults.translatorFailures++;

    if (isOnline() && step.dropsConnection) {
      await trader.client.setOnline(false);
      faults.droppedConnections++;
    } else if (!isOnline() && step.reconnects) {
      await trader.client.setOnline(true);
    }
    if (step.restarts) {
      closeChat();
      await restartClient(trader);
      closeChat = openChat();
      faults.clientRestarts++;
    }
    if (isOnline()) await waitForOutbox(MAX_UNSENT_MESSAGES);
  }
  if (!isOnline()) await trader.client.setOnline(true);
  await waitForOutbox(0);
  closeChat();
}
