import { DEAL_LIMITS, MAX_ITEMS_PER_SHARE } from "@hatchport/domain";
import Banknote from "lucide-react-native/icons/banknote";
import Send from "lucide-react-native/icons/send";
import Tag from "lucide-react-native/icons/tag";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { showToast } from "@/hooks/useOverlays";

import { BulkActionButton } from "./BulkActionButton";
import type { BulkActionProps } from "./bulkActionProps";
import { BulkMenu } from "./BulkMenu";
import { BulkOfferSheet } from "./BulkOfferSheet";
import { RepriceSheet } from "./RepriceSheet";
import { ShareItemsSheet } from "./ShareItemsSheet";

const ACTIONS = [
  { name: "offer", icon: Tag, ActionSheet: BulkOfferSheet, maxCount: DEAL_LIMITS.lineCount },
  { name: "share", icon: Send, ActionSheet: ShareItemsSheet, maxCount: MAX_ITEMS_PER_SHARE },
  { name: "reprice", icon: Banknote, ActionSheet: RepriceSheet, maxCount: Infinity },
] as const;

type BulkAction = (typeof ACTIONS)[number];

export function BulkActions({ items, onDone }: BulkActionProps): ReactElement {
  const { t } = useTranslation();
  const [openAction, setOpenAction] = useState<BulkAction>();

  function startAction(action: BulkAction): void {
    if (items.length <= action.maxCount) setOpenAction(action);
    else showToast({ message: t("inventory.selection.tooMany", { max: action.maxCount }), isError: true });
  }

  return (
    <View className="flex-row">
      {ACTIONS.map((action) => (
        <BulkActionButton
          key={action.name}
          icon={action.icon}
          label={t(`inventory.selection.${action.name}`)}
          isDisabled={items.length === 0}
          onPress={() => startAction(action)}
        />
      ))}
      <BulkMenu items={items} onDone={onDone} />
      {openAction && (
        <openAction.ActionSheet items={items} onDone={onDone} onClose={() => setOpenAction(undefined)} />
      )}
    </View>
  );
}
