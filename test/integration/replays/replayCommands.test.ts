import { REPLAY_STALL_TIMEOUT_MS, type Caption, type ReplayInfo } from "@hatchport/domain";
import { enforceRateLimit } from "@hatchport/functions/common/rateLimit";
import { getStreamRef } from "@hatchport/functions/live/references";
import { CAPTION_TRANSLATION_LIMIT } from "@hatchport/functions/replays/translateCaptions";
import { describe, expect, test } from "vitest";

import { sendReplayCommand } from "@/services/replays/replayService";

import { createAccount } from "../../support/accounts";
import { createClient } from "../../support/clients";
import { addCaption, createEndedStream, listStoredNames } from "../../support/replays/endedStreams";
import { readStream, readStreamCollection } from "../../support/streams";

const STALLED_AT = Date.now() - REPLAY_STALL_TIMEOUT_MS - 1;

test.each<[string, ReplayInfo]>([
  ["failed", { state: "failed", failure: "compositionFailed", updatedAt: Date.now() }],
  ["stalled", { state: "preparing", segmentCount: 1, composedSegmentIndexes: [], updatedAt: STALLED_AT }],
])("the host's retry composes a %s replay", async (_name, replay) => {
  const host = await createClient();
  const streamId = await createEndedStream(host.account, { replay });
  await sendReplayCommand(host, { type: "retry", streamId });
  await expect.poll(() => readStream(streamId)).toMatchObject({ replay: { state: "ready" } });
});

test("the host's deletion removes the stream, its captions and its files", async () => {
  const host = await createClient();
  const streamId = await createEndedStream(host.account);
  await addCaption(streamId);

  await sendReplayCommand(host, { type: "delete", streamId });

  expect((await getStreamRef(streamId).get()).exists).toBe(false);
  expect(await getStreamRef(streamId).listCollections()).toEqual([]);
  expect(await listStoredNames(streamId)).toEqual([]);
});

test.each(["retry", "delete"] as const)("a viewer cannot %s a replay", async (type) => {
  const streamId = await createEndedStream(await createAccount(), { isRecorded: false });
  await expect(sendReplayCommand(await createClient(), { type, streamId })).rejects.toMatchObject({
    code: "forbidden",
  });
});

describe("caption translation", () => {
  async function createUntranslatedCaption() {
    const viewer = await createClient({ language: "de" });
    const streamId = await createEndedStream(await createAccount(), { isRecorded: false });
    const captionIds = [await addCaption(streamId)];
    return {
      streamId,
      requestTranslation: () =>
        sendReplayCommand(viewer, { type: "translateCaptions", streamId, captionIds, language: "de" }),
      spendLimit: (cost: number) => enforceRateLimit(viewer.userId, CAPTION_TRANSLATION_LIMIT, cost),
    };
  }

  test("stores a language that nobody watched live", async () => {
    const { streamId, requestTranslation } = await createUntranslatedCaption();
    await requestTranslation();
    expect(await readStreamCollection<Caption>(streamId, "captions")).toMatchObject([
      { text: "Is she eating?", translations: { de: "Frisst sie?" } },
    ]);
  });

  test("is refused past the hourly limit", async () => {
    const { requestTranslation, spendLimit } = await createUntranslatedCaption();
    await spendLimit(CAPTION_TRANSLATION_LIMIT.maxPerHour);
    await expect(requestTranslation()).rejects.toMatchObject({ code: "rateLimited" });
  });

  test("does not count a stored translation towards the limit", async () => {
    const { requestTranslation, spendLimit } = await createUntranslatedCaption();
    await spendLimit(CAPTION_TRANSLATION_LIMIT.maxPerHour - 1);
    await requestTranslation();
    await expect(requestTranslation()).resolves.toBeUndefined();
  });
});
