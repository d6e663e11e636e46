import { useIsFocused } from "@react-navigation/native";
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";
import { Platform } from "react-native";

import { ListCell } from "./ListCell";

/** FlashList would otherwise keep the scroll position when a row moves to the top, and so hide that row. */
const POSITION_OPTIONS = { disabled: true };
/** In a browser, `on-drag` would blur the search field on every scroll event. */
const KEYBOARD_DISMISS_MODE = Platform.OS === "web" ? "none" : "on-drag";

function getRowId(row: { id: string }): string {
  return row.id;
}

/** A virtualized list of rows with ids. */
export function List<Row extends { id: string }>(
  props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> },
): ReactElement {
  // In a browser a covered screen has no height, so its list would load page after page.
  const onEndReached = useIsFocused() ? props.onEndReached : undefined;
  return (
    <FlashList
      CellRendererComponent={ListCell}
      keyExtractor={getRowId}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      maintainVisibleContentPosition={POSITION_OPTIONS}
      {...props}
      onEndReached={onEndReached}
    />
  );
}
