import type { ReactElement } from "react";
import { View } from "react-native";

import { useModalDismissal } from "@/hooks/useModalDismissal";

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
  const { runAfterDismissal, handleDismiss } = useModalDismissal();

  function chooseAction(action: MenuAction): void {
    sheetProps.onClose();
    runAfterDismissal(action.onPress);
  }

  return (
    <Sheet {...sheetProps} onDismiss={handleDismiss}>
      <View className="-mx-4">
        {actions.map((action) => (
          <ListRow key={action.title} {...action} trailing={null} onPress={() => chooseAction(action)} />
        ))}
      </View>
    </Sheet>
  );
}
