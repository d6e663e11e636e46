import { AppError } from "../common";
import type { DealAction, DealCommandOf } from "./commands";
import {
  ACTIVE_DEAL_STATUSES,
  getDealRole,
  isBeforePayment,
  type Deal,
  type DealRole,
  type DealStatus,
} from "./deal";
import { DEAL_LIMITS } from "./fields";

type Predicate = (deal: Deal, userId: string) => boolean;

const CONDITIONS = {
  ownOpenOffer: (deal, userId) => deal.currentOfferState === "open" && deal.currentOfferAuthorId === userId,
  receivedOpenOffer: (deal, userId) =>
    deal.currentOfferState === "open" && deal.currentOfferAuthorId !== userId,
  noOpenOffer: (deal) => deal.currentOfferState !== "open",
  inStock: (deal) => deal.unavailableItemIds.length === 0,
  belowOfferLimit: (deal) => deal.offerCount < DEAL_LIMITS.offerCount,
  belowProofLimit: (deal) => deal.proofCount < DEAL_LIMITS.proofCount,
  belowPaperLimit: (deal) => deal.papers.length < DEAL_LIMITS.paperCount,
  pendingProof: (deal) => deal.pendingProofIds.length > 0,
  noPendingProof: (deal) => deal.pendingProofIds.length === 0,
  crossBorder: (deal) => deal.isCrossBorder,
  anyPaper: (deal) => deal.papers.length > 0,
  receivedShipDate: ({ shipDate }, userId) => shipDate?.isConfirmed === false && shipDate.byUserId !== userId,
  weatherHold: (deal) => deal.weatherHold !== undefined,
  noWeatherHold: (deal) => deal.weatherHold === undefined,
  sentByCarrier: (deal) => deal.shipment?.method === "carrier",
  problem: (deal) => deal.problem !== undefined,
  noProblem: (deal) => deal.problem === undefined,
  ownCancelRequest: (deal, userId) => deal.cancelRequest?.byUserId === userId,
  receivedCancelRequest: ({ cancelRequest }, userId) =>
    cancelRequest !== undefined && cancelRequest.byUserId !== userId,
  noCancelRequest: (deal) => deal.cancelRequest === undefined,
  deletedParty: hasDeletedParty,
  bothParties: (deal) => !hasDeletedParty(deal),
  cancellableAlone: (deal) => isBeforePayment(deal) || hasDeletedParty(deal),
  refundDue: (deal) => deal.refund?.state === "due",
  openRefund: hasOpenRefund,
  unresolved: (deal) => deal.status !== "cancelled" || hasOpenRefund(deal) || deal.pendingProofIds.length > 0,
  archived: (deal, userId) => deal.archivedByIds.includes(userId),
  notArchived: (deal, userId) => !deal.archivedByIds.includes(userId),
} satisfies Record<string, Predicate>;

type Condition = keyof typeof CONDITIONS;

/** Any other unmet condition is reported as `dealChanged`. */
const ERROR_CODES: Partial<Record<Condition, string>> = {
  inStock: "offerUnavailable",
  belowOfferLimit: "dealLimitReached",
  belowProofLimit: "dealLimitReached",
  belowPaperLimit: "dealLimitReached",
};

const NEGOTIATING: DealStatus[] = ["negotiating"];
const BEFORE_SHIPPING: DealStatus[] = ["agreed", "paid"];
const AFTER_PAYMENT: DealStatus[] = ["paid", "shipped"];
const IN_PROGRESS: DealStatus[] = ["agreed", "paid", "shipped"];
const AFTER_AGREEMENT: DealStatus[] = [...IN_PROGRESS, "completed", "cancelled"];

interface Transition {
  by: DealRole | "either";
  from: DealStatus[];
  requires: Condition[];
}

