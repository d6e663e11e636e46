import "../support/environment";

import { createDevServerPorts } from "@hatchport/dev/functions/ports";
import { toListingRef, type Caption } from "@hatchport/domain";
import { startReplay } from "@hatchport/functions/replays";
import type { Page } from "@playwright/test";

import { createAccount } from "../support/accounts";
import { startClient } from "../support/clients";
import { createItem } from "../support/items";
import { BLUE, GREEN, RED } from "../support/replays/clips";
import { decodeReplay } from "../support/replays/decodedReplay";
import { addCaption, createEndedStream, getReplayFile } from "../support/replays/endedStreams";
import { installPatternCamera } from "../support/replays/patternCamera";
import { readStream, readStreamCollection, seatGuest } from "../support/streams";
import { expect } from "./fixtures";
import { test } from "./liveFixtures";

const COMPOSITION_TIMEOUT_MS = 150_000;
const SLIDER_THUMB_WIDTH = 20;
/** Chromium shifts a saturated green when it encodes a canvas. */
const LANDSCAPE_RED = { ...GREEN, color: RED.color };

function getButton(page: Page, name: string) {
  return page.getByRole("button", { name, exact: true });
}

function getVideoTimeMs(page: Page) {
  return page.locator("video").evaluate((video: HTMLVideoElement) => Math.round(video.currentTime * 1000));
}

/** Waits until every tile of a live room has played `seconds` more of its media. */
async function waitForLiveMedia(page: Page, seconds: number) {
  const getPlayedSeconds = () =>
    page
      .locator("video")
      .evaluateAll((videos: HTMLVideoElement[]) => Math.min(...videos.map((video) => video.currentTime)));
  const targetSeconds = (await getPlayedSeconds()) + seconds;
  await expect.poll(getPlayedSeconds).toBeGreaterThan(targetSeconds);
}

test("acceptance 12: a replay has all stage members in frame and captions in the viewer's language", async ({
  createTrader,
  hostStream,
}, testInfo) => {
  const [host, guest, viewer] = await Promise.all([
    createTrader(),
    createTrader(),
    createTrader({ language: "de" }),
  ]);
  const [hostClient, guestClient] = await Promise.all([startClient(host), startClient(guest)]);
  const streamId = await hostStream(hostClient);

  await test.step("a host and a guest are recorded", async () => {
    await seatGuest(hostClient, guestClient, streamId);
    await installPatternCamera(host.page, BLUE);
    await installPatternCamera(guest.page, LANDSCAPE_RED);
    await Promise.all([host, guest].map(({ page }) => page.goto(`/stream/${streamId}`)));
    for (const { page } of [host, guest]) {
      await expect(page.locator("video")).toHaveCount(2);
      await waitForLiveMedia(page, 1.5);
    }
    await guest.page.getByTestId("typed-caption").fill("Is she eating?");
    await guest.page.getByTestId("typed-caption").press("Enter");
    await expect(host.page.getByTestId("caption")).toBeVisible();
    await waitForLiveMedia(host.page, 2);
    await getButton(host.page, "End").click();
    await getButton(host.page, "End stream").click();
  });

  await test.step("the viewer opens the replay from the Live tab", async () => {
    await viewer.page.getByRole("tab", { name: "Live" }).click();
    await viewer.page.getByTestId("replay-card").filter({ hasText: host.displayName }).click();
    // A short replay can end before a click on Pause arrives, so the element is paused directly.
    await viewer.page
      .getByRole("button", { name: /^(Pause|Play again)$/ })
      .waitFor({ timeout: COMPOSITION_TIMEOUT_MS });
    await viewer.page.locator("video").evaluate((video: HTMLVideoElement) => video.pause());
  });

  const [caption] = await readStreamCollection<Caption>(streamId, "captions");
  const captionTimeMs = caption.offsetMs + 700;
  const stream = await readStream(streamId);

  await test.step("the player shows both people with the caption in German", async () => {
    const slider = viewer.page.getByRole("slider");
    const trackWidth = (await slider.boundingBox())!.width - SLIDER_THUMB_WIDTH;
    const fraction = captionTimeMs / (stream.endedAt! - stream.startedAt!);
    await slider.click({ position: { x: SLIDER_THUMB_WIDTH / 2 + fraction * trackWidth, y: 10 } });
    await expect(viewer.page.getByTestId("caption")).toHaveText("Frisst sie?");
    await expect(async () => {
      await viewer.page.locator("video").screenshot({ path: testInfo.outputPath("player.png") });
      const picture = await decodeReplay(testInfo.outputPath("player.png"));
      expect([BLUE, LANDSCAPE_RED].map((person) => picture.isVisible(0, person))).toEqual([true, true]);
    }).toPass({ timeout: 30_000 });
  });

  await test.step("the file has each person's four corners and tone", async () => {
    const replay = await decodeReplay(getReplayFile(stream));
    const sampleTimes = Array.from({ length: 20 }, (_, index) => captionTimeMs + index * 50);
    for (const person of [BLUE, LANDSCAPE_RED]) {
      expect(replay.countCorners(captionTimeMs, person)).toBe(4);
      expect(sampleTimes.some((timeMs) => replay.isAudible(timeMs, person))).toBe(true);
    }
  });
});

