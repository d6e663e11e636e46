import { getCompletionSchedule } from "../autoCompletion";
import type { DealAction, DealCommandOf } from "../commands";
import type { Deal } from "../deal";
import { hashDealEvent } from "../eventChain";
import type { DealEvent, DealEventContent, UnhashedDealEvent } from "../events";
import type { DealFile } from "../fields";
import type { Offer } from "../offer";
import type { PaymentProof } from "../payments";
import { getStockEffect, type StockEffect, type StockItems } from "../stock";
import { getWaitingPartyIds } from "../waiting";

/** What the server looks up for a command, so that the rules themselves do no I/O. */
export interface DealCommandContext {
  actorId: string;
  now: number;
  /** The items on the lines of a new offer. */
  items: StockItems;
  /** The files of `getCommandFileUrls`, in the same order. */
  files: DealFile[];
  isProofReused: boolean;
  /** Whether either party has blocked the other. */
  isBlocked: boolean;
}

interface SubdocumentWrites {
  newOffer?: Offer;
  offerUpdate?: Pick<Offer, "id" | "state">;
  newProof?: PaymentProof;
  proofUpdate?: Pick<PaymentProof, "id" | "acknowledged" | "receivedMinor" | "rejectionReason">;
}

/** What one command does, before the derived fields and the event's hash are added. */
export interface Step extends SubdocumentWrites {
  changes: Partial<Deal>;
  event: DealEventContent;
}

/** Everything that one transaction writes. Only putting a deal aside and back has no event. */
export interface DealChange extends SubdocumentWrites {
  deal: Deal;
  event?: DealEvent;
  stockEffect?: StockEffect;
}

export type LoggedAction = Exclude<DealAction, "archiveDeal" | "unarchiveDeal">;

export type StepBuilder<Action extends LoggedAction> = (
  deal: Deal,
  command: DealCommandOf<Action>,
  context: DealCommandContext,
) => Step;

/** A builder runs only after `assertCommandAllowed`, so it can rely on the conditions of its transition. */
export type StepBuilders = { [Action in LoggedAction]: StepBuilder<Action> };

/** Applies a step, recomputes the derived fields and appends the event to the hash chain. */
export function applyStep(
  previous: Deal,
  { changes, event: content, ...writes }: Step,
  { eventId, actorId, now }: { eventId: string; actorId: string; now: number },
): DealChange {
  const deal: Deal = { ...previous, ...changes, archivedByIds: [] };
  const event: UnhashedDealEvent = {
    ...content,
    id: eventId,
    dealId: deal.id,
    actorId,
    sequence: previous.eventCount + 1,
    status: deal.status,
    // The clocks of two server instances can differ, and the log must not run backwards.
    at: Math.max(now, previous.lastEventAt),
    previousHash: previous.lastEventHash,
  };
  const hash = hashDealEvent(event);
  return {
    ...writes,
    event: { ...event, hash },
    stockEffect: getStockEffect(previous.status, deal.status),
    deal: {
      ...deal,
      ...getCompletionSchedule(deal, event.at),
      dueMinor: deal.status === "agreed" ? deal.totalMinor - deal.paidMinor : 0,
      waitingOnIds: getWaitingPartyIds(deal),
      eventCount: event.sequence,
      lastEventHash: hash,
      lastEventAt: event.at,
      updatedAt: event.at,
    },
  };
}
