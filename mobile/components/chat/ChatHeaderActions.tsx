import { getOtherMemberId } from "@hatchport/domain";
import { router } from "expo-router";
import Ban from "lucide-react-native/icons/ban";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import Handshake from "lucide-react-native/icons/handshake";
import Store from "lucide-react-native/icons/store";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton, MenuSheet, type MenuAction } from "@/components/core";
import { useBlockUser, useIsBlocked, useUnblockUser } from "@/hooks/chat/useBlocks";
import { useOtherMember } from "@/hooks/chat/useConversations";
import { useProfile } from "@/hooks/useAppContext";
import { requestConfirmation } from "@/hooks/useOverlays";

function useBlockAction(userId: string, name: string): MenuAction {
  const { t } = useTranslation();
  const block = useBlockUser();
  const unblock = useUnblockUser();

  async function confirmBlock(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: Ban,
      title: t("blocking.confirmTitle", { name }),
      message: t("blocking.consequences"),
      confirmLabel: t("blocking.block"),
      isDestructive: true,
    });
    if (isConfirmed) block.mutate(userId);
  }

  if (useIsBlocked(userId))
    return { icon: Ban, title: t("blocking.unblock"), onPress: () => unblock.mutate(userId) };
  return { icon: Ban, tone: "danger", title: t("blocking.block"), onPress: confirmBlock };
}

export function ChatHeaderActions({ conversationId }: { conversationId: string }): ReactElement {
  const { t } = useTranslation();
  const otherUserId = getOtherMemberId(conversationId, useProfile().id);
  const otherMember = useOtherMember(conversationId);
  const name = otherMember?.displayName ?? "";
  const blockAction = useBlockAction(otherUserId, name);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Handshake}
        color="accent"
        label={t("chat.deals")}
        onPress={() => router.push(`/chat-deals/${conversationId}`)}
      />
      {otherMember !== null && !otherMember?.isDeleted && (
        <IconButton icon={EllipsisVertical} label={t("common.more")} onPress={() => setIsMenuOpen(true)} />
      )}
      <MenuSheet
        title={name}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          { icon: Store, title: t("chat.viewTrader"), onPress: () => router.push(`/trader/${otherUserId}`) },
          blockAction,
        ]}
      />
    </>
  );
}
