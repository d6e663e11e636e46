import { applyStockCheck, decodeDocument, type Deal, type DealEvent } from "@hatchport/domain";

import { updateDeal } from "./commitDealChange";
import { buildItemSaleQueries } from "./itemSaleQueries";
import { readStockItems } from "./readStock";
import { getDealRef } from "./references";

/** Marks each open offer on `itemIds` that can no longer be filled, and unmarks each that can again. */
export async function refreshOpenOffers(sellerId: string, itemIds: string[]): Promise<void> {
  const dealIds = new Set<string>();
  for (const sales of buildItemSaleQueries(sellerId, itemIds)) {
    const { docs } = await sales.where("currentOfferState", "==", "open").select().get();
    for (const { id } of docs) dealIds.add(id);
  }
  await Promise.all(
    [...dealIds].map((dealId) =>
      updateDeal(dealId, async (deal, transaction) =>
        applyStockCheck(deal, await readStockItems(transaction, deal.itemIds), Date.now()),
      ),
    ),
  );
}

/** Agreeing and cancelling change what is available to the seller's other deals. */
export async function refreshCompetingOffers(event: DealEvent): Promise<void> {
  const isRelease = "fromStatus" in event.payload && event.payload.fromStatus !== "negotiating";
  if (event.type !== "offerAccepted" && !isRelease) return;
  const { sellerId, itemIds } = decodeDocument<Deal>(await getDealRef(event.dealId).get());
  await refreshOpenOffers(sellerId, itemIds);
}
