import { expect, test } from "./fixtures";
import { getButton } from "./inventoryPages";

test("a dialog requested during its sheet's fade-in becomes the active modal", async ({ createTrader }) => {
  const { page } = await createTrader();
  await getButton(page, "Settings").click();
  await page.addStyleTag({ content: "* { animation-play-state: paused !important; }" });
  await page.getByRole("button", { name: "Edit profile" }).click();
  await page.getByRole("textbox", { name: "Display name" }).fill("Unsaved name");

  await getButton(page, "Close").click();
  await page.evaluate(
    () =>
      new Promise((resolve) => {
        window.addEventListener("animationend", () => requestAnimationFrame(resolve));
        for (const animation of document.getAnimations()) animation.currentTime = 10_000;
      }),
  );

  await expect(page.getByRole("dialog")).toHaveAccessibleName("Discard changes?");
  await page.keyboard.press("Escape");
  await expect(page.getByRole("dialog")).toHaveAccessibleName("Edit profile");
});
