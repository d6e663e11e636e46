import type { Page } from "@playwright/test";

/** Follows the page's Firestore requests, and returns the live targets that contain `targetText`, by id. */
export function trackListeners(page: Page, targetText = "") {
  const targets = new Map<number, string>();
  page.on("request", (request) => {
    if (!request.url().includes("/Listen/channel")) return;
    for (const [key, value] of new URLSearchParams(request.postData() ?? "")) {
      if (!key.endsWith("__data__")) continue;
      const { addTarget, removeTarget } = JSON.parse(value);
      if (!addTarget) targets.delete(removeTarget);
      else if (value.includes(targetText)) targets.set(addTarget.targetId, value);
    }
  });
  return targets;
}
