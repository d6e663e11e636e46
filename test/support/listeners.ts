import type { Page } from "@playwright/test";

/** Follows the page's Firestore requests, and returns the live ids of targets that contain `targetText`. */
export function trackListeners(page: Page, targetText = "") {
  const targetIds = new Set<number>();
  page.on("request", (request) => {
    if (!request.url().includes("/Listen/channel")) return;
    for (const [key, value] of new URLSearchParams(request.postData() ?? "")) {
      if (!key.endsWith("__data__")) continue;
      const { addTarget, removeTarget } = JSON.parse(value);
      if (!addTarget) targetIds.delete(removeTarget);
      else if (value.includes(targetText)) targetIds.add(addTarget.targetId);
    }
  });
  return targetIds;
}
