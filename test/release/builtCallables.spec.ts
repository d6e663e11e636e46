import "../support/environment";

import { randomUUID } from "node:crypto";

import { PROJECT_ID } from "@hatchport/dev/addresses";
import { SEED_PASSWORD } from "@hatchport/dev/seed/traders";
import { EMULATOR_ENVIRONMENT } from "@hatchport/dev/stack/settings";
import { openConversation } from "@hatchport/functions/chat/openConversation";
import { getMessageRef } from "@hatchport/functions/chat/references";
import { runDealCommand } from "@hatchport/functions/deals/runDealCommand";
import { getStreamRef } from "@hatchport/functions/live/references";
import { expect, test } from "@playwright/test";

import { createAccount } from "../support/accounts";
import { startTestBackend } from "../support/backend";
import { createItem } from "../support/items";
import { buildJsonRequest, listBuiltFunctions, postToBuiltFunction } from "./builtFunctions";

async function createConversation(userId: string) {
  const { id: otherUserId } = await createAccount();
  return { otherUserId, conversationId: await openConversation(userId, otherUserId) };
}

async function buildOfferCommand(sellerId: string) {
  const { otherUserId: buyerId } = await createConversation(sellerId);
  const dealId = randomUUID();
  const lines = [{ description: "Leopard gecko", quantity: 1, unitPriceMinor: 9000 }];
  const terms = { lines, shippingTerms: "", note: "" };
  return { type: "createDeal" as const, dealId, clientId: dealId, sellerId, buyerId, currency: "EUR", terms };
}

/** For each callable: stores what it needs, and returns an input that it accepts from `callerId`. */
const INPUT_BUILDERS: Record<string, (callerId: string) => Promise<object>> = {
  deleteAccount: async () => ({}),
  openConversation: async () => ({ otherUserId: (await createAccount()).id }),
  async translateMessages(callerId) {
    const { conversationId } = await createConversation(callerId);
    const message = { body: "Is she eating?", sourceLang: "en", translations: {}, isProcessed: true };
    await getMessageRef(conversationId, "first").set(message);
    return { conversationId, messageIds: ["first"], language: "de" };
  },
  runDealCommand: buildOfferCommand,
  async translateDealTexts(callerId) {
    const command = await buildOfferCommand(callerId);
    await runDealCommand(undefined, callerId, command);
    return { dealId: command.dealId, originals: ["Leopard gecko"], language: "de" };
  },
  runInventoryCommand: async (callerId) => ({
    type: "deleteItems",
    itemIds: [(await createItem(callerId)).id],
  }),
  translateItemDescription: async (callerId) => ({
    itemId: (await createItem(callerId, { description: "She eats well." })).id,
    language: "de",
  }),
  streamCommand: async () => ({
    streamId: randomUUID(),
    command: { type: "start", title: "Hatchlings", sourceLang: "en" },
  }),
  async replayCommand(callerId) {
    const streamId = randomUUID();
    await getStreamRef(streamId).set({ hostId: callerId, state: "ended" });
    return { type: "delete", streamId };
  },
};

async function fetchIdToken(email: string) {
  const host = EMULATOR_ENVIRONMENT.FIREBASE_AUTH_EMULATOR_HOST;
  const url = `http://${host}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=any`;
  const response = await fetch(url, buildJsonRequest({ email, password: SEED_PASSWORD }));
  return (await response.json()).idToken;
}

async function callAsNewTrader(name: string) {
  const { id, email } = await createAccount();
  const [data, idToken] = await Promise.all([INPUT_BUILDERS[name](id), fetchIdToken(email)]);
  const request = buildJsonRequest({ data }, { authorization: `Bearer ${idToken}` });
  return postToBuiltFunction(PROJECT_ID, name, request);
}

let stopBackend;

test.beforeAll(async () => {
  test.setTimeout(600_000);
  stopBackend = await startTestBackend();
});

test.afterAll(() => stopBackend?.());

test("every built callable has an input here", () => {
  expect(Object.keys(INPUT_BUILDERS).sort()).toEqual(listBuiltFunctions("callableTrigger"));
});

for (const name of Object.keys(INPUT_BUILDERS)) {
  test(`${name} returns a result outside the functions emulator`, async () => {
    const { body } = await callAsNewTrader(name);

    expect(JSON.parse(body)).toHaveProperty("result");
  });
}

test("starting a stream enqueues the translation of its title", async () => {
  const { taskPaths } = await callAsNewTrader("streamCommand");

  expect(taskPaths).toEqual([
    `/projects/${PROJECT_ID}/locations/us-central1/queues/translateStreamTitle/tasks`,
  ]);
});
