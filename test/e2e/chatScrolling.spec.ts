import { openConversation } from "@hatchport/functions/chat/openConversation";
import type { Locator } from "@playwright/test";

import { MAX_WINDOW_SIZE } from "@/services/chat/messageWindow";

import { createAccount } from "../support/accounts";
import { buildLine, createDeal } from "../support/deals";
import { writeMessageHistory } from "../support/messageHistory";
import { sendText } from "../support/pages";
import { expect, test, type Trader } from "./fixtures";

const LONG_CHAT_LENGTH = MAX_WINDOW_SIZE + 10;

async function createHistory(reader: Trader, messageCount: number) {
  const sender = await createAccount();
  const conversationId = await openConversation(reader.id, sender.id);
  await writeMessageHistory(conversationId, sender.id, messageCount);
  return { sender, chatPath: `/chat/${conversationId}` };
}

function isInViewport(target: Locator) {
  return target.evaluateAll((elements) =>
    elements.some((element) => {
      const { top, bottom } = element.getBoundingClientRect();
      return top >= 0 && bottom <= innerHeight;
    }),
  );
}

async function scrollUntilVisible(target: Locator, deltaY: number) {
  await target.page().mouse.move(180, 300);
  await expect(async () => {
    await target.page().mouse.wheel(0, deltaY);
    expect(await isInViewport(target)).toBe(true);
  }).toPass({ intervals: [200], timeout: 150_000 });
}

test("after scrolling up to the first message, a button returns to the last", async ({ createTrader }) => {
  const reader = await createTrader();
  const { page } = reader;
  await page.goto((await createHistory(reader, 100)).chatPath);
  await expect(page.getByText("Message 100")).toBeInViewport();
  await scrollUntilVisible(page.getByText("Message 1", { exact: true }), -1500);
  const button = page.getByRole("button", { name: "Go to the latest messages" });

  await button.click();

  await expect(page.getByText("Message 100")).toBeInViewport();
  await expect(button).toBeHidden();
});

test("a chat stays at its end when the screen shrinks, as it does for the keyboard", async ({
  createTrader,
}) => {
  const reader = await createTrader();
  const { page } = reader;
  await page.goto((await createHistory(reader, 20)).chatPath);
  await expect(page.getByText("Message 20")).toBeInViewport();

  await page.setViewportSize({ width: 360, height: 420 });

  await expect(page.getByText("Message 20")).toBeInViewport({ ratio: 1 });
});

test("a chat stays at its end while offer cards load and grow", async ({ createTrader }) => {
  const seller = await createTrader();
  const { sender, chatPath } = await createHistory(seller, 20);
  const lines = ["Pastel", "Clown", "Mojave"].map((description) => buildLine({ description }));
  for (let count = 0; count < 2; count++)
    await createDeal(seller.id, sender.id, { lines, note: "Is she eating?" });

  await seller.page.goto(chatPath);

  const acceptButtons = seller.page.getByRole("button", { name: "Accept" });
  await expect(acceptButtons).toHaveCount(2);
  const measureOverflow = () =>
    seller.page.getByTestId("message-list").evaluate((list) => {
      const rows = [...list.querySelectorAll("[data-testid=message]")];
      return (
        Math.max(...rows.map((row) => row.getBoundingClientRect().bottom)) -
        list.getBoundingClientRect().bottom
      );
    });
  await expect.poll(measureOverflow).toBeLessThanOrEqual(0);
});

test.describe("at the start of a chat that is longer than the window", () => {
  let reader: Trader;
  const getMessage = (number: number) => reader.page.getByText(`Message ${number}`, { exact: true });

  test.beforeEach(async ({ createTrader }) => {
    reader = await createTrader();
    await reader.page.goto((await createHistory(reader, LONG_CHAT_LENGTH)).chatPath);
    await expect(getMessage(LONG_CHAT_LENGTH)).toBeInViewport();
    await scrollUntilVisible(getMessage(1), -4000);
  });

  test("scrolling down loads the newest message again", async () => {
    await scrollUntilVisible(getMessage(LONG_CHAT_LENGTH), 4000);

    await expect(reader.page.getByRole("button", { name: "Go to the latest messages" })).toBeHidden();
  });

  test("a button returns to the newest message", async () => {
    await reader.page.getByRole("button", { name: "Go to the latest messages" }).click();

    await expect(getMessage(LONG_CHAT_LENGTH)).toBeInViewport();
    await expect(reader.page.getByRole("button", { name: "Go to the latest messages" })).toBeHidden();
  });

  test("sending shows the sent message", async () => {
    await sendText(reader.page, "Back to today");

    await expect(reader.page.getByTestId("message-list").getByText("Back to today")).toBeInViewport();
  });
});
