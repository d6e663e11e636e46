import type { Language } from "@hatchport/domain";
import { getTranslationAudienceRef } from "@hatchport/functions/live/translationAudience";
import type { Locator, Page } from "@playwright/test";

import { sendChatLine } from "@/services/live/streamChatService";
import { sendStreamCommand } from "@/services/live/streamService";

import { createClient, startClient } from "../support/clients";
import { buildLine, createDeal } from "../support/deals";
import { createItem } from "../support/items";
import { readStream } from "../support/streams";
import { expect } from "./fixtures";
import { openRoom, test } from "./liveFixtures";

function clickButton(scope: Page | Locator, name: string) {
  return scope.getByRole("button", { name, exact: true }).click();
}

/** The server translates into a language only from the host's first heartbeat after its reader has entered. */
async function waitForWatchedLanguage(page: Page, language: Language) {
  const audienceRef = getTranslationAudienceRef(page.url().split("/").at(-1)!);
  await expect.poll(async () => (await audienceRef.get()).get("languages") ?? []).toContain(language);
}

/** Waits until a tile has shown two different pictures and played a sound. */
async function expectPictureAndSound(tile: Locator) {
  const video = tile.locator("video");
  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => element.videoWidth))
    .toBeGreaterThan(0);
  const captureFrame = () =>
    video.evaluate((element: HTMLVideoElement) => {
      const canvas = document.createElement("canvas");
      canvas.getContext("2d")!.drawImage(element, 0, 0, canvas.width, canvas.height);
      return canvas.toDataURL();
    });
  const firstFrame = await captureFrame();
  await expect.poll(async () => (await captureFrame()) !== firstFrame).toBe(true);

  const measurePeakAmplitude = () =>
    video.evaluate(async (element: HTMLVideoElement) => {
      if (element.muted || element.paused) return 0;
      const context = new AudioContext();
      const analyser = new AnalyserNode(context, { fftSize: 32768 });
      context.createMediaStreamSource(element.srcObject as MediaStream).connect(analyser);
      await new Promise((resolve) => setTimeout(resolve, 700));
      const samples = new Float32Array(analyser.fftSize);
      analyser.getFloatTimeDomainData(samples);
      await context.close();
      return Math.max(...samples);
    });
  await expect.poll(measurePeakAmplitude, { intervals: [0] }).toBeGreaterThan(0.01);
}

test("acceptance 10: a request to join a stage of four is refused with Stage is full", async ({
  createTrader,
  hostStream,
}) => {
  const viewer = await createTrader();
  await openRoom(await hostStream(await createClient(), 3), viewer);
  await expect(viewer.page.getByTestId("stage-tile")).toHaveCount(4);

  await clickButton(viewer.page, "Ask to join");

  await expect(viewer.page.getByTestId("toast")).toHaveText("Stage is full");
});

test("acceptance 11: every viewer sees the host's switch from grid to thirds within 2 s", async ({
  createSpeaker,
  createTrader,
  hostStream,
}) => {
  const [host, ...viewers] = [await createSpeaker(), await createTrader(), await createTrader()];
  const hostClient = await startClient(host);
  const streamId = await hostStream(hostClient, 2);
  // The emulator takes seconds to start a process for each concurrent call, such as one during a heartbeat.
  const setGridLayout = () => sendStreamCommand(hostClient, streamId, { type: "setLayout", layout: "grid" });
  await Promise.all(Array.from({ length: 3 }, setGridLayout));
  await openRoom(streamId, host, ...viewers);
  for (const { page } of viewers) await expect(page.getByTestId("stage-grid").locator("video")).toBeVisible();

  await host.page.getByRole("radio", { name: "Thirds" }).click();

  await Promise.all(
    viewers.map(({ page }) => expect(page.getByTestId("stage-thirds")).toBeVisible({ timeout: 2000 })),
  );
  const tiles = await viewers[0].page.getByTestId("stage-tile").all();
  const [hostTile, guestTile] = await Promise.all(tiles.map((tile) => tile.boundingBox()));
  expect(hostTile!.height / guestTile!.height).toBeCloseTo(2, 1);
  expect(hostTile!.width / guestTile!.width).toBeCloseTo(2, 1);
});

