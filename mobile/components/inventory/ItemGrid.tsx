import type { InventoryItem } from "@hatchport/domain";
import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useMemo, useRef, type ReactElement } from "react";
import { View } from "react-native";

import { FLOATING_BUTTON_CLEARANCE, List, LoadableView, Skeleton } from "@/components/core";
import { GUTTER } from "@/constants/tokens";
import type { LocalList } from "@/hooks/useLocalQuery";

import { ItemCard, type ItemCardProps } from "./ItemCard";

const CELL_STYLE = { padding: 6 };
const CONTENT_STYLE = {
  paddingHorizontal: GUTTER - CELL_STYLE.padding,
  paddingBottom: FLOATING_BUTTON_CLEARANCE,
};
const SKELETON_CARD_COUNT = 4;

function GridSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="flex-row flex-wrap" style={CONTENT_STYLE}>
        {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
          <View key={index} className="w-1/2" style={CELL_STYLE}>
            <View className="h-52 rounded-card bg-line" />
          </View>
        ))}
      </View>
    </Skeleton>
  );
}

interface GridRow {
  id: string;
  items: InventoryItem[];
}

/** Pairs the items, so that flexbox gives both cards of a row the same height in one layout pass. */
function buildRows(items: InventoryItem[]): GridRow[] {
  return items.flatMap(({ id }, index) =>
    index % 2 === 0 ? { id, items: items.slice(index, index + 2) } : [],
  );
}

interface ItemGridProps extends Pick<ItemCardProps, "onPress" | "onLongPress"> {
  items: LocalList<InventoryItem>;
  /** Turns the cards into checkboxes. */
  selectedItems?: ReadonlyMap<string, InventoryItem>;
  emptyState: ReactElement;
  /** Scrolls with the cards, and stays mounted while they load. */
  header?: ReactElement;
  /** The grid scrolls to the top whenever this value changes. */
  scrollKey?: unknown;
}

/** Two columns of item cards that load more as the user scrolls. */
export function ItemGrid({
  items,
  selectedItems,
  emptyState,
  header,
  scrollKey,
  ...cardProps
}: ItemGridProps): ReactElement {
  const listRef = useRef<FlashListRef<GridRow>>(null);
  const rows = useMemo(() => buildRows(items.data ?? []), [items.data]);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollKey]);
  return (
    <View className="flex-1 overflow-hidden">
      <List
        ref={listRef}
        data={rows}
        // Without cards, a keyboard has nothing else to focus in order to scroll.
        tabIndex={rows.length === 0 ? 0 : undefined}
        extraData={selectedItems}
        renderItem={({ item: row }) => (
          <View className="flex-row">
            {row.items.map((item, index) => (
              <View key={index} className="w-1/2" style={CELL_STYLE}>
                <ItemCard item={item} isSelected={selectedItems?.has(item.id)} {...cardProps} />
              </View>
            ))}
          </View>
        )}
        onEndReached={items.loadMore}
        contentContainerStyle={CONTENT_STYLE}
        ListHeaderComponent={
          <View style={{ marginHorizontal: -CONTENT_STYLE.paddingHorizontal }}>
            {header}
            <LoadableView state={items} skeleton={<GridSkeleton />}>
              {() => rows.length === 0 && emptyState}
            </LoadableView>
          </View>
        }
      />
    </View>
  );
}
