import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Locator, type Page } from "@playwright/test";

const FAILING_IMPACTS = ["serious", "critical"];

async function findAxeViolations(page: Page): Promise<string[]> {
  // The app has no frames, and legacy mode saves opening a second page for each analysis.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  return violations
    .filter(({ impact }) => impact && FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Returns the texts and controls that cross a side of the viewport, except in rows that scroll sideways. */
function findHorizontalOverflow(page: Page): Promise<string[]> {
  return page.locator("[dir=auto], input, textarea, button").evaluateAll((elements) =>
    elements
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return Math.round(left) < 0 || Math.round(right) > innerWidth;
      })
      .filter((element) => {
        for (let parent = element.parentElement; parent; parent = parent.parentElement) {
          if (getComputedStyle(parent).overflowX === "auto") return false;
        }
        return true;
      })
      .map((element) => element.ariaLabel ?? element.textContent),
  );
}

/** Waits for `content`, then checks the whole screen. The assertions are soft, so one run reports every screen. */
export async function auditScreen(screenName: string, content: Locator): Promise<void> {
  const page = content.page();
  await content.filter({ visible: true }).first().waitFor();
  const scrollWidth = await page.evaluate(() => document.documentElement.scrollWidth);
  expect.soft(scrollWidth, `document width of ${screenName}`).toBe(page.viewportSize()?.width);
  expect.soft(await findHorizontalOverflow(page), `overflow in ${screenName}`).toEqual([]);
  expect.soft(await findAxeViolations(page), `axe violations in ${screenName}`).toEqual([]);
}
