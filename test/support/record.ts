import type { Page } from "@playwright/test";

/** Presses the export button, and returns the HTML of the frame on which the app calls `print`. */
export async function exportRecordHtml(page: Page, buttonName = "Export record"): Promise<string> {
  const capture = await page.evaluateHandle(() => ({
    html: new Promise<string>((resolve) => {
      // A capturing listener runs before the app's own, and so replaces `print` before it is called.
      document.addEventListener(
        "load",
        ({ target }) => {
          if (target instanceof HTMLIFrameElement) target.contentWindow!.print = () => resolve(target.srcdoc);
        },
        { capture: true },
      );
    }),
  }));
  await page.getByRole("button", { name: buttonName }).click();
  return capture.evaluate(({ html }) => html);
}

/** Exports the record of the deal on `page`, and shows it in a new page of the same browser context. */
export async function openExportedRecord(page: Page, buttonName?: string): Promise<Page> {
  const html = await exportRecordHtml(page, buttonName);
  const recordPage = await page.context().newPage();
  await recordPage.setContent(html);
  return recordPage;
}
