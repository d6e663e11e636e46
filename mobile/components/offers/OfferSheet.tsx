import type { InventoryItem, ListingRef } from "@hatchport/domain";
import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { DealCommandInput } from "@/hooks/deals/useDealCommand";
import type { ParsedOffer } from "@/hooks/offers/offerFormSchema";
import { createNewOfferValues } from "@/hooks/offers/offerFormValues";
import { useOfferForm } from "@/hooks/offers/useOfferForm";
import { useProfile } from "@/hooks/useAppContext";
import { showToast } from "@/hooks/useOverlays";

import { ListedItemLoader } from "./form/ListedItemLoader";
import { OfferFields } from "./form/OfferFields";
import { OfferFormSheet } from "./form/OfferFormSheet";

interface OfferSheetProps {
  otherUserId: string;
  /** The initial lines. All must belong to the same one of the two parties. */
  items?: InventoryItem[];
  listing?: ListingRef;
  /** Called after `onClose`. */
  onSent?(dealId: string): void;
  onClose(): void;
}

/** Starts a deal with its first offer. It is open for as long as it is mounted. */
export function OfferSheet({
  otherUserId,
  items = [],
  listing,
  onSent,
  onClose,
}: OfferSheetProps): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const [initialValues] = useState(() => createNewOfferValues(profile, items, listing));
  const form = useOfferForm(initialValues);
  const [loadingItemId, setLoadingItemId] = useState(items.length === 0 ? listing?.itemId : undefined);

  const handleItemLoad = useCallback(
    (item: InventoryItem) => {
      form.reset(createNewOfferValues(profile, [item]));
      setLoadingItemId(undefined);
    },
    [form, profile],
  );

  function buildCommand({ role, currency, terms }: ParsedOffer): DealCommandInput {
    const [sellerId, buyerId] = role === "seller" ? [profile.id, otherUserId] : [otherUserId, profile.id];
    return { type: "createDeal", sellerId, buyerId, currency, terms };
  }

  return (
    <OfferFormSheet
      title={t("offers.title")}
      form={form}
      buildCommand={buildCommand}
      isLoading={loadingItemId !== undefined}
      onSent={onSent ?? (() => showToast({ message: t("offers.sent") }))}
      onClose={onClose}
    >
      {loadingItemId ? (
        <ListedItemLoader itemId={loadingItemId} title={listing?.title ?? ""} onLoad={handleItemLoad} />
      ) : (
        <OfferFields isFirstOffer form={form} otherUserId={otherUserId} />
      )}
    </OfferFormSheet>
  );
}
