import type { InventoryItem, PinnedItem } from "@hatchport/domain";
import { useState, type ReactElement } from "react";

import { OfferSheet } from "@/components/offers/OfferSheet";

import { PinnedItemRow } from "./PinnedItemRow";

/** A pinned animal with an offer sheet of its own, for a pin that stays on screen. */
export function PinnedItemCard({
  pinnedItem,
  hostId,
}: {
  pinnedItem: PinnedItem;
  hostId: string;
}): ReactElement {
  const [offerItem, setOfferItem] = useState<InventoryItem>();
  return (
    <>
      <PinnedItemRow pinnedItem={pinnedItem} onMakeOffer={setOfferItem} />
      {offerItem && (
        <OfferSheet otherUserId={hostId} items={[offerItem]} onClose={() => setOfferItem(undefined)} />
      )}
    </>
  );
}
