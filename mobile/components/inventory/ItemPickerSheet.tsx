import type { InventoryItem } from "@hatchport/domain";
import Turtle from "lucide-react-native/icons/turtle";
import { useState, type ComponentProps, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, NoMatches, Notice, SearchField, Sheet } from "@/components/core";
import { useInventory } from "@/hooks/inventory/useInventory";
import { useItemSelection } from "@/hooks/inventory/useItemSelection";
import { useTraderItems } from "@/hooks/inventory/useTraderItems";
import { useProfile } from "@/hooks/useAppContext";

import { ItemGrid } from "./ItemGrid";

interface StockGridProps extends Omit<ComponentProps<typeof ItemGrid>, "items"> {
  searchText: string;
}

function OwnStockGrid({ searchText, ...gridProps }: StockGridProps): ReactElement {
  return <ItemGrid items={useInventory({ searchText, status: "available" })} {...gridProps} />;
}

function TraderStockGrid({
  ownerId,
  searchText,
  ...gridProps
}: StockGridProps & { ownerId: string }): ReactElement {
  return <ItemGrid items={useTraderItems(ownerId, searchText)} {...gridProps} />;
}

interface ItemPickerSheetProps {
  ownerId: string;
  /** With 1, a tap picks the item at once. */
  maxCount: number;
  /** Called just before `onClose`. */
  onPick(items: InventoryItem[]): void;
  onClose(): void;
}

/** Picks from the user's own available stock, or from what another trader has listed. */
export function ItemPickerSheet({ ownerId, maxCount, onPick, onClose }: ItemPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOwner = useProfile().id === ownerId;
  const [searchText, setSearchText] = useState("");
  const { itemsById, toggleItem } = useItemSelection();
  const isMultiple = maxCount > 1;

  function pickItems(items: InventoryItem[]): void {
    onPick(items);
    onClose();
  }

  const emptyHint = t(isOwner ? "inventory.picker.emptyOwn" : "inventory.picker.emptyTrader");
  const gridProps: StockGridProps = {
    searchText,
    scrollKey: searchText,
    selectedItems: isMultiple ? itemsById : undefined,
    onPress: isMultiple ? toggleItem : (item) => pickItems([item]),
    emptyState: searchText ? (
      <NoMatches />
    ) : (
      <EmptyState icon={Turtle} title={t("inventory.picker.emptyTitle")} hint={emptyHint} />
    ),
  };
  const footer = isMultiple && (
    <>
      {itemsById.size > maxCount && (
        <Notice tone="warning" message={t("inventory.selection.tooMany", { max: maxCount })} />
      )}
      <Button
        label={t("inventory.picker.confirm", { size: itemsById.size })}
        isDisabled={itemsById.size === 0 || itemsById.size > maxCount}
        onPress={() => pickItems([...itemsById.values()])}
      />
    </>
  );
  return (
    <Sheet
      isOpen
      layout="list"
      title={t(isMultiple ? "inventory.picker.title" : "inventory.picker.singleTitle")}
      onClose={onClose}
      footer={footer}
    >
      <SearchField
        label={t("inventory.search")}
        value={searchText}
        onChange={setSearchText}
        className="mx-gutter mb-2"
      />
      {isOwner ? <OwnStockGrid {...gridProps} /> : <TraderStockGrid ownerId={ownerId} {...gridProps} />}
    </Sheet>
  );
}
