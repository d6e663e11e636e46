import { getAvailableQuantity, type ListingRef, type Message } from "@hatchport/domain";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StatusPill } from "@/components/core";
import { ItemStatusPill } from "@/components/inventory/ItemStatusPill";
import { useItem } from "@/hooks/inventory/useItem";

import { ListingCard } from "./ListingCard";

interface ItemListingCardProps {
  message: Message;
  listing: ListingRef;
  itemId: string;
}

/** Shows an item as it was shared, with its current status. */
function ItemListingCard({ itemId, ...cardProps }: ItemListingCardProps): ReactElement {
  const { t } = useTranslation();
  const { data: item } = useItem(itemId);
  // The button is present while the item loads, so that the card keeps its height.
  if (item === undefined) return <ListingCard {...cardProps} offerSubject={{ listing: cardProps.listing }} />;
  if (item === null) {
    const status = <StatusPill tone="neutral" label={t("attachments.listing.notListed")} />;
    return <ListingCard {...cardProps} status={status} />;
  }
  return (
    <ListingCard
      {...cardProps}
      status={<ItemStatusPill item={item} />}
      offerSubject={getAvailableQuantity(item) > 0 ? { items: [item] } : undefined}
      onOpenDetails={() => router.push(`/item/${itemId}`)}
    />
  );
}

export function ListingMessage({ message }: { message: Message }): ReactElement | null {
  const listing = message.listingRef;
  if (!listing) return null;
  if (listing.itemId) return <ItemListingCard message={message} listing={listing} itemId={listing.itemId} />;
  return <ListingCard message={message} listing={listing} offerSubject={{ listing }} />;
}
