import { getOtherMemberId } from "@hatchport/domain";
import { router } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Avatar, Icon, Text } from "@/components/core";
import { useChatPreview, useUnsentStatus } from "@/hooks/chat/useChatPreview";
import type { ChatSummary } from "@/hooks/chat/useConversations";
import { useProfile } from "@/hooks/useAppContext";
import { formatRecentInstant } from "@/utils/dateFormat";
import { getTraderName } from "@/utils/traderName";

const MAX_BADGE_COUNT = 99;
const UNSENT_APPEARANCES = {
  failed: { icon: CircleAlert, color: "danger" },
  queued: { icon: Clock, color: "muted" },
} as const;

function PreviewLine({ chat }: { chat: ChatSummary }): ReactElement {
  const { t } = useTranslation();
  const previewText = useChatPreview(chat);
  const isUnread = chat.unreadCount > 0;
  const unsentStatus = useUnsentStatus(chat.id);
  if (unsentStatus && !isUnread) {
    const { icon, color } = UNSENT_APPEARANCES[unsentStatus];
    return (
      <View className="flex-1 flex-row items-center gap-1">
        <Icon icon={icon} color={color} size={16} />
        <Text variant="detail" color={color}>
          {t(`chat.status.${unsentStatus}`)}
        </Text>
      </View>
    );
  }
  return (
    <Text
      numberOfLines={1}
      variant={isUnread ? "strong" : "detail"}
      color={isUnread ? "ink" : "muted"}
      className="flex-1"
    >
      {previewText}
    </Text>
  );
}

export const ChatListRow = memo(function ChatListRow({ chat }: { chat: ChatSummary }): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const otherMember = chat.members[getOtherMemberId(chat.id, profile.id)];
  const isUnread = chat.unreadCount > 0;
  return (
    <Pressable
      role="button"
      testID="chat-row"
      onPress={() => router.push(`/chat/${chat.id}`)}
      className="flex-row items-center gap-3 pl-gutter active:bg-field"
    >
      <Avatar trader={otherMember} size={60} />
      <View className="min-h-[84px] flex-1 justify-center gap-1 border-b border-field py-3 pr-gutter">
        <View className="flex-row items-center gap-2">
          <Text variant="heading" numberOfLines={1} className="flex-1">
            {getTraderName(otherMember, t)}
          </Text>
          <Text variant="caption" color={isUnread ? "accent" : "muted"}>
            {formatRecentInstant(chat.lastMessageAt, profile.language)}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <PreviewLine chat={chat} />
          {isUnread && (
            <View
              role="img"
              aria-label={t("chat.unread", { count: chat.unreadCount })}
              className="min-h-6 min-w-6 items-center justify-center rounded-full bg-primary px-1.5"
            >
              <Text variant="label" color="on-primary">
                {chat.unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : chat.unreadCount}
              </Text>
            </View>
          )}
        </View>
      </View>
    </Pressable>
  );
});
