import "../support/environment";

import { createDevServerMediaStore } from "@hatchport/dev/media/serverMediaStore";
import { detectMediaType } from "@hatchport/domain";
import { getConversationRef } from "@hatchport/functions/chat/references";
import type { Page } from "@playwright/test";

import { createAccount } from "../support/accounts";
import { reconnectBackend } from "../support/pages";
import { addGpsExif, GPS_LATITUDE, HEIC_WITH_GPS, PROGRAM } from "../support/sampleFiles";
import { expect, openChat, test } from "./fixtures";

type Point = { x: number; y: number };

async function drawJpeg(page: Page, width = 400, height = 300): Promise<Buffer> {
  const dataUrl = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement("canvas"), size);
      canvas.getContext("2d")?.fillRect(0, 0, size.width, size.height);
      return canvas.toDataURL("image/jpeg");
    },
    { width, height },
  );
  return Buffer.from(dataUrl.split(",")[1], "base64");
}

async function sendPhoto(
  page: Page,
  buffer: Buffer,
  { name = "photo.jpg", mimeType = "image/jpeg" } = {},
): Promise<void> {
  await page.getByRole("button", { name: "Attach" }).click();
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Photo", exact: true }).click();
  await (await fileChooser).setFiles({ name, mimeType, buffer });
}

async function readSentPhoto(conversationId: string): Promise<Buffer> {
  const messages = getConversationRef(conversationId).collection("messages");
  await expect.poll(async () => (await messages.get()).size).toBe(1);
  const [message] = (await messages.get()).docs;
  const file = await createDevServerMediaStore().read(message.get("attachmentUrl"));
  return Buffer.from(file!.bytes);
}

/** Moves one or more fingers. `getPoints` returns their positions for a progress from 0 to 1. */
async function performTouchGesture(page: Page, getPoints: (progress: number) => Point[]): Promise<void> {
  const stepCount = 10;
  const devtools = await page.context().newCDPSession(page);
  await devtools.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: getPoints(0) });
  for (let step = 1; step <= stepCount; step++) {
    await devtools.send("Input.dispatchTouchEvent", {
      type: "touchMove",
      touchPoints: getPoints(step / stepCount),
    });
  }
  await devtools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

test("a camera JPEG arrives upright, downsized and without its location", async ({ createTrader }) => {
  const [sender, reader] = [await createTrader(), await createTrader()];
  const conversationId = await openChat(sender, reader);

  await sendPhoto(sender.page, addGpsExif(await drawJpeg(sender.page, 2400, 1800)));

  const image = reader.page.getByRole("button", { name: "View photo" }).locator("img");
  await expect(image).toHaveJSProperty("naturalWidth", 1369);
  await expect(image).toHaveJSProperty("naturalHeight", 1825);
  expect((await readSentPhoto(conversationId)).includes(GPS_LATITUDE)).toBe(false);
});

test("a HEIC without a type is stored as HEIC without its location", async ({ createTrader }) => {
  const sender = await createTrader();
  const conversationId = await openChat(sender, await createAccount());

  await sendPhoto(sender.page, HEIC_WITH_GPS, { name: "photo", mimeType: "" });

  const stored = await readSentPhoto(conversationId);
  expect(detectMediaType(stored)).toBe("image/heic");
  expect(stored.includes(GPS_LATITUDE)).toBe(false);
});

test("a program named photo.jpg is refused with a reason", async ({ createTrader }) => {
  const sender = await createTrader();
  await openChat(sender, await createAccount());

  await sendPhoto(sender.page, PROGRAM);

  await expect(sender.page.getByText("This isn't a JPEG, PNG or HEIC photo.")).toBeVisible();
});

test("a failed upload stays pending across a restart and is then sent", async ({ createTrader }) => {
  const sender = await createTrader();
  const { page } = sender;
  await openChat(sender, await createAccount());
  await page.context().route("**/media/chats*", (route) => route.abort());
  await sendPhoto(page, await drawJpeg(page));
  await expect(page.getByTestId("pending-photo")).toContainText("Not uploaded yet");

  await page.reload();
  await expect(page.getByTestId("pending-photo").getByRole("button", { name: "Retry" })).toBeVisible();
  await reconnectBackend(page);

  await expect(page.getByRole("img", { name: "Sent", exact: true })).toHaveCount(1);
  await expect(page.getByTestId("pending-photo")).toHaveCount(0);
});

test("the viewer responds to double tap, pan and pinch", async ({ createTrader }) => {
  const sender = await createTrader({}, { hasTouch: true });
  const { page } = sender;
  await openChat(sender, await createAccount());
  await sendPhoto(page, await drawJpeg(page));
  await page.getByRole("img", { name: "Sent", exact: true }).waitFor();
  await page.getByRole("button", { name: "View photo" }).click();
  const photo = page.getByTestId("zoomable-photo");
  await expect(photo.locator("img")).toHaveJSProperty("naturalWidth", 400);

  await photo.dblclick();
  await expect(photo).toHaveCSS("transform", "matrix(2.5, 0, 0, 2.5, 0, 0)");

  await performTouchGesture(page, (progress) => [{ x: 300 - 150 * progress, y: 370 }]);
  await expect(photo).toHaveCSS("transform", /^matrix\(2.5, 0, 0, 2.5, -1\d\d/);

  await performTouchGesture(page, (progress) => [
    { x: 20 + 140 * progress, y: 370 },
    { x: 340 - 140 * progress, y: 370 },
  ]);
  await expect(photo).toHaveCSS("transform", "matrix(1, 0, 0, 1, 0, 0)");
});

test("signing out removes the device's copies of stored files", async ({ createTrader }) => {
  const sender = await createTrader();
  const { page } = sender;
  const listCaches = () => page.evaluate(() => caches.keys());
  await openChat(sender, await createAccount());
  await sendPhoto(page, await drawJpeg(page));
  await expect.poll(listCaches).toEqual(["hatchport-media"]);

  await page.goto("/settings");
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByTestId("dialog").getByRole("button", { name: "Sign out" }).click();

  await expect.poll(listCaches).toEqual([]);
});
