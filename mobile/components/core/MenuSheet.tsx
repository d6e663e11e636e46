import { useRef, type ReactElement } from "react";
import { Platform, View } from "react-native";

import { ListRow, type ListRowProps } from "./ListRow";
import { Sheet } from "./Sheet";

export interface MenuAction extends Pick<ListRowProps, "icon" | "title" | "hint" | "tone" | "isDisabled"> {
  onPress(): void;
}

interface MenuSheetProps {
  title: string;
  isOpen: boolean;
  onClose(): void;
  actions: MenuAction[];
}

/** A sheet of actions that closes when one is chosen. Keep it mounted while it closes. */
export function MenuSheet({ actions, ...sheetProps }: MenuSheetProps): ReactElement {
  const deferredAction = useRef<MenuAction>(undefined);

  function chooseAction(action: MenuAction): void {
    sheetProps.onClose();
    // iOS cannot present a picker or another modal until this one has been dismissed.
    if (Platform.OS === "ios") deferredAction.current = action;
    else action.onPress();
  }

  function runDeferredAction(): void {
    deferredAction.current?.onPress();
    deferredAction.current = undefined;
  }

  return (
    <Sheet {...sheetProps} onDismiss={runDeferredAction}>
      <View className="-mx-4">
        {actions.map((action) => (
          <ListRow key={action.title} {...action} trailing={null} onPress={() => chooseAction(action)} />
        ))}
      </View>
    </Sheet>
  );
}
