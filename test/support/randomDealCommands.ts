import {
  PAPER_KINDS,
  type Deal,
  type DealAction,
  type DealCommandBody,
  type OfferTerms,
} from "@hatchport/domain";
import fc from "fast-check";

import { buildLine, buildProof, buildShipment, buildTerms } from "./dealCommands";

const indexArbitrary = fc.noBias(fc.nat());

/** The random values from which one command is built, once the state of its deal is known. */
export const commandChoiceArbitrary = fc.record({
  actorIndex: indexArbitrary,
  actionIndex: indexArbitrary,
  amountMinor: fc.integer({ min: 1, max: 40_000 }),
  flag: fc.boolean(),
  lines: fc.array(
    fc.record({
      itemIndex: indexArbitrary,
      quantity: fc.integer({ min: 1, max: 2 }),
      unitPriceMinor: fc.integer({ min: 100, max: 50_000 }),
    }),
    { minLength: 1, maxLength: 3 },
  ),
});

export type CommandChoice = typeof commandChoiceArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export interface CommandInputs {
  itemIds: string[];
  fileUrl: string;
  text: string;
}

export function selectElement<Element>(elements: readonly Element[], index: number) {
  return elements[index % elements.length];
}

export function buildRandomTerms(
  choice: CommandChoice,
  { itemIds, text }: Omit<CommandInputs, "fileUrl">,
): OfferTerms {
  const lines = choice.lines.map(({ itemIndex, ...line }) =>
    buildLine({ ...line, itemId: selectElement([...itemIds, undefined], itemIndex) }),
  );
  if (!choice.flag) return buildTerms({ lines, note: text });
  const costLine = { description: "Shipping", quantity: 1, unitPriceMinor: choice.amountMinor, isCost: true };
  return buildTerms({
    lines: [...lines, costLine],
    deposit: { amountMinor: 50, balanceDueOn: "2026-04-01" },
  });
}

/** Builds a well-formed command that names the deal's current offer, proof, paper or request. */
export function buildRandomCommand(
  deal: Deal,
  action: DealAction,
  choice: CommandChoice,
  inputs: CommandInputs,
): DealCommandBody<DealAction> {
  const { amountMinor, flag } = choice;
  const { fileUrl, text } = inputs;
  const offerId = deal.currentOfferId;
  const proofId = selectElement(deal.pendingProofIds, amountMinor) ?? "none";
  const requestId = deal.cancelRequest?.id ?? "none";
  const { id: paperId = "none", revision = 1 } = selectElement(deal.papers, amountMinor) ?? {};
  const paper = {
    kind: selectElement(PAPER_KINDS, amountMinor),
    title: text,
    provider: "seller",
    number: "",
  } as const;
  const terms = buildRandomTerms(choice, inputs);

  const fields: { [Action in DealAction]: Omit<DealCommandBody<Action>, "type"> } = {
    counterOffer: { offerId, terms },
    renewOffer: { offerId, terms },
    acceptOffer: { offerId },
    rejectOffer: { offerId },
    withdrawOffer: { offerId },
    setPaymentInstructions: { text: `Account ${amountMinor}` },
    setDeliveryDetails: { text: `Street ${amountMinor}` },
    uploadProof: { fileUrl, proof: buildProof({ amountMinor }) },
    acknowledgeProof: { proofId, receivedMinor: amountMinor, settlesDeal: flag },
    rejectProof: { proofId, reason: text },
    addPaper: { paper },
    updatePaper: { paperId, revision, paper, fileUrl },
    removePaper: { paperId, revision },
    proposeShipDate: { date: "2026-03-04" },
    confirmShipDate: { proposalId: deal.shipDate?.id ?? "none" },
    holdForWeather: { note: text },
    liftWeatherHold: {},
    addShipment: { shipment: buildShipment({ method: flag ? "carrier" : "inPerson" }) },
    correctTracking: { carrier: "UPS", tracking: `1Z${amountMinor}` },
    confirmDelivery: {},
    completeDeal: {},
    reportProblem: { kind: "deadOnArrival", description: text, photoUrls: [] },
    withdrawProblem: { problemId: deal.problem?.id ?? "none" },
    cancelDeal: { reason: text },
    requestCancel: { reason: text },
    confirmCancel: { requestId },
    declineCancel: { requestId },
    withdrawCancel: { requestId },
    markRefundSent: { reference: "" },
    confirmRefund: {},
    archiveDeal: {},
    unarchiveDeal: {},
  };
  return { type: action, ...fields[action] } as DealCommandBody<DealAction>;
}

const FORWARD_ACTIONS: DealAction[] = ["acceptOffer", "uploadProof", "acknowledgeProof", "addShipment"];
const FORWARD_WEIGHT = 6;

/** Favours the actions that lead to the next status, so that random deals get as far as shipping. */
export function selectWeightedAction(actions: DealAction[], index: number): DealAction | undefined {
  const weighted = actions.flatMap((action) =>
    Array(FORWARD_ACTIONS.includes(action) ? FORWARD_WEIGHT : 1).fill(action),
  );
  return selectElement(weighted, index);
}
