import {
  DEFAULT_LANGUAGE,
  SYSTEM_ACTOR_ID,
  type Deal,
  type DealEvent,
  type Message,
} from "@hatchport/domain";

/** Rules refuse an underscore in a client's message id. The padding orders messages of equal `sentAt`. */
export function getDealMessageId({ dealId, sequence }: DealEvent): string {
  return `${dealId}_${String(sequence).padStart(6, "0")}`;
}

/**
 * Returns the chat message that announces `event`. The chat trigger notifies the member who is not its
 * sender, so a system event is sent as the seller in order to reach the buyer.
 */
export function buildDealMessage(deal: Deal, event: DealEvent): Omit<Message, "id" | "sentAt"> {
  const isOffer = event.type === "offerMade" || event.type === "offerCountered";
  return {
    clientId: getDealMessageId(event),
    conversationId: deal.conversationId,
    senderId: event.actorId === SYSTEM_ACTOR_ID ? deal.sellerId : event.actorId,
    kind: isOffer ? "offer" : "system",
    body: "",
    sourceLang: DEFAULT_LANGUAGE,
    translations: {},
    dealId: deal.id,
    offerId: isOffer ? event.payload.offerId : undefined,
    dealEventType: event.type,
    status: "sent",
  };
}
