import { DELETED_TRADER } from "../users";
import { ACTIVE_DEAL_STATUSES, isBeforePayment, type Deal } from "./deal";
import { SYSTEM_ACTOR_ID, type DealEventContent } from "./events";
import { buildCancellationStep } from "./steps/cancellationSteps";
import { buildCompletionStep } from "./steps/deliverySteps";
import { applyStep, type DealChange, type Step } from "./steps/step";
import { getUnavailableItemIds, type StockItems } from "./stock";

// Each change here returns undefined when there is nothing to do, so a repeated trigger acts once.

function applySystemStep(deal: Deal, step: Step, now: number, actorId = SYSTEM_ACTOR_ID): DealChange {
  return applyStep(deal, step, { eventId: `system_${deal.eventCount + 1}`, actorId, now });
}

/** Reminds the buyer of a shipped deal, or completes it, once the time for that has come. */
export function applyDealDeadline(deal: Deal, now: number): DealChange | undefined {
  const { autoCompleteAt, nextSweepAt } = deal;
  if (autoCompleteAt === undefined || nextSweepAt === undefined || now < nextSweepAt) return undefined;
  if (now >= autoCompleteAt) return applySystemStep(deal, buildCompletionStep("autoCompleted"), now);
  const event: DealEventContent = { type: "completionReminder", payload: { autoCompleteAt } };
  return applySystemStep(deal, { changes: { nextSweepAt: autoCompleteAt }, event }, now);
}

/** Records that the open offer can no longer be filled, or that it can be filled again. */
export function applyStockCheck(deal: Deal, items: StockItems, now: number): DealChange | undefined {
  if (deal.currentOfferState !== "open") return undefined;
  const itemIds = getUnavailableItemIds(deal.items, items);
  if (itemIds.join() === deal.unavailableItemIds.join()) return undefined;
  const event: DealEventContent =
    itemIds.length > 0
      ? { type: "stockUnavailable", payload: { itemIds } }
      : { type: "stockRestored", payload: {} };
  return applySystemStep(deal, { changes: { unavailableItemIds: itemIds }, event }, now);
}

/** Removes a party's name from a deal, and cancels the deal if it is not paid. */
export function applyPartyDeletion(previous: Deal, userId: string, now: number): DealChange | undefined {
  if (previous.parties[userId].isDeleted) return undefined;
  const deal = { ...previous, parties: { ...previous.parties, [userId]: DELETED_TRADER } };
  if (!ACTIVE_DEAL_STATUSES.includes(deal.status)) return { deal };
  const step: Step = isBeforePayment(deal)
    ? buildCancellationStep(deal, "cancelledByDeletion", { byUserId: userId, reason: "" })
    : { changes: {}, event: { type: "partyDeleted", payload: {} } };
  return applySystemStep(deal, step, now, userId);
}
