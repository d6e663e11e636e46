import { applyPartyDeletion } from "@hatchport/domain";
import { expect, test } from "vitest";

import { getNextStepKey } from "@/hooks/deals/nextStep";

import { DealLog, LOG_BUYER, LOG_SELLER } from "../../support/dealLogs";

const CANCEL_REQUEST = { type: "requestCancel", reason: "The animal is ill." } as const;
const SHIP_DATE_PROPOSAL = { type: "proposeShipDate", date: "2026-04-01" } as const;

function createPaidLog(): DealLog {
  return new DealLog().acceptOffer().payAmount(46_000);
}

test("an own cancel request is the next step when no answer is owed", () => {
  const { deal } = createPaidLog().runCommand("seller", CANCEL_REQUEST);

  expect(getNextStepKey(deal, LOG_SELLER.id)).toBe("dealEvents.cancelRequested");
});

test("each party's next step is the request that they have to answer", () => {
  const { deal } = createPaidLog()
    .runCommand("buyer", SHIP_DATE_PROPOSAL)
    .runCommand("seller", CANCEL_REQUEST);

  expect(getNextStepKey(deal, LOG_SELLER.id)).toBe("dealEvents.shipDateProposed");
  expect(getNextStepKey(deal, LOG_BUYER.id)).toBe("dealEvents.cancelRequested");
});

test("a deal that waits on a deleted account says so", () => {
  const { deal } = applyPartyDeletion(createPaidLog().deal, LOG_SELLER.id, 0)!;

  expect(getNextStepKey(deal, LOG_BUYER.id)).toBe("dealEvents.partyDeleted");
});
