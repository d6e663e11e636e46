import { rm } from "node:fs/promises";
import path from "node:path";

import { MAX_MESSAGE_LENGTH, toListingRef, type Language } from "@hatchport/domain";
import { beforeAll, expect, test, vi } from "vitest";

import { openConversation } from "@/services/chat/conversationService";

// The shared test backend uses the phrasebook, so this file runs the production entry on ports of its own.
// The support modules read the port offset on import, so they are imported again after it changes.
vi.stubEnv("HATCHPORT_TEST_PORT_OFFSET", String(Number(process.env.HATCHPORT_PORT_OFFSET) + 3000));
vi.resetModules();
const { startTestBackend } = await import("../../support/backend");
const { createChat, enqueueText, readServerMessages } = await import("../../support/chats");
const { createItem } = await import("../../support/items");
const { createClient, stopAllClients } = await import("../../support/clients");
const { damageModel, installGeneratedModels } = await import("../../support/translation/generatedModels");
const { ROOT_DIRECTORY, RUNTIME_DIRECTORY } = await import("@hatchport/dev/stack/settings");

const BACKEND_START_TIMEOUT_MS = 240_000;

beforeAll(async () => {
  const modelsDirectory = path.join(RUNTIME_DIRECTORY, "functions/models");
  await installGeneratedModels(modelsDirectory, ["en-de", "de-en", "en-es", "en-fr"]);
  await damageModel(modelsDirectory, "en-fr");
  const stopBackend = await startTestBackend(path.join(ROOT_DIRECTORY, "functions/index.ts"));
  return async () => {
    await stopAllClients();
    await stopBackend();
    await rm(modelsDirectory, { recursive: true });
  };
}, BACKEND_START_TIMEOUT_MS);

/** Waits until the trigger has processed the message at `index`, and returns it. */
async function waitForProcessedMessage(conversationId: string, index: number) {
  const readMessage = async () => (await readServerMessages(conversationId))[index];
  await expect.poll(readMessage).toMatchObject({ isProcessed: true });
  return readMessage();
}

async function deliverMessage(body: string, senderLanguage: Language, recipientLanguage: Language) {
  const sender = await createClient({ language: senderLanguage });
  const recipient = await createClient({ language: recipientLanguage });
  const conversationId = await openConversation(sender, recipient.userId);
  await enqueueText(sender, conversationId, body);
  return waitForProcessedMessage(conversationId, 0);
}

test("a message is translated with a direct model", async () => {
  const message = await deliverMessage("the Banana male het Clown costs €1.250,50 today 🐍", "en", "de");

  expect(message.translations).toEqual({ de: "die Banana männchen het Clown kostet €1.250,50 heute 🐍" });
});

test("a message is translated through English", async () => {
  const message = await deliverMessage(
    "die schlange wiegt 450 g.\nbitte siehe https://example.com/a?b=1&c=2",
    "de",
    "es",
  );

  expect(message.translations).toEqual({
    es: "la serpiente pesa 450 g.\nporfa mira https://example.com/a?b=1&c=2",
  });
});

test("a message of the maximum length is translated whole", async () => {
  const weights = Array.from({ length: 100 }, (_, index) => 1000 + index);
  const body = `${weights.map((weight) => `the snake weighs ${weight} g and is healthy.`).join(" ")}!`;
  const expected = `${weights.map((weight) => `die schlange wiegt ${weight} g und ist gesund.`).join(" ")}!`;

  const message = await deliverMessage(body, "en", "de");

  expect(message.body).toHaveLength(MAX_MESSAGE_LENGTH);
  expect(message.translations.de).toBe(expected);
});

test("a less-than sign is text", async () => {
  const message = await deliverMessage("please see a < b", "en", "de");

  expect(message.translations.de).toBe("bitte siehe a < b");
});

test("a damaged model delivers the original and marks the translation as failed", async () => {
  const message = await deliverMessage("the snake eats well", "en", "fr");

  expect(message).toMatchObject({ body: "the snake eats well", translationFailed: true });
  expect(message.translations).toEqual({});
});

test("the morph name of a listing in the chat is not translated", async () => {
  const { sender, conversationId } = await createChat();
  const listingRef = toListingRef(await createItem(sender.userId, { morph: "Snake Eye" }));
  await sender.outbox.enqueueMessage(conversationId, { kind: "listing", body: "", listingRef }, "en");
  await waitForProcessedMessage(conversationId, 0);

  await enqueueText(sender, conversationId, "the snake is snake eye");

  const message = await waitForProcessedMessage(conversationId, 1);
  expect(message.translations.de).toBe("die schlange ist snake eye");
});
