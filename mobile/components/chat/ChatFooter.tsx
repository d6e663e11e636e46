import { getOtherMemberId } from "@hatchport/domain";
import Ban from "lucide-react-native/icons/ban";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Notice } from "@/components/core";
import { useIsBlocked, useUnblockUser } from "@/hooks/chat/useBlocks";
import { useOtherMember } from "@/hooks/chat/useConversations";
import { useProfile } from "@/hooks/useAppContext";

import { Composer } from "./Composer";

/** The composer, or the reason why nothing can be sent. */
export function ChatFooter({ conversationId }: { conversationId: string }): ReactElement {
  const { t } = useTranslation();
  const otherUserId = getOtherMemberId(conversationId, useProfile().id);
  const otherMember = useOtherMember(conversationId);
  const isBlocked = useIsBlocked(otherUserId);
  const unblock = useUnblockUser();

  if (otherMember?.isDeleted)
    return <Notice tone="neutral" message={t("chat.accountDeleted")} className="m-3" />;
  if (!isBlocked) return <Composer conversationId={conversationId} />;
  return (
    <View className="gap-2 border-t border-line bg-surface p-3">
      <Notice tone="danger" icon={Ban} message={t("blocking.blockedNotice")} />
      <Button
        requiresConnection
        variant="outlined"
        label={t("blocking.unblock")}
        onPress={() => unblock.mutate(otherUserId)}
      />
    </View>
  );
}
