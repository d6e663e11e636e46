import type { DeletionResult, InventoryItem } from "@hatchport/domain";
import { useTranslation } from "react-i18next";

import { deleteItems } from "@/services/inventory/itemService";

import { requestConfirmation, showToast } from "../useOverlays";
import { useSessionMutation } from "../useSessionMutation";

export interface DeletionRefusal extends DeletionResult {
  deletedCount: number;
}

export interface ItemDeletion {
  requestDeletion(items: InventoryItem[]): Promise<void>;
  isPending: boolean;
  /** Set while the user has to be told that active deals prevented a deletion. */
  refusal?: DeletionRefusal;
  dismissRefusal(): void;
}

/** Asks, then deletes. `onDeleted` runs only when every item was deleted. */
export function useItemDeletion(onDeleted: () => void): ItemDeletion {
  const { t } = useTranslation();
  const { mutate, data, variables = [], isPending, reset } = useSessionMutation(deleteItems);

  function finishDeletion({ blockedItemIds }: DeletionResult): void {
    if (blockedItemIds.length > 0) return;
    showToast({ message: t("inventory.delete.done") });
    onDeleted();
  }

  const blockedCount = data?.blockedItemIds.length ?? 0;
  return {
    isPending,
    refusal:
      data && blockedCount > 0 ? { ...data, deletedCount: variables.length - blockedCount } : undefined,
    dismissRefusal: reset,
    async requestDeletion(items) {
      const isConfirmed = await requestConfirmation({
        title: t("inventory.delete.title", { count: items.length }),
        message: t("inventory.delete.message"),
        confirmLabel: t("common.delete"),
        isDestructive: true,
      });
      if (isConfirmed) mutate(items, { onSuccess: finishDeletion });
    },
  };
}
