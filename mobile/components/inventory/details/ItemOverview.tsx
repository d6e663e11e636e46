import type { InventoryItem } from "@hatchport/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DetailPanel, LabeledValue, LinkedText, Text, Title } from "@/components/core";
import { useItemTexts } from "@/hooks/inventory/useItemTexts";
import { useProfile } from "@/hooks/useAppContext";
import { useLanguage } from "@/hooks/useLanguage";
import { formatCalendarDate } from "@/utils/dateFormat";

import { ItemStatusPill } from "../ItemStatusPill";
import { ItemGallery } from "./ItemGallery";
import { TranslatedDescription } from "./TranslatedDescription";

function ItemDescription({ item }: { item: InventoryItem }): ReactElement | null {
  const isOwn = useProfile().id === item.ownerId;
  if (!item.description) return null;
  if (isOwn) return <LinkedText color="secondary">{item.description}</LinkedText>;
  return <TranslatedDescription itemId={item.id} ownerId={item.ownerId} description={item.description} />;
}

/** Everything about an item that both its owner and a buyer see. */
export function ItemOverview({ item }: { item: InventoryItem }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { title, price } = useItemTexts(item);
  const details = [
    ["species", item.species],
    ["morph", item.morph],
    ["sex", t(`inventory.sex.${item.sex}`)],
    ["hatchDate", item.hatchDate && formatCalendarDate(item.hatchDate, language)],
    ["quantity", String(item.quantity)],
    ["groupSize", item.groupSize?.toString()],
    ["animalId", item.animalId],
  ] as const;
  const unitText = item.groupSize ? t("inventory.perGroup") : item.quantity > 1 && t("inventory.perAnimal");
  return (
    <>
      <ItemGallery item={item} />
      <View className="gap-1">
        <Title maxLargeLength={56}>{title}</Title>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="heading" color={item.priceMinor > 0 ? "accent" : "muted"}>
            {price}
            {unitText && <Text variant="caption" color="muted">{` ${unitText}`}</Text>}
          </Text>
          <ItemStatusPill item={item} />
        </View>
      </View>
      <ItemDescription item={item} />
      <DetailPanel>
        {details.map(([field, value]) =>
          value ? <LabeledValue key={field} label={t(`inventory.fields.${field}`)} value={value} /> : null,
        )}
      </DetailPanel>
    </>
  );
}
