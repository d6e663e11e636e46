import { expect, openChat, test } from "./fixtures";

import { trackListeners } from "../support/listeners";
import { writeMessageHistory } from "../support/messageHistory";
import { sendText } from "../support/pages";

/** React gives an element a new props object at each render, so an unchanged object means no render. */
async function trackRowRenders(page) {
  const rows = await page.evaluateHandle(() =>
    [...document.querySelectorAll("[data-testid=message], [data-testid=message-text]")].map((element) => {
      const propsKey = Object.keys(element).find((key) => key.startsWith("__reactProps"));
      if (!propsKey) throw new Error("The element has no __reactProps key");
      return { element, propsKey, props: element[propsKey] };
    }),
  );
  return () =>
    rows.evaluate(
      (list) => list.filter(({ element, propsKey, props }) => element[propsKey] !== props).length,
    );
}

async function openChatWithHistory(createTrader) {
  const [sender, reader] = [await createTrader(), await createTrader()];
  await writeMessageHistory(await openChat(sender, reader), sender.id, 4);
  await expect(reader.page.getByTestId("message")).toHaveCount(4);
  return { sender, reader };
}

test("an incoming message re-renders no other row", async ({ createTrader }) => {
  const { sender, reader } = await openChatWithHistory(createTrader);
  const countRenderedRows = await trackRowRenders(reader.page);

  await sendText(sender.page, "One more");

  await expect(reader.page.getByText("One more")).toBeVisible();
  expect(await countRenderedRows()).toBe(0);
});

test("a keystroke re-renders no row", async ({ createTrader }) => {
  const { reader } = await openChatWithHistory(createTrader);
  const countRenderedRows = await trackRowRenders(reader.page);

  await reader.page.getByTestId("composer").pressSequentially("Typing");

  expect(await countRenderedRows()).toBe(0);
});

test("no listener outlives the chat screen", async ({ createTrader }) => {
  const sender = await createTrader();
  const { page, ...reader } = await createTrader({ notificationsEnabled: false });
  await openChat(sender, reader);
  await sendText(sender.page, "Hello");
  await page.getByTestId("chat-row").waitFor();
  // The session's own listeners may still be starting. None of them names the other trader.
  const listeners = trackListeners(page, sender.id);

  await page.getByTestId("chat-row").click();
  await expect.poll(() => listeners.size).toBeGreaterThan(0);
  await page.getByRole("button", { name: "Back" }).click();

  await expect.poll(() => listeners.size).toBe(0);
});
