import assert from "node:assert/strict";
import { readFile, utimes } from "node:fs/promises";
import path from "node:path";

import { createDevServerPorts } from "@hatchport/dev/functions/ports";
import { EMULATOR_LOG_FILE } from "@hatchport/dev/stack/emulators";
import { RUNTIME_DIRECTORY } from "@hatchport/dev/stack/settings";
import { decodeDocument, type Message } from "@hatchport/domain";
import { processMessage } from "@hatchport/functions/chat/processMessage";
import { getConversationRef } from "@hatchport/functions/chat/references";
import { processDealEvent } from "@hatchport/functions/deals";

import { readDeal, readDealEvents } from "../support/deals";
import { retryUntilSuccess } from "./retryUntilSuccess";
import type { FaultCounts } from "./traders";

const REPEATED_MESSAGE_COUNT = 5;
const REDELIVERY_DELAY_MS = 30_000;
const ports = createDevServerPorts();

async function countFunctionLoads() {
  return (await readFile(EMULATOR_LOG_FILE, "utf8")).split("Loaded functions definitions").length;
}

/** Touches a file of the bundle, upon which the emulator replaces every function process, as a deployment does. */
export async function restartFunctions(faults: FaultCounts) {
  const loadCount = await countFunctionLoads();
  await utimes(path.join(RUNTIME_DIRECTORY, "functions/package.json"), new Date(), new Date());
  await retryUntilSuccess(
    async () => assert.ok((await countFunctionLoads()) > loadCount, "The functions did not restart"),
    {
      intervalMs: 500,
    },
  );
  faults.functionsRestarts++;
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

/** Deployed triggers are delivered at least once, but the emulator can drop one. This delivers the overdue ones. */
export async function redeliverDroppedTriggers(conversationId: string) {
  const overdueMessages = getConversationRef(conversationId)
    .collection("messages")
    .where("sentAt", "<", new Date(Date.now() - REDELIVERY_DELAY_MS));
  for (const message of (await overdueMessages.get()).docs.map(decodeDocument<Message>)) {
    if (message.isProcessed) continue;
    console.warn(`Redelivering the trigger of messageId=${message.id}`);
    await processMessage(ports, message);
  }
}
