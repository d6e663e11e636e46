import type { Locator, Page } from "@playwright/test";

import { PALETTES } from "@/constants/tokens";

import { expect, test } from "./fixtures";
import { getButton } from "./inventoryPages";

function formatRgb(hexColor: string) {
  return `rgb(${[...Buffer.from(hexColor.slice(1), "hex")].join(", ")})`;
}

/** Returns the colour of the nearest ancestor that has a background. */
function readBackgroundColor(locator: Locator) {
  return locator.evaluate((element) => {
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { backgroundColor } = getComputedStyle(parent);
      if (backgroundColor !== "rgba(0, 0, 0, 0)") return backgroundColor;
    }
    return undefined;
  });
}

/** Chromium drops this event only when a render coincides with the change. This drops it every time. */
async function dropMediaQueryEvents(page: Page) {
  await page.addInitScript("MediaQueryList.prototype.addListener = () => {};");
  await page.reload();
}

test("a covered screen follows a change of colour scheme whose event is dropped", async ({
  createTrader,
}) => {
  const { page } = await createTrader();
  await dropMediaQueryEvents(page);

  for (const colorScheme of ["dark", "light"] as const) {
    await getButton(page, "Settings").click();
    await page.emulateMedia({ colorScheme });
    await getButton(page, "Back").click();

    const palette = PALETTES[colorScheme];
    const heading = page.getByRole("heading", { name: "No conversations yet" });
    await expect(heading).toHaveCSS("color", formatRgb(palette.ink));
    await expect.poll(() => readBackgroundColor(heading)).toBe(formatRgb(palette.surface));
    await expect(getButton(page, "Settings").locator("svg")).toHaveCSS(
      "stroke",
      formatRgb(palette["on-brand"]),
    );
  }
});

test.describe("on a Japanese device", () => {
  test.use({ locale: "ja-JP" });

  test("a heading is drawn with a bold Japanese font", async ({ page }) => {
    await page.goto("/");
    await getButton(page, "ログイン").waitFor();

    const devTools = await page.context().newCDPSession(page);
    const { root } = await devTools.send("DOM.getDocument");
    await devTools.send("CSS.enable");
    const { nodeIds } = await devTools.send("DOM.querySelectorAll", { nodeId: root.nodeId, selector: "h1" });
    const { fonts } = await devTools.send("CSS.getPlatformFontsForNode", { nodeId: nodeIds.at(-1)! });

    expect(fonts.map((font) => font.postScriptName)).toEqual(["NotoSansCJKjp-Bold"]);
  });
});
