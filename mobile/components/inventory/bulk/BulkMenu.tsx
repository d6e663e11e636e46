import Ellipsis from "lucide-react-native/icons/ellipsis";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MenuSheet, type MenuAction } from "@/components/core";
import { useSetItemsListed } from "@/hooks/inventory/useItemActions";
import { useItemDeletion } from "@/hooks/inventory/useItemDeletion";
import { useIsOnline } from "@/hooks/useIsOnline";

import { DeletionRefusalSheet } from "../DeletionRefusalSheet";
import { BulkActionButton } from "./BulkActionButton";
import type { BulkActionProps } from "./bulkActionProps";

/** The "More" action of a selection: list, unlist and delete. */
export function BulkMenu({ items, onDone }: BulkActionProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const setListed = useSetItemsListed();
  const deletion = useItemDeletion(onDone);
  const actions: MenuAction[] = [
    {
      icon: Eye,
      title: t("inventory.selection.list"),
      hint: t("inventory.selection.listHint"),
      onPress: () => setListed.mutate({ items, listed: true }, { onSuccess: onDone }),
    },
    {
      icon: EyeOff,
      title: t("inventory.selection.unlist"),
      onPress: () => setListed.mutate({ items, listed: false }, { onSuccess: onDone }),
    },
    {
      icon: Trash,
      tone: "danger",
      title: t("common.delete"),
      onPress: () => deletion.requestDeletion(items),
    },
  ];
  const offlineState = !isOnline && { isDisabled: true, hint: t("common.offline") };
  return (
    <>
      <BulkActionButton
        icon={Ellipsis}
        label={t("common.more")}
        isDisabled={items.length === 0}
        isLoading={setListed.isPending || deletion.isPending}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        title={t("inventory.selection.size", { size: items.length })}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={actions.map((action) => ({ ...action, ...offlineState }))}
      />
      {deletion.refusal && <DeletionRefusalSheet refusal={deletion.refusal} onClose={onDone} />}
    </>
  );
}
