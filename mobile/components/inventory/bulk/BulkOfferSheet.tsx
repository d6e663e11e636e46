import { getAvailableQuantity } from "@hatchport/domain";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/core";
import { OfferSheet } from "@/components/offers/OfferSheet";

import type { BulkSheetProps } from "./bulkActionProps";
import { TraderPickerSheet } from "./TraderPickerSheet";

/** Asks for the buyer, then opens one offer with a line for each available item. */
export function BulkOfferSheet({ items, onDone, onClose }: BulkSheetProps): ReactElement {
  const { t } = useTranslation();
  const [buyerId, setBuyerId] = useState<string>();
  const availableItems = items.filter((item) => getAvailableQuantity(item) > 0);

  function openDeal(dealId: string): void {
    onDone();
    router.push(`/deal/${dealId}`);
  }

  return (
    <TraderPickerSheet
      title={t("inventory.selection.offerTitle")}
      isDisabled={availableItems.length === 0}
      onPick={({ id }) => setBuyerId(id)}
      onClose={onClose}
    >
      {availableItems.length < items.length && (
        <Notice
          tone="warning"
          message={t("inventory.selection.unavailableNotice")}
          className="mx-gutter mb-2"
        />
      )}
      {buyerId && (
        <OfferSheet
          otherUserId={buyerId}
          items={availableItems}
          onSent={openDeal}
          onClose={() => setBuyerId(undefined)}
        />
      )}
    </TraderPickerSheet>
  );
}
