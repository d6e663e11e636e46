import type { InventoryItem } from "@hatchport/domain";
import { clsx } from "clsx";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon, StatusPill, Text } from "@/components/core";
import { useItemTexts } from "@/hooks/inventory/useItemTexts";
import { useUploadJobs } from "@/hooks/media/useUploads";
import { useProfile } from "@/hooks/useAppContext";

import { ItemCover } from "./ItemCover";
import { ItemStatusPill } from "./ItemStatusPill";
import { SEX_ICONS } from "./sexIcons";

export interface ItemCardProps {
  item: InventoryItem;
  /** Defaults to opening the item's details. */
  onPress?(item: InventoryItem): void;
  onLongPress?(item: InventoryItem): void;
  /** Any value but undefined makes the card a checkbox. */
  isSelected?: boolean;
}

function openItem(item: InventoryItem): void {
  router.push(`/item/${item.id}`);
}

function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  return (
    <View
      className={clsx(
        "absolute right-2 top-2 h-7 w-7 items-center justify-center rounded-full border-2 border-white",
        isSelected ? "bg-primary" : "bg-black/30",
      )}
    >
      {isSelected && <Icon icon={Check} color="on-primary" size={16} />}
    </View>
  );
}

/** A photo card that fills the width of its grid cell. */
export const ItemCard = memo(function ItemCard({
  item,
  onPress = openItem,
  onLongPress,
  isSelected,
}: ItemCardProps): ReactElement {
  const { t } = useTranslation();
  const { price, stock } = useItemTexts(item);
  const isUploading = useUploadJobs(item.id).length > 0;
  // Another trader's grid holds only what is for sale, so "Available" would be on nearly every photo.
  const hasStatusPill = useProfile().id === item.ownerId || item.status !== "available";
  const name = item.title || item.morph;
  const details = [item.hatchDate?.slice(0, 4), item.animalId];
  return (
    <Pressable
      testID="item-card"
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-checked={isSelected}
      onPress={() => onPress(item)}
      onLongPress={onLongPress && (() => onLongPress(item))}
      className={clsx(
        "grow overflow-hidden rounded-card border active:opacity-80",
        isSelected ? "border-accent bg-warm" : "border-line bg-surface",
      )}
    >
      <View>
        <ItemCover item={item} className="aspect-[5/4] w-full" />
        <View className="absolute inset-x-2 bottom-2 flex-row">
          {isUploading ? (
            <StatusPill tone="info" label={t("inventory.photosPending")} className="shrink" />
          ) : (
            hasStatusPill && <ItemStatusPill item={item} />
          )}
        </View>
        {stock !== "" && (
          <StatusPill
            label={stock}
            tone="neutral"
            className={clsx(
              "absolute left-2 top-2",
              isSelected === undefined ? "max-w-[90%]" : "max-w-[68%]",
            )}
          />
        )}
        {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
      </View>
      <View className="grow gap-0.5 px-3 pb-3 pt-2.5">
        <Text variant="strong" numberOfLines={2}>
          {name || item.species}
        </Text>
        {name !== "" && (
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {item.species}
          </Text>
        )}
        <View className="flex-row items-center gap-1">
          {item.sex !== "unknown" && (
            <View role="img" aria-label={t(`inventory.sex.${item.sex}`)}>
              <Icon icon={SEX_ICONS[item.sex]} color="muted" size={14} />
            </View>
          )}
          <Text variant="caption" color="muted" numberOfLines={1} className="flex-1">
            {details.filter(Boolean).join(" · ")}
          </Text>
        </View>
        <Text variant="strong" color={item.priceMinor > 0 ? "accent" : "muted"} className="mt-auto pt-0.5">
          {price}
        </Text>
      </View>
    </Pressable>
  );
});