test("a viewer sees, hears and reads a host and a guest, from going live until the end", async ({
  createSpeaker,
  createTrader,
}) => {
  const host = await createSpeaker();
  const guest = await createSpeaker({ displayName: "Gus Guest" });
  const viewer = await createTrader({ language: "de" });
  const tiles = viewer.page.getByTestId("stage-tile");

  await test.step("the host goes live and is found in the Live tab", async () => {
    await host.page.getByRole("tab", { name: "Live" }).click();
    await clickButton(host.page, "Go live");
    await host.page.getByRole("textbox", { name: "Title" }).fill("Welcome to the stream!");
    await clickButton(host.page, "Start stream");
    for (const { page } of [guest, viewer]) {
      await page.getByRole("tab", { name: "Live" }).click();
      await page.getByTestId("live-stream").filter({ hasText: host.displayName }).click();
    }
    await expectPictureAndSound(tiles.first());
  });

  await test.step("the title is in the viewer's language", async () => {
    await expect(viewer.page.getByTestId("stream-info")).toContainText("Willkommen");
  });

  await test.step("an approved guest is seen and heard", async () => {
    await clickButton(guest.page, "Ask to join");
    await clickButton(host.page, "Approve");
    await expectPictureAndSound(tiles.filter({ hasText: "Gus Guest" }));
    await expect(viewer.page.getByTestId("viewer-count").last()).toHaveText("1");
  });

  await test.step("the guest's caption arrives in the viewer's language", async () => {
    await waitForWatchedLanguage(viewer.page, "de");
    await guest.page.getByTestId("typed-caption").fill("Is she eating?");
    await guest.page.getByTestId("typed-caption").press("Enter");
    await expect(viewer.page.getByTestId("caption")).toHaveText("Frisst sie?");
  });

  await test.step("muting is shown and stops the captions", async () => {
    await guest.page.getByRole("switch", { name: "Mic" }).click();
    await expect(tiles.last().getByRole("img", { name: "Stumm" })).toBeVisible();
    await expect(guest.page.getByTestId("typed-caption")).toBeHidden();
  });

  await test.step("a removed guest is no longer played", async () => {
    await clickButton(host.page, "Guests");
    await clickButton(host.page, "Remove");
    await clickButton(host.page, "Close");
    await expect(viewer.page.locator("video")).toHaveCount(1);
  });

  await test.step("the host ends the stream", async () => {
    await clickButton(host.page, "End");
    await clickButton(host.page, "End stream");
    await expect(viewer.page.getByText("Stream beendet")).toBeVisible();
  });
});

test("a viewer buys the pinned animal without leaving the stream", async ({
  createSpeaker,
  createTrader,
  hostStream,
}) => {
  const [host, buyer, otherBidder] = [await createSpeaker(), await createTrader(), await createTrader()];
  const item = await createItem(host.id);
  const streamId = await hostStream(await startClient(host));
  await openRoom(streamId, host, buyer, otherBidder);
  await createDeal(host.id, otherBidder.id, { lines: [buildLine({ itemId: item.id, quantity: 1 })] });

  await clickButton(host.page, "Pin");
  await host.page.getByRole("dialog").getByText("Pastel Clown").click();
  await buyer.page.getByRole("button", { name: "Make offer" }).click();
  await clickButton(buyer.page, "Send offer");
  await host.page.getByRole("button", { name: "Offers" }).click();
  await clickButton(host.page.getByTestId("tray-offer").filter({ hasText: buyer.displayName }), "Accept");
  await clickButton(host.page.getByTestId("dialog"), "Accept");

  // The toast comes first, because it disappears by itself.
  await expect(otherBidder.page.getByTestId("toast")).toContainText("no longer");
  await expect(buyer.page.getByTestId("pinned-item")).toContainText("Reserved");
  await expect(buyer.page).toHaveURL(`/stream/${streamId}`);
});

test("the host removes a chat line and silences its author", async ({ createSpeaker, hostStream }) => {
  const host = await createSpeaker();
  const author = await createClient({ language: "de" });
  const streamId = await hostStream(await startClient(host));
  await openRoom(streamId, host);
  await waitForWatchedLanguage(host.page, "en");
  await sendChatLine(author, streamId, author.account, "Frisst sie?");
  const line = host.page.getByTestId("chat-line").filter({ hasText: "Is she eating?" });

  await line.click();
  await host.page.getByRole("button", { name: "Silence this viewer" }).click();
  await line.click();
  await clickButton(host.page, "Remove this message");

  await expect(line).toHaveCount(0);
  expect((await readStream(streamId)).silencedUserIds).toEqual([author.userId]);
});

test("a denied camera gets the reason and a way to the settings", async ({ createTrader }) => {
  const { page } = await createTrader({}, { permissions: ["microphone"] });

  await page.goto("/go-live");

  await expect(page.getByText("Hatchport can't use your camera")).toBeVisible();
  await expect(page.getByRole("button", { name: "Open settings" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Start stream" })).toBeDisabled();
});

test("the microphone switch is off without the permission, and asks for it again", async ({
  createTrader,
  hostStream,
}) => {
  const host = await createTrader({}, { permissions: [] });
  await openRoom(await hostStream(await startClient(host)), host);
  const microphone = host.page.getByRole("switch", { name: "Mic" });
  await expect(microphone).not.toBeChecked();

  await host.page.context().grantPermissions(["camera", "microphone"]);
  await microphone.click();

  await expect(host.page.getByTestId("stage-tile").locator("video")).toBeVisible();
  await expect(microphone).toBeChecked();
});
