import { buildDealRecord, type DealEvent } from "@hatchport/domain";
import { describe, expect, test } from "vitest";

import { buildProof, buildTerms } from "../../support/dealCommands";
import { buildFullDealLog, DealLog } from "../../support/dealLogs";

describe("chain verification", () => {
  const { deal, events } = buildFullDealLog((field) => field);

  test.each<[string, DealEvent[]]>([
    ["no events", []],
    ["a missing first event", events.slice(1)],
    ["a missing middle event", events.filter((event) => event.sequence !== 5)],
    ["a missing last event", events.slice(0, -1)],
    ["swapped events", [events[1], events[0], ...events.slice(2)]],
    [
      "a changed time",
      events.map((event) => (event.sequence === 3 ? { ...event, at: event.at + 1 } : event)),
    ],
  ])("refuses a log with %s", (_description, damagedEvents) => {
    expect(() => buildDealRecord(deal, damagedEvents, [])).toThrow(
      expect.objectContaining({ code: "recordUnverified" }),
    );
  });
});

test("gives every offer the state in which it ended", () => {
  const log = new DealLog();
  const terms = buildTerms();
  log
    .runCommand("seller", { type: "rejectOffer", offerId: log.deal.currentOfferId })
    .runCommand("buyer", { type: "renewOffer", offerId: log.deal.currentOfferId, terms })
    .runCommand("buyer", { type: "withdrawOffer", offerId: log.deal.currentOfferId })
    .runCommand("buyer", { type: "renewOffer", offerId: log.deal.currentOfferId, terms })
    .runCommand("seller", {
      type: "counterOffer",
      offerId: log.deal.currentOfferId,
      terms: buildTerms({ note: "Final" }),
    })
    .acceptOffer("buyer");

  const { offersById } = buildDealRecord(log.deal, log.events, []);

  expect([...offersById.values()].map(({ number, state }) => [number, state])).toEqual([
    [1, "rejected"],
    [2, "withdrawn"],
    [3, "countered"],
    [4, "accepted"],
  ]);
});

test("pairs each proof with the seller's answer", () => {
  const log = new DealLog().acceptOffer().payAmount(10_000);
  log
    .runCommand("buyer", { type: "uploadProof", fileUrl: "second", proof: buildProof() })
    .runCommand("buyer", { type: "uploadProof", fileUrl: "third", proof: buildProof() })
    .runCommand("seller", {
      type: "rejectProof",
      proofId: log.deal.pendingProofIds[1],
      reason: "Not on my account",
    });

  const { proofsById } = buildDealRecord(log.deal, log.events, []);

  const answerTypes = [...proofsById.values()].map(({ answer }) => answer?.type);
  expect(answerTypes).toEqual(["partPaymentAcknowledged", undefined, "proofRejected"]);
});
