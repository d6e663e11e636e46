import { FAILURE_TRIGGER } from "@hatchport/dev/translation";
import { MESSAGE_TRANSLATION_LIMIT } from "@hatchport/functions/chat/translateMessages";
import { enforceRateLimit } from "@hatchport/functions/common/rateLimit";
import { translateDealTexts as translateOnServer } from "@hatchport/functions/deals/translateDealTexts";
import { expect, test } from "vitest";

import { translateDealTexts } from "@/services/deals/dealLog";

import { createAccount } from "../../support/accounts";
import { createClient } from "../../support/clients";
import { createDeal } from "../../support/deals";
import { getStoredText, waitForDealLogs } from "../../support/storedDealLogs";

const NOTE = "Is she eating?";
const FAILING_NOTE = `Please ship when ${FAILURE_TRIGGER} is over`;

/** Returns a German seller who has received an English offer with `note`. */
async function receiveNote(note: string) {
  const [seller, buyer] = await Promise.all([createClient({ language: "de" }), createAccount()]);
  const deal = await createDeal(seller.userId, buyer.id, { note });
  await waitForDealLogs(seller, deal);
  return { seller, dealId: deal.id };
}

test("a failed translation is stored as failed", async () => {
  const { seller, dealId } = await receiveNote(FAILING_NOTE);
  expect(await getStoredText(seller, dealId, FAILING_NOTE)).toMatchObject({ translationFailed: true });
});

test("a failed translation succeeds on request once the translator works", async () => {
  const { seller, dealId } = await receiveNote(FAILING_NOTE);
  const translator = { translate: async (text: string) => text.replace("Please", "Bitte") };

  const batches = await translateOnServer(translator, seller.userId, {
    dealId,
    originals: [FAILING_NOTE],
    language: "de",
  });

  expect(batches.at(-1)?.texts).toMatchObject([{ translations: { de: expect.stringContaining("Bitte") } }]);
});

test("a request for another language keeps the first translation", async () => {
  const { seller, dealId } = await receiveNote(NOTE);

  await translateDealTexts(seller, { dealId, originals: [NOTE], language: "ja" });

  expect((await getStoredText(seller, dealId, NOTE))?.translations).toEqual({
    de: "Frisst sie?",
    ja: expect.stringMatching(/\p{Script=Hiragana}/u),
  });
});

test("a text that is not in the deal is not translated", async () => {
  const { seller, dealId } = await receiveNote("");

  await translateDealTexts(seller, { dealId, originals: [NOTE], language: "de" });

  expect(await getStoredText(seller, dealId, NOTE)).toBeUndefined();
});

test("an outsider is refused", async () => {
  const [{ dealId }, outsider] = await Promise.all([receiveNote(NOTE), createClient()]);
  const request = translateDealTexts(outsider, { dealId, originals: [NOTE], language: "de" });
  await expect(request).rejects.toMatchObject({ code: "forbidden" });
});

test("a request past the hourly limit of chat translations is refused", async () => {
  const { seller, dealId } = await receiveNote(NOTE);
  await enforceRateLimit(seller.userId, MESSAGE_TRANSLATION_LIMIT, MESSAGE_TRANSLATION_LIMIT.maxPerHour);

  const request = translateDealTexts(seller, { dealId, originals: [NOTE], language: "ja" });

  await expect(request).rejects.toMatchObject({ code: "rateLimited" });
});
