import {
  applyDealDeadline,
  applyPartyDeletion,
  getAvailableActions,
  getDealFingerprint,
  getNextPaymentMinor,
  getExpectedPaymentMinor,
  isProofMismatch,
  verifyEventChain,
  type DealCommandBody,
  type DealEvent,
  type DealRole,
  type OfferTerms,
} from "@hatchport/domain";
import { beforeEach, describe, expect, test } from "vitest";

import { buildLine, buildProof, buildShipment, buildTerms } from "../../support/dealCommands";
import { buildItem } from "../../support/items";
import { DAY_MS, MemoryDealStore } from "./memoryDealStore";

const PAPER = { kind: "exportPermit", title: "", provider: "seller", number: "" } as const;

let store: MemoryDealStore;

beforeEach(() => {
  store = new MemoryDealStore([buildItem("seller", { id: "item", quantity: 2 })]);
});

const getDeal = () => store.getDeal("deal");
const getEvents = () => store.documents.get("deal")!.events;
const runAs = (role: DealRole, body: DealCommandBody) => store.runCommand(role, "deal", body);

function expectRefusal(role: DealRole, body: DealCommandBody, code: string) {
  expect(() => runAs(role, body)).toThrow(expect.objectContaining({ code }));
}

function createOffer(overrides: Partial<OfferTerms> = {}) {
  const terms = buildTerms({ lines: [buildLine({ itemId: "item" })], ...overrides });
  return runAs("buyer", { type: "createDeal", sellerId: "seller", buyerId: "buyer", currency: "EUR", terms });
}

function createAgreedDeal(overrides?: Partial<OfferTerms>) {
  return runAs("seller", { type: "acceptOffer", offerId: createOffer(overrides).currentOfferId });
}

function uploadProof() {
  return runAs("buyer", { type: "uploadProof", fileUrl: "file", proof: buildProof() }).pendingProofIds.at(
    -1,
  )!;
}

function payAmount(receivedMinor: number, settlesDeal = false) {
  return runAs("seller", { type: "acknowledgeProof", proofId: uploadProof(), receivedMinor, settlesDeal });
}

function createShippedDeal() {
  payAmount(createAgreedDeal().totalMinor);
  return runAs("seller", { type: "addShipment", shipment: buildShipment({ shippedOn: "2020-01-01" }) });
}

function advanceDays(dayCount: number) {
  store.now += dayCount * DAY_MS;
  store.commitChange(applyDealDeadline(getDeal(), store.now));
  return getDeal();
}

describe("offers", () => {
  test("the recipient can answer an offer and its author can withdraw it", () => {
    const deal = createOffer();
    expect(getAvailableActions(deal, "seller")).toEqual([
      "acceptOffer",
      "counterOffer",
      "rejectOffer",
      "cancelDeal",
    ]);
    expect(getAvailableActions(deal, "buyer")).toEqual(["withdrawOffer", "cancelDeal"]);
  });

  test("accepting an offer that has been replaced is refused", () => {
    const offerId = createOffer().currentOfferId;
    runAs("buyer", { type: "withdrawOffer", offerId });
    runAs("buyer", {
      type: "renewOffer",
      offerId,
      terms: buildTerms({ lines: [buildLine({ unitPriceMinor: 1 })] }),
    });
    expectRefusal("seller", { type: "acceptOffer", offerId }, "dealChanged");
  });

  test("two lines of one item cannot exceed its stock together", () => {
    const lines = [buildLine({ itemId: "item" }), buildLine({ itemId: "item", quantity: 1 })];
    expect(() => createOffer({ lines })).toThrow(expect.objectContaining({ code: "insufficientStock" }));
  });

  test("a block refuses the acceptance of an open offer", () => {
    const body = { type: "acceptOffer", offerId: createOffer().currentOfferId } as const;
    expect(() => store.runCommand("seller", "deal", body, { isBlocked: true })).toThrow(
      expect.objectContaining({ code: "blocked" }),
    );
  });
});

describe("payments", () => {
  const deposit = { amountMinor: 11_500, balanceDueOn: "2026-04-01" };

  test("the deposit is due first, and then the balance", () => {
    expect(getNextPaymentMinor(createAgreedDeal({ deposit }))).toBe(11_500);
    expect(getNextPaymentMinor(payAmount(11_500))).toBe(34_500);
    expect(getDeal().status).toBe("agreed");
  });

  test.each([
    [46_000, "EUR", false],
    [11_500, "EUR", false],
    [45_000, "EUR", true],
    [46_000, "USD", true],
  ])("a proof of %i %s is a mismatch: %s", (amountMinor, currency, expected) => {
    expect(isProofMismatch(createAgreedDeal({ deposit }), { amountMinor, currency })).toBe(expected);
  });

  test("a proof of nearly the total is compared with the total, not the deposit", () => {
    const deal = createAgreedDeal({ deposit });
    expect(getExpectedPaymentMinor(deal, { amountMinor: 45_000, currency: "EUR" })).toBe(46_000);
  });

  test("the seller can settle for less than the total, as after bank fees", () => {
    createAgreedDeal();
    expect(payAmount(44_500, true)).toMatchObject({ status: "paid", paidMinor: 44_500, dueMinor: 0 });
  });

  test("the buyer cannot acknowledge their own proof", () => {
    createAgreedDeal();
    expectRefusal(
      "buyer",
      { type: "acknowledgeProof", proofId: uploadProof(), receivedMinor: 1, settlesDeal: true },
      "forbidden",
    );
  });

  test("changed payment instructions keep the previous text", () => {
    createAgreedDeal();
    runAs("seller", { type: "setPaymentInstructions", text: "Account 1" });
    runAs("seller", { type: "setPaymentInstructions", text: "Account 2" });
    expect(getDeal().paymentInstructions).toMatchObject({ text: "Account 2", previousText: "Account 1" });
    expect(getEvents().at(-1)?.type).toBe("paymentInstructionsChanged");
  });
});

