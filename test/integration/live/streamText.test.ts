import { randomUUID } from "node:crypto";

import { FAILURE_TRIGGER } from "@hatchport/dev/translation/phrasebook";
import type { Caption, ChatLine } from "@hatchport/domain";
import { encodeDocument } from "@hatchport/functions/common/firestore";
import { enforceRateLimit } from "@hatchport/functions/common/rateLimit";
import { getStreamRef } from "@hatchport/functions/live/references";
import { processCaption } from "@hatchport/functions/live/translateStreamText";
import { STREAM_TRANSLATION_LIMIT } from "@hatchport/functions/live/translationAudience";
import type { Translator } from "@hatchport/functions/translation";
import { beforeAll, beforeEach, describe, expect, onTestFinished, test, vi } from "vitest";

import { listenToNewCaptions, sendCaption } from "@/services/live/captionService";
import { sendChatLine } from "@/services/live/streamChatService";
import { sendStreamCommand } from "@/services/live/streamService";

import { createAccount } from "../../support/accounts";
import { createClient, type Client } from "../../support/clients";
import { createItem } from "../../support/items";
import { enterRoom, readStream, readStreamCollection, startStream } from "../../support/streams";

let host: Client;
let viewer: Client;
let streamId: string;

beforeAll(async () => {
  viewer = await createClient({ language: "de" });
});

beforeEach(async () => {
  host = await createClient();
  streamId = await startStream(host);
  await enterRoom(viewer, streamId);
  await sendHeartbeat();
  return host.stop;
});

const sendHeartbeat = () => sendStreamCommand(host, streamId, { type: "heartbeat" });
const readCaptions = () => readStreamCollection<Caption>(streamId, "captions");
const readChatLines = () => readStreamCollection<ChatLine>(streamId, "chat");

/** Stores a caption that the emulator's trigger skips, so that a test can process it with its own translator. */
async function storeCaption(text: string) {
  const captionId = randomUUID();
  const caption = { speakerId: host.userId, text, lang: "en", translations: {}, durationMs: 0, offsetMs: -1 };
  await getStreamRef(streamId)
    .collection("captions")
    .doc(captionId)
    .set(encodeDocument({ ...caption, at: Date.now() }));
  return captionId;
}

/** Returns a list that grows with each caption that reaches the viewer from now on. */
async function watchCaptions() {
  const received: Caption[] = [];
  await new Promise<void>((resolve) => {
    const unsubscribe = listenToNewCaptions(viewer, streamId, (captions) => {
      received.push(...captions);
      resolve();
    });
    onTestFinished(unsubscribe);
  });
  return received;
}

function createUppercaseTranslator() {
  return { translate: vi.fn<Translator["translate"]>(async (text) => text.toUpperCase()) };
}

describe("a caption", () => {
  test("gets its translation, and its offset from the server's clock", async () => {
    await sendCaption(host, streamId, "en", { text: "Is she eating?", durationMs: 1 });
    await expect.poll(readCaptions).toMatchObject([{ translations: { de: "Frisst sie?" } }]);
    const [[caption], stream] = await Promise.all([readCaptions(), readStream(streamId)]);
    expect(caption.offsetMs).toBe(caption.at - stream.startedAt! - 1);
  });

  test("is shown in the original when translation fails", async () => {
    await sendCaption(host, streamId, "en", { text: `Hello ${FAILURE_TRIGGER}`, durationMs: 0 });
    await expect
      .poll(readCaptions)
      .toMatchObject([{ offsetMs: expect.any(Number), translationFailed: true }]);
  });

  test("is translated once for each watched language, even when the trigger runs twice", async () => {
    await enterRoom({ account: await createAccount({ language: "de" }) }, streamId);
    await enterRoom({ account: await createAccount({ language: "ja" }) }, streamId);
    await enterRoom({ account: await createAccount({ language: "pl" }) }, streamId, Date.now() - 46_000);
    await sendHeartbeat();
    const translator = createUppercaseTranslator();
    const captionId = await storeCaption("She eats every week");

    await processCaption(translator, streamId, captionId);
    await processCaption(translator, streamId, captionId);

    expect(translator.translate.mock.calls.map(([, , targetLanguage]) => targetLanguage)).toEqual([
      "de",
      "ja",
    ]);
  });

  test("keeps the morph of the pinned animal untranslated", async () => {
    const item = await createItem(host.userId, { morph: "Velvet Thunder" });
    await sendStreamCommand(host, streamId, { type: "pinItem", itemId: item.id });
    await processCaption(
      createUppercaseTranslator(),
      streamId,
      await storeCaption("This Velvet Thunder eats every week"),
    );
    expect((await readCaptions())[0].translations.de).toBe("THIS Velvet Thunder EATS EVERY WEEK");
  });

  test("is shown in the original while a slow translation runs", async () => {
    const received = await watchCaptions();
    let finishTranslation: (text: string) => void;
    const translation = new Promise<string>((resolve) => (finishTranslation = resolve));
    const processing = processCaption(
      { translate: () => translation },
      streamId,
      await storeCaption("Is she eating?"),
    );

    await expect.poll(() => received).toHaveLength(1);
    finishTranslation!("Frisst sie?");
    await processing;

    await expect
      .poll(() => received.map(({ translations }) => translations))
      .toEqual([{}, { de: "Frisst sie?" }]);
  });

  test("is not shown to a viewer who joins after it", async () => {
    await processCaption(createUppercaseTranslator(), streamId, await storeCaption("Before joining"));
    expect(await watchCaptions()).toEqual([]);
  });

  test("is not translated once its speaker has exceeded the rate limit", async () => {
    await enforceRateLimit(host.userId, STREAM_TRANSLATION_LIMIT, STREAM_TRANSLATION_LIMIT.maxPerHour);
    for (const text of ["She eats every week", "She sheds every month"]) {
      await processCaption(createUppercaseTranslator(), streamId, await storeCaption(text));
    }
    expect(await readCaptions()).toMatchObject([{ translationFailed: false }, { translationFailed: true }]);
  });
});

describe("a chat line", () => {
  test("is translated for the room", async () => {
    await sendChatLine(host, streamId, host.account, "Is she eating?");
    await expect.poll(readChatLines).toMatchObject([{ translations: { de: "Frisst sie?" } }]);
  });

  test("can be removed by the host", async () => {
    await sendChatLine(viewer, streamId, viewer.account, "Werbung");
    const [line] = await readChatLines();
    await sendStreamCommand(host, streamId, { type: "removeChatLine", lineId: line.id });
    expect(await readChatLines()).toEqual([]);
  });

  test("is refused while its author is silenced", async () => {
    const { userId } = viewer;
    await sendStreamCommand(host, streamId, { type: "setSilenced", userId, isSilenced: true });
    await expect(sendChatLine(viewer, streamId, viewer.account, "Werbung")).rejects.toMatchObject({
      code: "silenced",
    });

    await sendStreamCommand(host, streamId, { type: "setSilenced", userId, isSilenced: false });
    await sendChatLine(viewer, streamId, viewer.account, "Entschuldigung");
    expect(await readChatLines()).toMatchObject([{ text: "Entschuldigung" }]);
  });
});
