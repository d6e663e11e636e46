import type { Page } from "@playwright/test";

/** Follows the page's Firestore requests, and returns the live set of its listeners' target ids. */
export function trackListeners(page: Page) {
  const targetIds = new Set<number>();
  page.on("request", (request) => {
    if (!request.url().includes("/Listen/channel")) return;
    for (const [key, value] of new URLSearchParams(request.postData() ?? "")) {
      if (!key.endsWith("__data__")) continue;
      const { addTarget, removeTarget } = JSON.parse(value);
      if (addTarget) targetIds.add(addTarget.targetId);
      else targetIds.delete(removeTarget);
    }
  });
  return targetIds;
}
