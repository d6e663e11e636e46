import {
  AppError,
  getConversationId,
  getLineItemIds,
  toTraderSummary,
  type Deal,
  type DealCommandContext,
  type DealLine,
  type User,
} from "@hatchport/domain";
import type { Transaction } from "firebase-admin/firestore";

import { getBlockRef, getConversationRef, getUserRef } from "../chat/references";
import { decodeSnapshot } from "../common/firestore";
import { getItemRef } from "../inventory/references";
import { decodeStockItems, selectVisibleItems } from "./readStock";

type OfferContext = Pick<DealCommandContext, "items" | "isBlocked"> & Pick<Deal, "parties">;

/** Reads, in one round trip, what a new offer with `lines` is checked against. */
export async function readOfferContext(
  transaction: Transaction,
  actorId: string,
  { sellerId, buyerId, itemIds = [] }: { sellerId: string; buyerId: string; itemIds?: string[] },
  lines: DealLine[],
): Promise<OfferContext> {
  const conversationId = getConversationId(sellerId, buyerId);
  const [conversation, [sellerProfile, buyerProfile, sellerBlock, buyerBlock, ...items]] = await Promise.all([
    // A conversation is never deleted, and locking it would hold up the trigger of each chat message.
    getConversationRef(conversationId).get(),
    transaction.getAll(
      getUserRef(sellerId),
      getUserRef(buyerId),
      getBlockRef(sellerId, buyerId),
      getBlockRef(buyerId, sellerId),
      ...getLineItemIds(lines).map(getItemRef),
    ),
  ]);
  const seller = decodeSnapshot<User>(sellerProfile);
  const buyer = decodeSnapshot<User>(buyerProfile);
  if (!conversation.exists || !seller || !buyer) {
    throw new AppError("notFound", `conversationId=${conversationId} or one of its members does not exist`);
  }
  return {
    parties: { [sellerId]: toTraderSummary(seller), [buyerId]: toTraderSummary(buyer) },
    isBlocked: sellerBlock.exists || buyerBlock.exists,
    items: await selectVisibleItems(decodeStockItems(items), actorId, { conversationId, itemIds }),
  };
}
