// The functions emulator skips token verification and so initializes the Admin SDK in another order than
// the platform does. These tests run the built callables without it.
import "../support/environment";

import { fork } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { createRequire } from "node:module";
import type { AddressInfo } from "node:net";
import path from "node:path";

import { PROJECT_ID } from "@hatchport/dev/addresses";
import { SEED_PASSWORD } from "@hatchport/dev/seed/traders";
import { EMULATOR_ENVIRONMENT, LOOPBACK_HOST, ROOT_DIRECTORY } from "@hatchport/dev/stack/settings";
import { openConversation } from "@hatchport/functions/chat/openConversation";
import { getMessageRef } from "@hatchport/functions/chat/references";
import { runDealCommand } from "@hatchport/functions/deals/runDealCommand";
import { getStreamRef } from "@hatchport/functions/live/references";
import { expect, test } from "@playwright/test";

import { createAccount } from "../support/accounts";
import { startTestBackend } from "../support/backend";
import { createItem } from "../support/items";

const BUNDLE_DIRECTORY = path.join(ROOT_DIRECTORY, "functions/dist");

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

const taskPaths: string[] = [];
/** Accepts each task. Any other request, such as one for credentials, is not found. */
const taskServer = createServer((request, response) => {
  const isTask = request.url!.endsWith("/tasks");
  if (isTask) taskPaths.push(request.url!);
  response.writeHead(isTask ? 200 : 404).end();
});
let stopBackend;

async function fetchIdToken(email: string) {
  const host = EMULATOR_ENVIRONMENT.FIREBASE_AUTH_EMULATOR_HOST;
  const url = `http://${host}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=any`;
  return (await postJson(url, { email, password: SEED_PASSWORD })).idToken;
}

async function postJson(url: string, body: object, headers = {}) {
  const response = await fetch(url, {
    method: "POST",
    headers: { ...headers, "content-type": "application/json" },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Calls `name` as a new trader, in a process that has served no other request. */
async function callBuiltFunction(name: string) {
  const { id, email } = await createAccount();
  const [data, idToken] = await Promise.all([INPUT_BUILDERS[name](id), fetchIdToken(email)]);
  const taskHost = `${LOOPBACK_HOST}:${(taskServer.address() as AddressInfo).port}`;
  const child = fork(path.join(__dirname, "functionServer.js"), [BUNDLE_DIRECTORY, name], {
    execArgv: [],
    stdio: ["ignore", "ignore", "inherit", "ipc"],
    env: {
      ...EMULATOR_ENVIRONMENT,
      NODE_ENV: "production",
      FIREBASE_CONFIG: JSON.stringify({ projectId: PROJECT_ID }),
      CLOUD_TASKS_EMULATOR_HOST: taskHost,
      GCE_METADATA_HOST: taskHost,
    },
  });
  try {
    const [port] = await once(child, "message");
    return await postJson(
      `http://${LOOPBACK_HOST}:${port}`,
      { data },
      { authorization: `Bearer ${idToken}` },
    );
  } finally {
    child.kill();
  }
}

test.beforeAll(async () => {
  test.setTimeout(600_000);
  await once(taskServer.listen(0, LOOPBACK_HOST), "listening");
  stopBackend = await startTestBackend();
});

test.afterAll(async () => {
  taskServer.close();
  await stopBackend?.();
});

test("every built callable has an input here", () => {
  const callableNames = Object.entries<any>(createRequire(__filename)(BUNDLE_DIRECTORY))
    .filter(([, definition]) => definition.__endpoint.callableTrigger)
    .map(([name]) => name);

  expect(Object.keys(INPUT_BUILDERS).sort()).toEqual(callableNames.sort());
});

for (const name of Object.keys(INPUT_BUILDERS)) {
  test(`${name} returns a result outside the functions emulator`, async () => {
    expect(await callBuiltFunction(name)).toHaveProperty("result");
  });
}

test("starting a stream enqueues the translation of its title", async () => {
  taskPaths.length = 0;

  await callBuiltFunction("streamCommand");

  expect(taskPaths).toEqual([
    `/projects/${PROJECT_ID}/locations/us-central1/queues/translateStreamTitle/tasks`,
  ]);
});
