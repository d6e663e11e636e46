import type { Message } from "@hatchport/domain";
import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text, type TextColor } from "@/components/core";
import { useLanguage } from "@/hooks/useLanguage";
import { formatInstant } from "@/utils/dateFormat";

const STATUS_ICONS = { queued: Clock, sent: Check, failed: CircleAlert };

interface DeliveryStatusProps {
  message: Message;
  isOwn: boolean;
  color: TextColor;
}

/** The time of a message and, for the sender, whether it has left the device. */
export function DeliveryStatus({ message, isOwn, color }: DeliveryStatusProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View className="flex-row items-center gap-1">
      <Text variant="caption" color={color}>
        {formatInstant(message.sentAt, "time", language)}
      </Text>
      {isOwn && (
        <View accessible role="img" aria-label={t(`chat.status.${message.status}`)}>
          <Icon icon={STATUS_ICONS[message.status]} color={color} size={14} />
        </View>
      )}
    </View>
  );
}
