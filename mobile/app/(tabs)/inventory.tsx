import { router } from "expo-router";
import ListChecks from "lucide-react-native/icons/list-checks";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FloatingButton, IconButton, SearchField } from "@/components/core";
import { EmptyInventory } from "@/components/inventory/browse/EmptyInventory";
import { InventoryFilters } from "@/components/inventory/browse/InventoryFilters";
import { InventoryMenu } from "@/components/inventory/browse/InventoryMenu";
import { NoMatchingItems } from "@/components/inventory/browse/NoMatchingItems";
import { SelectionBar } from "@/components/inventory/bulk/SelectionBar";
import { ItemGrid } from "@/components/inventory/ItemGrid";
import { useInventory, useIsInventoryEmpty } from "@/hooks/inventory/useInventory";
import { useItemSelection } from "@/hooks/inventory/useItemSelection";
import type { InventoryFilter } from "@/services/inventory/inventoryQueries";

export default function InventoryScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<InventoryFilter>({});
  const items = useInventory(filter);
  const isEmpty = useIsInventoryEmpty();
  const selection = useItemSelection();
  const addAction = { icon: Plus, label: t("inventory.add"), onPress: () => router.push("/new-item") };
  return (
    <View className="flex-1">
      {!isEmpty && (
        <View className="gap-1 pt-3">
          <View className="flex-row items-center pl-gutter pr-2">
            <SearchField
              label={t("inventory.search")}
              value={filter.searchText ?? ""}
              onChange={(searchText) => setFilter({ ...filter, searchText })}
              className="mr-1 flex-1"
            />
            <IconButton
              icon={ListChecks}
              label={t("inventory.selection.start")}
              color={selection.isActive ? "accent" : "ink"}
              onPress={selection.isActive ? selection.clearItems : () => selection.addItems([])}
            />
            <InventoryMenu />
          </View>
          <InventoryFilters filter={filter} onChange={(changes) => setFilter({ ...filter, ...changes })} />
        </View>
      )}
      <ItemGrid
        items={items}
        scrollKey={filter}
        selectedItems={selection.isActive ? selection.itemsById : undefined}
        onPress={selection.isActive ? selection.toggleItem : undefined}
        onLongPress={selection.toggleItem}
        emptyState={
          isEmpty ? (
            <EmptyInventory addAction={addAction} />
          ) : (
            <NoMatchingItems filter={filter} onChange={setFilter} />
          )
        }
      />
      {selection.isActive && <SelectionBar selection={selection} filter={filter} />}
      {!selection.isActive && !isEmpty && <FloatingButton {...addAction} />}
    </View>
  );
}
