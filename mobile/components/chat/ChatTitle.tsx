import { getCountryName, getOtherMemberId } from "@hatchport/domain";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Avatar, Text } from "@/components/core";
import { useOtherMember } from "@/hooks/chat/useConversations";
import { useProfile } from "@/hooks/useAppContext";
import { getTraderName } from "@/utils/traderName";

export function ChatTitle({ conversationId }: { conversationId: string }): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const otherMember = useOtherMember(conversationId);
  if (otherMember === undefined) return <View className="flex-1" />;
  if (otherMember === null)
    return (
      <Text role="heading" variant="title" className="flex-1">
        {t("chat.title")}
      </Text>
    );
  return (
    <Pressable
      role="button"
      accessibilityHint={t("chat.viewTrader")}
      disabled={otherMember.isDeleted}
      onPress={() => router.push(`/trader/${getOtherMemberId(conversationId, profile.id)}`)}
      className="min-h-11 flex-1 flex-row items-center gap-2.5 active:opacity-70"
    >
      <Avatar trader={otherMember} size={40} />
      <View className="flex-1">
        <Text variant="heading" numberOfLines={1}>
          {getTraderName(otherMember, t)}
        </Text>
        {!otherMember.isDeleted && (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {getCountryName(otherMember.country, profile.language)}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
