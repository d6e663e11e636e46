import type { Page } from "@playwright/test";

export function getButton(page: Page, name: string) {
  return page.getByRole("button", { name, exact: true });
}

export function getItemCards(page: Page) {
  return page.getByTestId("item-card").filter({ visible: true });
}

export async function openInventory(page: Page) {
  await page.getByRole("tab", { name: "Inventory" }).click();
}

export async function chooseFiles(
  page: Page,
  buttonName: string,
  files: { name: string; mimeType: string; buffer: Buffer }[],
) {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(files);
}

export async function confirmDialog(page: Page, name: string) {
  await page.getByTestId("dialog").getByRole("button", { name }).click();
}
