import MessageCircle from "lucide-react-native/icons/message-circle";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { router } from "expo-router";

import { Button, Text } from "@/components/core";
import { OfferSheet } from "@/components/offers/OfferSheet";
import { useIsBlocked, useUnblockUser } from "@/hooks/chat/useBlocks";
import { useOpenChat } from "@/hooks/chat/useConversations";

/** The ways to contact a trader, or to unblock them first. */
export function TraderActions({ traderId }: { traderId: string }): ReactElement {
  const { t } = useTranslation();
  const [isOfferOpen, setIsOfferOpen] = useState(false);
  const openChat = useOpenChat();
  const unblockUser = useUnblockUser();
  const isBlocked = useIsBlocked(traderId);

  if (isBlocked) {
    return (
      <>
        <Text variant="detail" color="muted" className="text-center">
          {t("blocking.blockedNotice")}
        </Text>
        <Button
          requiresConnection
          variant="outlined"
          label={t("blocking.unblock")}
          isLoading={unblockUser.isPending}
          onPress={() => unblockUser.mutate(traderId)}
        />
      </>
    );
  }
  return (
    <View className="flex-row gap-2">
      <Button
        variant="outlined"
        icon={MessageCircle}
        label={t("trader.message")}
        isLoading={openChat.isPending}
        onPress={() => openChat.mutate(traderId)}
        className="shrink grow"
      />
      <Button
        requiresConnection
        label={t("trader.makeOffer")}
        onPress={() => setIsOfferOpen(true)}
        className="shrink grow"
      />
      {isOfferOpen && (
        <OfferSheet
          otherUserId={traderId}
          onSent={(dealId) => router.push(`/deal/${dealId}`)}
          onClose={() => setIsOfferOpen(false)}
        />
      )}
    </View>
  );
}
