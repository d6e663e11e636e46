import { useFocusEffect } from "expo-router";
import X from "lucide-react-native/icons/x";
import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Platform, View } from "react-native";

import { Button, IconButton, Text } from "@/components/core";
import { useLoadMatchingItems } from "@/hooks/inventory/useInventory";
import type { ItemSelection } from "@/hooks/inventory/useItemSelection";
import type { InventoryFilter } from "@/services/inventory/inventoryQueries";

import { BulkActions } from "./BulkActions";

interface SelectionBarProps {
  selection: ItemSelection;
  /** "Select all" adds every item that matches it. */
  filter: InventoryFilter;
}

export function SelectionBar({ selection, filter }: SelectionBarProps): ReactElement {
  const { t } = useTranslation();
  const { itemsById, addItems, clearItems } = selection;
  const loadMatches = useLoadMatchingItems();

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "android") return undefined;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        clearItems();
        return true;
      });
      return () => subscription.remove();
    }, [clearItems]),
  );

  return (
    <View testID="selection-bar" className="border-t border-line bg-surface px-2 pb-1">
      <View className="flex-row items-center gap-1">
        <IconButton icon={X} label={t("common.cancel")} onPress={clearItems} />
        <Text variant="heading" aria-live="polite" className="flex-1">
          {t("inventory.selection.size", { size: itemsById.size })}
        </Text>
        <Button
          variant="text"
          label={t("inventory.selection.all")}
          isLoading={loadMatches.isPending}
          onPress={() => loadMatches.mutate(filter, { onSuccess: addItems })}
        />
      </View>
      <BulkActions items={[...itemsById.values()]} onDone={clearItems} />
    </View>
  );
}
