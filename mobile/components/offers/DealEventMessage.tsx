import type { DealEventType, Message } from "@hatchport/domain";
import { clsx } from "clsx";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon, Text, TONES } from "@/components/core";
import { EVENT_APPEARANCES } from "@/components/deals/history/eventAppearance";
import { useOtherMember } from "@/hooks/chat/useConversations";
import { useProfile } from "@/hooks/useAppContext";
import { formatInstant } from "@/utils/dateFormat";
import { getTraderName } from "@/utils/traderName";

/** A step of a deal, centred in the chat. It opens the deal. */
export function DealEventMessage({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation();
  const { id: userId, language } = useProfile();
  const otherMember = useOtherMember(message.conversationId);
  const type = message.dealEventType as DealEventType;
  const { icon, tone, isAutomatic } = EVENT_APPEARANCES[type];
  const { fillClass, color } = TONES[tone];
  const senderName =
    message.senderId === userId ? t("deals.you") : otherMember && getTraderName(otherMember, t);
  const time = formatInstant(message.sentAt, "time", language);
  return (
    <View className="items-center px-8 py-1">
      <Pressable
        role="button"
        testID="deal-event-message"
        onPress={() => router.push(`/deal/${message.dealId}`)}
        className={clsx(
          "min-h-11 max-w-full flex-row items-center gap-2.5 rounded-card px-3.5 py-1.5 active:opacity-70",
          fillClass,
        )}
      >
        <Icon icon={icon} color={color} size={18} />
        <View className="shrink">
          <Text variant="label" color={color}>
            {t(`dealEvents.${type}`)}
          </Text>
          <Text variant="caption" color="secondary">
            {senderName && !isAutomatic ? `${senderName} · ${time}` : time}
          </Text>
        </View>
      </Pressable>
    </View>
  );
}
