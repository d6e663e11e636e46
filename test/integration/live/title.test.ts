import { randomUUID } from "node:crypto";

import { LANGUAGE_CODES } from "@hatchport/domain";
import { getStreamRef } from "@hatchport/functions/live/references";
import { translateTitle } from "@hatchport/functions/live/translateTitle";
import type { Translator } from "@hatchport/functions/translation";
import { expect, test, vi } from "vitest";

import { sendStreamCommand } from "@/services/live/streamService";

import { createClient } from "../../support/clients";
import { readStream, startStream } from "../../support/streams";

const DETAILS = { title: "Is she eating?", sourceLang: "en" } as const;

async function readTranslations(streamId: string) {
  return (await readStream(streamId)).titleTranslation?.translations;
}

/** Stores a scheduled stream without enqueuing its task, so that a test can use its own translator. */
async function storeStream(hostId = "host") {
  const streamId = randomUUID();
  await getStreamRef(streamId).set({ ...DETAILS, hostId, state: "scheduled" });
  return streamId;
}

const translateToUppercase: Translator["translate"] = async (text) => text.toUpperCase();

test("a new stream gets its title in the other languages", async () => {
  const streamId = await startStream(await createClient(), DETAILS);
  await expect.poll(() => readTranslations(streamId)).toMatchObject({ de: "Frisst sie?" });
});

test("an edited title is translated again", async () => {
  const host = await createClient();
  const streamId = await storeStream(host.userId);
  await translateTitle({ translate: translateToUppercase }, streamId);

  const scheduledAt = Date.now() + 3_600_000;
  await sendStreamCommand(host, streamId, { type: "schedule", ...DETAILS, title: "Thank you!", scheduledAt });

  await expect.poll(() => readTranslations(streamId)).toMatchObject({ de: "Danke!" });
});

test("a scheduled stream keeps its translation when it starts", async () => {
  const host = await createClient();
  const streamId = await storeStream(host.userId);
  await translateTitle({ translate: translateToUppercase }, streamId);

  await sendStreamCommand(host, streamId, { type: "start", ...DETAILS });

  expect(await readTranslations(streamId)).toMatchObject({ de: "IS SHE EATING?" });
});

test("a repeated task translates each language once", async () => {
  const streamId = await storeStream();
  const translate = vi.fn(translateToUppercase);
  await translateTitle({ translate }, streamId);
  await translateTitle({ translate }, streamId);
  expect(translate).toHaveBeenCalledTimes(LANGUAGE_CODES.length - 1);
});

test("a title that changes during the task does not get the old title's translation", async () => {
  const streamId = await storeStream();
  async function translate(text: string) {
    await getStreamRef(streamId).update({ title: "Rack tour" });
    return text;
  }
  await translateTitle({ translate }, streamId);
  expect(await readTranslations(streamId)).toBeUndefined();
});

test("one failed language leaves the others translated", async () => {
  const streamId = await storeStream();
  const translate = vi.fn(translateToUppercase).mockRejectedValueOnce(new Error("The model is missing"));
  await translateTitle({ translate }, streamId);
  expect((await readStream(streamId)).titleTranslation).toMatchObject({
    translationFailed: true,
    translations: { ja: "IS SHE EATING?" },
  });
});
