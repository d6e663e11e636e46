import { router } from "expo-router";
import Send from "lucide-react-native/icons/send";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/core";
import { useShareItems } from "@/hooks/inventory/useItemActions";
import type { Recipient } from "@/hooks/inventory/useRecipients";
import { requestConfirmation } from "@/hooks/useOverlays";

import type { BulkSheetProps } from "./bulkActionProps";
import { TraderPickerSheet } from "./TraderPickerSheet";

export function ShareItemsSheet({ items, onDone, onClose }: BulkSheetProps): ReactElement {
  const { t } = useTranslation();
  const shareItems = useShareItems();

  function openChat(conversationId: string): void {
    onDone();
    router.push(`/chat/${conversationId}`);
  }

  async function confirmShare({ id, displayName }: Recipient): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: Send,
      title: t("inventory.selection.shareConfirm", { name: displayName }),
      message: t("inventory.selection.size", { size: items.length }),
      confirmLabel: t("chat.send"),
    });
    if (isConfirmed) shareItems.mutate({ items, recipientId: id }, { onSuccess: openChat });
  }

  return (
    <TraderPickerSheet
      title={t("inventory.selection.shareTitle")}
      isDisabled={shareItems.isPending}
      onPick={confirmShare}
      onClose={onClose}
    >
      {items.some((item) => !item.listed) && (
        <Notice message={t("inventory.selection.unlistedNotice")} className="mx-gutter mb-2" />
      )}
    </TraderPickerSheet>
  );
}
