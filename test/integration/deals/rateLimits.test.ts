import { randomUUID } from "node:crypto";

import { enforceRateLimit } from "@hatchport/functions/common/rateLimit";
import { getCommandRateLimit } from "@hatchport/functions/deals/commandRateLimit";
import { beforeEach, expect, test } from "vitest";

import { sendDealCommand, type DealCommandInput } from "@/services/deals/dealCommands";

import { createAccount } from "../../support/accounts";
import { createClient, type Client } from "../../support/clients";
import { buildTerms, readDeal } from "../../support/deals";

let buyer: Client;

beforeEach(async () => {
  buyer = await createClient();
});

async function buildOfferToNewSeller() {
  const parties = { sellerId: (await createAccount()).id, buyerId: buyer.userId };
  return { type: "createDeal", ...parties, currency: "EUR", terms: buildTerms() } as const;
}

/** Sends `command` as the last one that the buyer's hourly limit allows. */
async function sendLastAllowed(command: DealCommandInput) {
  const limit = getCommandRateLimit(command, buyer.userId);
  await enforceRateLimit(buyer.userId, limit, limit.maxPerHour - 1);
  return sendDealCommand(buyer, command);
}

test("a new deal past the limit is refused with the minutes to wait", async () => {
  const offer = await buildOfferToNewSeller();
  await sendLastAllowed(offer);
  await expect(sendDealCommand(buyer, offer)).rejects.toMatchObject({
    code: "rateLimited",
    params: { minutes: expect.any(Number) },
  });
});

test("the limit on new deals with one trader leaves other traders reachable", async () => {
  await sendLastAllowed(await buildOfferToNewSeller());
  const dealId = await sendDealCommand(buyer, await buildOfferToNewSeller());
  expect((await readDeal(dealId)).status).toBe("negotiating");
});

test("a retry of an applied command succeeds past the limit", async () => {
  const offer = { ...(await buildOfferToNewSeller()), clientId: randomUUID() };
  const dealId = await sendLastAllowed(offer);
  await expect(sendDealCommand(buyer, offer)).resolves.toBe(dealId);
});

test("a command on an existing deal is refused past the limit", async () => {
  const dealId = await sendDealCommand(buyer, await buildOfferToNewSeller());
  await sendLastAllowed({ type: "withdrawOffer", dealId, offerId: dealId });

  const renewal = sendDealCommand(buyer, {
    type: "renewOffer",
    dealId,
    offerId: dealId,
    terms: buildTerms(),
  });

  await expect(renewal).rejects.toMatchObject({ code: "rateLimited" });
});
