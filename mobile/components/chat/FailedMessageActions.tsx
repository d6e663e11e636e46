import type { Message } from "@hatchport/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { InlineAction, Text } from "@/components/core";
import { useDiscardMessage, useRateLimitMinutes, useRetryMessage } from "@/hooks/chat/useOutbox";
import { requestConfirmation } from "@/hooks/useOverlays";

export function FailedMessageActions({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation();
  const retry = useRetryMessage();
  const discard = useDiscardMessage();
  const minutes = useRateLimitMinutes(message.conversationId);

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("chat.discard.title"),
      message: t("chat.discard.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) discard.mutate(message);
  }

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-4 gap-y-1.5 py-2">
      <Text variant="caption" color="danger" className="text-right">
        {minutes > 0 ? t("errors.rateLimited", { minutes }) : t("chat.status.failed")}
      </Text>
      <View className="flex-row gap-4">
        <InlineAction label={t("common.retry")} onPress={() => retry.mutate(message)} />
        <InlineAction label={t("common.delete")} color="secondary" onPress={confirmDiscard} />
      </View>
    </View>
  );
}
