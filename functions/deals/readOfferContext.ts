import {
  AppError,
  getConversationId,
  getLineItemIds,
  STOCK_ITEM_FIELDS,
  toTraderSummary,
  type Deal,
  type DealCommandContext,
  type DealLine,
  type TraderSummary,
} from "@hatchport/domain";
import type { Transaction } from "firebase-admin/firestore";

import { getBlockRef, getConversationRef, getUserRef } from "../chat/references";
import { decodeSnapshot } from "../common/firestore";
import { getItemRef } from "../inventory/references";
import { decodeStockItems, selectVisibleItems } from "./readStock";

type OfferContext = Pick<DealCommandContext, "items" | "isBlocked"> & Pick<Deal, "parties">;

/** Reads outside the transaction: a conversation is never deleted, and a lock would hold up its chat triggers. */
async function isConversationOpen(conversationId: string): Promise<boolean> {
  return (await getConversationRef(conversationId).get()).exists;
}

/** Reads, in one round trip, what a new offer with `lines` is checked against. */
export async function readOfferContext(
  transaction: Transaction,
  actorId: string,
  deal: Pick<Deal, "sellerId" | "buyerId"> & Partial<Deal>,
  lines: DealLine[],
): Promise<OfferContext> {
  const { sellerId, buyerId, itemIds = [] } = deal;
  const conversationId = getConversationId(sellerId, buyerId);
  const [hasConversation, [sellerProfile, buyerProfile, sellerBlock, buyerBlock, ...items]] =
    await Promise.all([
      deal.conversationId !== undefined || isConversationOpen(conversationId),
      transaction.getAll(
        getUserRef(sellerId),
        getUserRef(buyerId),
        getBlockRef(sellerId, buyerId),
        getBlockRef(buyerId, sellerId),
        ...getLineItemIds(lines).map(getItemRef),
        { fieldMask: ["displayName", "country", ...STOCK_ITEM_FIELDS] },
      ),
    ]);
  const seller = decodeSnapshot<TraderSummary>(sellerProfile);
  const buyer = decodeSnapshot<TraderSummary>(buyerProfile);
  if (!hasConversation || !seller || !buyer) {
    throw new AppError("notFound", `conversationId=${conversationId} or one of its members does not exist`);
  }
  return {
    parties: { [sellerId]: toTraderSummary(seller), [buyerId]: toTraderSummary(buyer) },
    isBlocked: sellerBlock.exists || buyerBlock.exists,
    items: await selectVisibleItems(decodeStockItems(items), actorId, { conversationId, itemIds }),
  };
}
