import { createDevMarketplaceFetch } from "@hatchport/dev/marketplace/marketplaceFetch";
import { DEV_SERVER_URL } from "@hatchport/dev/stack/settings";
import type { ListingRef } from "@hatchport/domain";
import { openConversation } from "@hatchport/functions/chat/openConversation";
import { getMessageRef } from "@hatchport/functions/chat/references";
import { enforceRateLimit } from "@hatchport/functions/common/rateLimit";
import { fetchListingPreview, LISTING_PREVIEW_LIMIT } from "@hatchport/functions/marketplace";
import { expect, test, vi } from "vitest";

import { createAccount } from "../../support/accounts";
import { createClient } from "../../support/clients";

const CATEGORY_URL = "https://www.morphmarket.com/us/c/reptiles";

/** Sends a link as the app does, and returns its card once the trigger has processed it. */
async function shareLink(url: string): Promise<ListingRef> {
  const [sender, recipient] = await Promise.all([createClient(), createAccount()]);
  const conversationId = await openConversation(sender.userId, recipient.id);
  const listingRef: ListingRef = { source: "marketplace", url, title: "" };
  const { id } = await sender.outbox.enqueueMessage(
    conversationId,
    { kind: "listing", body: "", listingRef },
    "en",
  );
  const readField = async (name: string) => (await getMessageRef(conversationId, id).get()).get(name);
  await expect.poll(() => readField("isProcessed")).toBe(true);
  return readField("listingRef");
}

test.each([
  [
    "JSON-LD",
    "123456",
    { title: "Enchi Fire het Clown Ball Python, 2026 female", priceMinor: 42500, currency: "USD" },
  ],
  [
    "Open Graph",
    "234567",
    { title: "Tangerine Leopard Gecko, adult male", priceMinor: 14000, currency: "EUR" },
  ],
])("the server adds the preview of a page with %s", async (_format, listingNumber, expected) => {
  const url = `${CATEGORY_URL}/${listingNumber}`;
  const imageUrl = `${DEV_SERVER_URL}/marketplace/pictures/${listingNumber}.jpg`;

  expect(await shareLink(url)).toEqual({ source: "marketplace", url, imageUrl, ...expected });
});

test.each([
  ["a bot challenge", "403"],
  ["a missing page", "999"],
])("%s leaves a URL-only card", async (_description, listingNumber) => {
  const url = `${CATEGORY_URL}/${listingNumber}`;

  expect(await shareLink(url)).toEqual({ source: "marketplace", url, title: "" });
});

test("a sender over the hourly limit causes no request", async () => {
  const sender = await createAccount();
  const marketplaceFetch = vi.fn(createDevMarketplaceFetch());
  await enforceRateLimit(sender.id, LISTING_PREVIEW_LIMIT, LISTING_PREVIEW_LIMIT.maxPerHour);

  expect(
    await fetchListingPreview({ marketplaceFetch }, sender.id, `${CATEGORY_URL}/123456`),
  ).toBeUndefined();
  expect(marketplaceFetch).not.toHaveBeenCalled();
});