/** Who can do what, and when. The server checks commands against it and the screens take their buttons from it. */
// prettier-ignore
const TRANSITIONS: Record<DealAction, Transition> = {
  acceptOffer:            { by: "either", from: NEGOTIATING, requires: ["receivedOpenOffer", "inStock"] },
  counterOffer:           { by: "either", from: NEGOTIATING, requires: ["receivedOpenOffer", "belowOfferLimit"] },
  rejectOffer:            { by: "either", from: NEGOTIATING, requires: ["receivedOpenOffer"] },
  withdrawOffer:          { by: "either", from: NEGOTIATING, requires: ["ownOpenOffer"] },
  renewOffer:             { by: "either", from: NEGOTIATING, requires: ["noOpenOffer", "belowOfferLimit"] },
  confirmCancel:          { by: "either", from: AFTER_PAYMENT, requires: ["receivedCancelRequest"] },
  declineCancel:          { by: "either", from: AFTER_PAYMENT, requires: ["receivedCancelRequest"] },
  withdrawCancel:         { by: "either", from: AFTER_PAYMENT, requires: ["ownCancelRequest"] },
  uploadProof:            { by: "buyer",  from: ["agreed"], requires: ["belowProofLimit"] },
  acknowledgeProof:       { by: "seller", from: AFTER_AGREEMENT, requires: ["pendingProof"] },
  rejectProof:            { by: "seller", from: AFTER_AGREEMENT, requires: ["pendingProof"] },
  addShipment:            { by: "seller", from: ["paid"], requires: ["noCancelRequest"] },
  confirmDelivery:        { by: "buyer",  from: ["shipped"], requires: [] },
  completeDeal:           { by: "either", from: AFTER_PAYMENT, requires: ["deletedParty"] },
  markRefundSent:         { by: "seller", from: ["cancelled"], requires: ["refundDue", "noPendingProof"] },
  confirmRefund:          { by: "buyer",  from: ["cancelled"], requires: ["openRefund", "noPendingProof"] },
  setPaymentInstructions: { by: "seller", from: ["agreed"], requires: [] },
  setDeliveryDetails:     { by: "buyer",  from: BEFORE_SHIPPING, requires: [] },
  addPaper:               { by: "either", from: IN_PROGRESS, requires: ["crossBorder", "belowPaperLimit"] },
  updatePaper:            { by: "either", from: IN_PROGRESS, requires: ["anyPaper"] },
  removePaper:            { by: "either", from: IN_PROGRESS, requires: ["anyPaper"] },
  confirmShipDate:        { by: "either", from: BEFORE_SHIPPING, requires: ["receivedShipDate"] },
  proposeShipDate:        { by: "either", from: BEFORE_SHIPPING, requires: ["bothParties"] },
  holdForWeather:         { by: "either", from: BEFORE_SHIPPING, requires: ["noWeatherHold", "bothParties"] },
  liftWeatherHold:        { by: "either", from: BEFORE_SHIPPING, requires: ["weatherHold"] },
  correctTracking:        { by: "seller", from: ["shipped"], requires: ["sentByCarrier"] },
  reportProblem:          { by: "buyer",  from: ["shipped"], requires: ["noProblem"] },
  withdrawProblem:        { by: "buyer",  from: ["shipped"], requires: ["problem"] },
  cancelDeal:             { by: "either", from: ACTIVE_DEAL_STATUSES, requires: ["cancellableAlone"] },
  requestCancel:          { by: "either", from: AFTER_PAYMENT, requires: ["noCancelRequest", "bothParties"] },
  archiveDeal:            { by: "either", from: [...AFTER_PAYMENT, "cancelled"], requires: ["unresolved", "notArchived"] },
  unarchiveDeal:          { by: "either", from: [...AFTER_PAYMENT, "cancelled"], requires: ["archived"] },
};

export const DEAL_ACTIONS = Object.keys(TRANSITIONS) as DealAction[];

export function hasDeletedParty(deal: Deal): boolean {
  return Object.values(deal.parties).some((party) => party.isDeleted);
}

function hasOpenRefund({ refund }: Deal): boolean {
  return refund !== undefined && refund.state !== "received";
}

function getRefusalCode(deal: Deal, userId: string, action: DealAction): string | undefined {
  const { by, from, requires } = TRANSITIONS[action];
  const role = getDealRole(deal, userId);
  if (!role || (by !== "either" && by !== role)) return "forbidden";
  // An ID token stays valid for up to an hour after its account was deleted.
  if (deal.parties[userId].isDeleted) return "forbidden";
  if (!from.includes(deal.status)) return "dealChanged";
  const unmetCondition = requires.find((condition) => !CONDITIONS[condition](deal, userId));
  return unmetCondition && (ERROR_CODES[unmetCondition] ?? "dealChanged");
}

export function isActionAvailable(deal: Deal, userId: string, action: DealAction): boolean {
  return getRefusalCode(deal, userId, action) === undefined;
}

/** Returns what `userId` can do now, the most important action first. */
export function getAvailableActions(deal: Deal, userId: string): DealAction[] {
  return DEAL_ACTIONS.filter((action) => isActionAvailable(deal, userId, action));
}

/** Whether the offer, proof, paper or request that the user saw is still the current one. */
function isTargetCurrent(deal: Deal, command: DealCommandOf<DealAction>): boolean {
  if ("offerId" in command) return command.offerId === deal.currentOfferId;
  if ("proofId" in command) return deal.pendingProofIds.includes(command.proofId);
  if ("proposalId" in command) return command.proposalId === deal.shipDate?.id;
  if ("problemId" in command) return command.problemId === deal.problem?.id;
  if ("requestId" in command) return command.requestId === deal.cancelRequest?.id;
  if ("paperId" in command) {
    return deal.papers.some(({ id, revision }) => id === command.paperId && revision === command.revision);
  }
  return true;
}

export function assertCommandAllowed(deal: Deal, userId: string, command: DealCommandOf<DealAction>): void {
  const code = getRefusalCode(deal, userId, command.type);
  if (code)
    throw new AppError(code, `${command.type} is not available to userId=${userId} on dealId=${deal.id}`);
  if (!isTargetCurrent(deal, command)) {
    throw new AppError(
      "dealChanged",
      `${command.type} names a target that is not current on dealId=${deal.id}`,
    );
  }
}