test("a viewer seeks by chapter, reads the original caption and makes an offer", async ({ createTrader }) => {
  const host = await createAccount();
  const items = [await createItem(host.id), await createItem(host.id, { morph: "Banana Pied" })];
  const pins = items.map((item, index) => ({
    offsetMs: index * 4000,
    pinnedItem: { ...toListingRef(item), itemId: item.id },
  }));
  const streamId = await createEndedStream(host, { durationMs: 5000, pins });
  await addCaption(streamId, { text: "Frisst sie?", lang: "de", offsetMs: 4000 });
  await startReplay(createDevServerPorts(), streamId);
  const { page } = await createTrader();
  await page.goto(`/replay/${streamId}`);
  await getButton(page, "Play again").waitFor({ timeout: COMPOSITION_TIMEOUT_MS });

  await test.step("skipping back stops at the start", async () => {
    await getButton(page, "Back 10 seconds").click();
    await expect.poll(() => getVideoTimeMs(page)).toBe(0);
    await expect(page.getByTestId("caption")).toBeHidden();
  });

  await test.step("a chapter seeks to its animal", async () => {
    await getButton(page, "Animals shown").click();
    await page.getByRole("dialog").getByText("Banana Pied").click();
    await expect.poll(() => getVideoTimeMs(page)).toBe(4000);
    await expect(page.getByTestId("pinned-item")).toContainText("Banana Pied");
  });

  await test.step("the caption switches to the original", async () => {
    await expect(page.getByTestId("caption")).toHaveText("Is she eating?");
    await getButton(page, "Captions").click();
    await page.getByText("As spoken").click();
    await expect(page.getByTestId("caption")).toHaveText("Frisst sie?");
  });

  await test.step("an offer opens a deal with the host", async () => {
    await page.getByRole("button", { name: "Make offer" }).click();
    await getButton(page, "Send offer").click();
    await expect(page.getByTestId("toast")).toBeVisible();
    await page.goto("/deals");
    await expect(page.getByText(host.displayName).last()).toBeVisible();
  });
});

test("the host retries a failed replay and then deletes it", async ({ createTrader }) => {
  const host = await createTrader();
  const { page } = host;
  await createEndedStream(host, {
    replay: { state: "failed", failure: "compositionFailed", updatedAt: Date.now() },
    durationMs: 1000,
  });
  const card = page.getByTestId("replay-card").filter({ hasText: host.displayName });

  await test.step("the retry ends with a poster and a duration", async () => {
    await page.getByRole("tab", { name: "Live" }).click();
    await expect(card).toContainText("Failed");
    await card.getByRole("button", { name: "Retry" }).click();
    await expect(card).toContainText("0:01", { timeout: COMPOSITION_TIMEOUT_MS });
    await expect(card.locator("img")).toHaveJSProperty("naturalWidth", 360);
  });

  await test.step("a file that does not load can be loaded again", async () => {
    await page.route(/replay\.mp4/, (route) => route.abort());
    await card.click();
    await expect(page.getByText("Couldn't play this replay")).toBeVisible();
    await page.unrouteAll();
    await getButton(page, "Retry").click();
    await expect(getButton(page, "Play again")).toBeVisible();
  });

  await test.step("the deletion returns to a list without the replay", async () => {
    await getButton(page, "Delete replay").click();
    await getButton(page, "Delete").click();
    await expect(page).toHaveURL("/live");
    await expect(card).toHaveCount(0);
  });
});
