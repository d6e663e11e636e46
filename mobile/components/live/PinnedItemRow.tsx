import { getAvailableQuantity, toListingRef, type InventoryItem, type PinnedItem } from "@hatchport/domain";
import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { StatusPill, Text } from "@/components/core";
import { ItemCover } from "@/components/inventory/ItemCover";
import { ItemStatusPill } from "@/components/inventory/ItemStatusPill";
import { MediaImage } from "@/components/media/MediaImage";
import { useItem } from "@/hooks/inventory/useItem";
import { useSession } from "@/hooks/useAppContext";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

const ROW_CLASS = "flex-row items-center gap-2.5 rounded-card bg-surface p-2";
const COVER_CLASS = "h-14 w-14 rounded-input";

interface PinnedItemRowProps {
  pinnedItem: PinnedItem;
  onMakeOffer(item: InventoryItem): void;
  /** Shown instead of "Make offer" to someone who cannot make one. */
  children?: ReactNode;
}

/** A pinned animal with its current price and status. Once it is unlisted, only the pin's copy is shown. */
export function PinnedItemRow({ pinnedItem, onMakeOffer, children }: PinnedItemRowProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const formatMoney = useMoneyFormat();
  const item = useItem(pinnedItem.itemId).data;
  const { title, priceMinor, currency } = item ? toListingRef(item) : pinnedItem;
  const hasStatus = item === null || (item && (item.status !== "available" || !item.listed));
  const details = (
    <>
      {item ? (
        <ItemCover item={item} className={COVER_CLASS} />
      ) : (
        <MediaImage url={item === null ? undefined : pinnedItem.imageUrl} className={COVER_CLASS} />
      )}
      <View className="flex-1">
        <Text variant="label" numberOfLines={hasStatus ? 1 : 2}>
          {title}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          {priceMinor !== undefined && currency !== undefined && (
            <Text variant="strong" color="accent">
              {formatMoney(priceMinor, currency)}
            </Text>
          )}
          {item && hasStatus && <ItemStatusPill item={item} />}
          {item === null && <StatusPill tone="neutral" label={t("live.pin.unavailable")} />}
        </View>
      </View>
    </>
  );

  if (!item || item.ownerId === userId || getAvailableQuantity(item) === 0) {
    return (
      <View testID="pinned-item" className={ROW_CLASS}>
        {details}
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      testID="pinned-item"
      onPress={() => onMakeOffer(item)}
      className={clsx(ROW_CLASS, "active:opacity-80")}
    >
      {details}
      <View className="min-h-11 max-w-28 justify-center rounded-full bg-primary px-3.5">
        <Text variant="label" color="on-primary" className="text-center">
          {t("live.pin.makeOffer")}
        </Text>
      </View>
    </Pressable>
  );
}
