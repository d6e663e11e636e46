import assert from "node:assert/strict";
import { readFile, stat } from "node:fs/promises";

import { createDevServerPorts } from "@hatchport/dev/functions/ports";
import { EMULATOR_LOG_FILE } from "@hatchport/dev/stack/emulators";
import { decodeDocument, type Message } from "@hatchport/domain";
import { processMessage } from "@hatchport/functions/chat/processMessage";
import { getConversationRef } from "@hatchport/functions/chat/references";
import { processDealEvent } from "@hatchport/functions/deals";

import { readDeal, readDealEvents } from "../support/deals";
import { CRASH_LOG_LINE, sendCrashSignal } from "./crashSignal";
import { retryUntilSuccess } from "../support/retryUntilSuccess";
import type { FaultCounts } from "./traders";

const REPEATED_MESSAGE_COUNT = 5;
const IDLE_DURATION_MS = 2500;
const FINISH_LOG_LINE = 'Finished "';
const ports = createDevServerPorts();

async function countLogLines(text: string) {
  return (await readFile(EMULATOR_LOG_FILE, "utf8")).split(text).length - 1;
}

async function waitForLogLines(text: string, minCount: number) {
  await retryUntilSuccess(
    async () =>
      assert.ok((await countLogLines(text)) >= minCount, `"${text}" was not logged ${minCount} times`),
    { intervalMs: 200 },
  );
}

/** Kills every function process once `invocationCount` more invocations have finished. */
export async function crashFunctions(invocationCount: number, faults: FaultCounts) {
  await waitForLogLines(FINISH_LOG_LINE, (await countLogLines(FINISH_LOG_LINE)) + invocationCount);
  const crashCount = await countLogLines(CRASH_LOG_LINE);
  sendCrashSignal();
  await waitForLogLines(CRASH_LOG_LINE, crashCount + 1);
  faults.functionCrashes++;
}

/** Delivers again, newest first, the triggers of a deal's events and of the last messages in its chat. */
export async function repeatTriggers(dealId: string, faults: FaultCounts) {
  const { conversationId } = await readDeal(dealId);
  const { docs } = await getConversationRef(conversationId)
    .collection("messages")
    .orderBy("sentAt", "desc")
    .limit(REPEATED_MESSAGE_COUNT)
    .get();
  // A trigger carries the message as it was created.
  const messages = docs.map((snapshot) => ({
    ...decodeDocument<Message>(snapshot),
    isCounted: false,
    isProcessed: false,
  }));
  await Promise.all(messages.map((message) => processMessage(ports, message)));
  const events = await readDealEvents(dealId);
  for (const event of events.toReversed()) await processDealEvent(ports, event);
  faults.repeatedTriggers += messages.length + events.length;
}

async function waitForIdleFunctions() {
  await retryUntilSuccess(
    async () =>
      assert.ok(
        Date.now() - (await stat(EMULATOR_LOG_FILE)).mtimeMs > IDLE_DURATION_MS,
        "The functions are busy",
      ),
    { timeoutMs: 600_000, intervalMs: 200 },
  );
}

/** Production retries a trigger that crashed and the emulator does not, so this does once the backlog is done. */
export async function redeliverCrashedTriggers(conversationIds: string[], since: Date, faults: FaultCounts) {
  await waitForIdleFunctions();
  for (const conversationId of conversationIds) {
    const { docs } = await getConversationRef(conversationId)
      .collection("messages")
      .where("sentAt", ">=", since)
      .get();
    for (const message of docs.map(decodeDocument<Message>).filter(({ isProcessed }) => !isProcessed)) {
      await processMessage(ports, message);
      faults.redeliveredTriggers++;
    }
  }
}