describe("cancelling", () => {
  test("money that arrives after the cancellation is added to the refund", () => {
    createAgreedDeal();
    payAmount(10_000);
    const proofId = uploadProof();
    runAs("buyer", { type: "cancelDeal", reason: "" });
    expect(getEvents().at(-1)?.payload).toMatchObject({ paidMinor: 10_000, unansweredProofIds: [proofId] });

    runAs("seller", { type: "acknowledgeProof", proofId, receivedMinor: 36_000, settlesDeal: false });

    expect(getDeal()).toMatchObject({ status: "cancelled", refund: { state: "due", amountMinor: 46_000 } });
  });

  test("after payment one party cannot cancel alone", () => {
    payAmount(createAgreedDeal().totalMinor);
    const requestId = runAs("buyer", { type: "requestCancel", reason: "" }).cancelRequest!.id;
    expectRefusal("buyer", { type: "cancelDeal", reason: "" }, "dealChanged");
    expectRefusal("buyer", { type: "confirmCancel", requestId }, "dealChanged");
  });

  test("after shipping the items return as available but unlisted", () => {
    createShippedDeal();
    const requestId = runAs("buyer", { type: "requestCancel", reason: "" }).cancelRequest!.id;
    runAs("seller", { type: "confirmCancel", requestId });
    expect(store.items.get("item")).toMatchObject({ quantity: 2, status: "available", listed: false });
  });

  test("after an account deletion only the remaining party can close the deal", () => {
    store.commitChange(applyPartyDeletion(createShippedDeal(), "buyer", store.now));
    expect(getAvailableActions(getDeal(), "seller")).toEqual(
      expect.arrayContaining(["completeDeal", "cancelDeal"]),
    );
    expect(getAvailableActions(getDeal(), "buyer")).toEqual([]);
  });
});

describe("the 14 days", () => {
  test("count from the shipment event, not from the typed date", () => {
    createShippedDeal();
    expect(advanceDays(13).status).toBe("shipped");
    expect(advanceDays(1).status).toBe("completed");
    expect(store.items.get("item")).toMatchObject({ quantity: 0, status: "sold" });
  });

  test("stop while a problem is reported", () => {
    createShippedDeal();
    runAs("buyer", { type: "reportProblem", kind: "notArrived", description: "", photoUrls: [] });
    expect(advanceDays(60).status).toBe("shipped");
  });

  test("start again after a cancel request is declined", () => {
    createShippedDeal();
    const requestId = runAs("buyer", { type: "requestCancel", reason: "" }).cancelRequest!.id;
    advanceDays(20);
    expect(runAs("seller", { type: "declineCancel", requestId }).autoCompleteAt).toBe(
      store.now + 14 * DAY_MS,
    );
  });

  test("are not extended by a corrected tracking number", () => {
    const { autoCompleteAt } = createShippedDeal();
    advanceDays(5);
    expect(runAs("seller", { type: "correctTracking", carrier: "UPS", tracking: "1Z" })).toMatchObject({
      autoCompleteAt,
    });
  });
});

describe("papers", () => {
  test("an edit of an outdated revision is refused", () => {
    createAgreedDeal();
    const [{ id: paperId, revision }] = runAs("seller", { type: "addPaper", paper: PAPER }).papers;
    runAs("seller", { type: "updatePaper", paperId, revision, paper: { ...PAPER, number: "E-1" } });
    expectRefusal("buyer", { type: "updatePaper", paperId, revision, paper: PAPER }, "dealChanged");
  });

  test("a paper with a file cannot be removed", () => {
    createAgreedDeal();
    const [{ id: paperId, revision }] = runAs("seller", {
      type: "addPaper",
      paper: PAPER,
      fileUrl: "file",
    }).papers;
    expectRefusal("seller", { type: "removePaper", paperId, revision }, "paperHasFile");
  });
});

describe("the event chain", () => {
  test.each<[string, (events: DealEvent[]) => DealEvent[]]>([
    [
      "a changed file hash",
      (events) => JSON.parse(JSON.stringify(events).replace('"sha256":"ab', '"sha256":"cd')),
    ],
    ["a changed time", (events) => events.with(1, { ...events[1], at: 0 })],
    ["a removed event", (events) => events.toSpliced(1, 1)],
    ["a removed last event", (events) => events.slice(0, -1)],
  ])("reveals %s", (_description, alterEvents) => {
    expect(verifyEventChain(createShippedDeal(), alterEvents(getEvents()))).toBe(false);
  });

  test("putting a deal aside keeps its fingerprint", () => {
    const fingerprint = getDealFingerprint(createShippedDeal());
    expect(fingerprint).toMatch(/^([0-9A-F]{4} ){7}[0-9A-F]{4}$/);
    expect(getDealFingerprint(runAs("buyer", { type: "archiveDeal" }))).toBe(fingerprint);
  });

  test("a new event brings back a deal that was put aside", () => {
    createShippedDeal();
    runAs("buyer", { type: "archiveDeal" });
    expect(runAs("seller", { type: "requestCancel", reason: "" })).toMatchObject({
      archivedByIds: [],
      waitingOnIds: ["buyer"],
    });
  });
});
