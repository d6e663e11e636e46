import { getConversationId } from "../chat";
import { AppError } from "../common";
import type { DealAction, DealCommandOf } from "./commands";
import { getDealRole, type Deal } from "./deal";
import { CANCELLATION_STEPS } from "./steps/cancellationSteps";
import { DELIVERY_STEPS } from "./steps/deliverySteps";
import { INSTRUCTION_STEPS } from "./steps/instructionSteps";
import { buildOfferStep, OFFER_STEPS } from "./steps/offerSteps";
import { PAPER_STEPS } from "./steps/paperSteps";
import { PAYMENT_STEPS } from "./steps/paymentSteps";
import { SHIPPING_STEPS } from "./steps/shippingSteps";
import {
  applyStep,
  type DealChange,
  type DealCommandContext,
  type LoggedAction,
  type StepBuilder,
  type StepBuilders,
} from "./steps/step";
import { assertCommandAllowed } from "./transitions";
import { getWaitingPartyIds } from "./waiting";

const STEP_BUILDERS: StepBuilders = {
  ...OFFER_STEPS,
  ...INSTRUCTION_STEPS,
  ...PAYMENT_STEPS,
  ...PAPER_STEPS,
  ...SHIPPING_STEPS,
  ...DELIVERY_STEPS,
  ...CANCELLATION_STEPS,
};

/** Returns a new deal with its first offer. */
export function applyDealCreation(
  command: DealCommandOf<"createDeal">,
  parties: Deal["parties"],
  context: DealCommandContext,
): DealChange {
  const { dealId, clientId, sellerId, buyerId, currency } = command;
  const { actorId, now } = context;
  if (sellerId === buyerId || !getDealRole(command, actorId)) {
    throw new AppError("forbidden", `actorId=${actorId} must be exactly one of sellerId and buyerId`);
  }
  const deal: Deal = {
    id: dealId,
    conversationId: getConversationId(sellerId, buyerId),
    sellerId,
    buyerId,
    partyIds: [sellerId, buyerId],
    parties,
    isCrossBorder: parties[sellerId].country !== parties[buyerId].country,
    status: "negotiating",
    items: [],
    itemIds: [],
    currency,
    totalMinor: 0,
    shippingTerms: "",
    currentOfferId: clientId,
    currentOfferAuthorId: actorId,
    currentOfferState: "open",
    offerCount: 0,
    unavailableItemIds: [],
    paidMinor: 0,
    dueMinor: 0,
    pendingProofIds: [],
    proofCount: 0,
    papers: [],
    waitingOnIds: [],
    archivedByIds: [],
    eventCount: 0,
    lastEventHash: "",
    lastEventAt: now,
    createdAt: now,
    updatedAt: now,
  };
  return applyStep(deal, buildOfferStep(deal, command, context), { eventId: clientId, actorId, now });
}

/** Writes no event, so that a record exported just before keeps the deal's fingerprint. */
function setArchived(previous: Deal, userId: string, isArchived: boolean): DealChange {
  const otherIds = previous.archivedByIds.filter((id) => id !== userId);
  const deal = { ...previous, archivedByIds: isArchived ? [...otherIds, userId] : otherIds };
  return { deal: { ...deal, waitingOnIds: getWaitingPartyIds(deal) } };
}

/** Returns what `command` changes, or throws the `AppError` with which it is refused. */
export function applyDealCommand(
  deal: Deal,
  command: DealCommandOf<DealAction>,
  context: DealCommandContext,
): DealChange {
  const { actorId, now } = context;
  assertCommandAllowed(deal, actorId, command);
  if (command.type === "archiveDeal" || command.type === "unarchiveDeal") {
    return setArchived(deal, actorId, command.type === "archiveDeal");
  }
  const buildStep = STEP_BUILDERS[command.type] as StepBuilder<LoggedAction>;
  return applyStep(deal, buildStep(deal, command, context), { eventId: command.clientId, actorId, now });
}
