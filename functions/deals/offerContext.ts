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
import type { DocumentReference, DocumentSnapshot } from "firebase-admin/firestore";

import { getBlockRef, getUserRef } from "../chat/references";
import { decodeSnapshot } from "../common/firestore";
import { getItemRef } from "../inventory/references";
import { decodeStockItems, selectVisibleItems } from "./readStock";

type OfferContext = Pick<DealCommandContext, "items" | "isBlocked"> & Pick<Deal, "parties">;
type OfferDeal = Pick<Deal, "sellerId" | "buyerId"> & { itemIds?: string[] };

/** The fields that `buildOfferContext` uses. */
export const OFFER_CONTEXT_FIELDS = ["displayName", "country", ...STOCK_ITEM_FIELDS];

/** Returns the documents that an offer with `lines` is checked against. */
export function getOfferContextRefs(
  { sellerId, buyerId }: OfferDeal,
  lines: DealLine[],
): DocumentReference[] {
  return [
    getUserRef(sellerId),
    getUserRef(buyerId),
    getBlockRef(sellerId, buyerId),
    getBlockRef(buyerId, sellerId),
    ...getLineItemIds(lines).map(getItemRef),
  ];
}

/** `snapshots` are those of `getOfferContextRefs`, in the same order. */
export async function buildOfferContext(
  snapshots: DocumentSnapshot[],
  actorId: string,
  { sellerId, buyerId, itemIds = [] }: OfferDeal,
): Promise<OfferContext> {
  const [sellerProfile, buyerProfile, sellerBlock, buyerBlock, ...items] = snapshots;
  const seller = decodeSnapshot<TraderSummary>(sellerProfile);
  const buyer = decodeSnapshot<TraderSummary>(buyerProfile);
  if (!seller || !buyer)
    throw new AppError("notFound", `sellerId=${sellerId} or buyerId=${buyerId} has no profile`);
  const conversationId = getConversationId(sellerId, buyerId);
  return {
    parties: { [sellerId]: toTraderSummary(seller), [buyerId]: toTraderSummary(buyer) },
    isBlocked: sellerBlock.exists || buyerBlock.exists,
    items: await selectVisibleItems(decodeStockItems(items), actorId, { conversationId, itemIds }),
  };
}
