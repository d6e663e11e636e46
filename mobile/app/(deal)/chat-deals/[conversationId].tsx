import { getOtherMemberId } from "@hatchport/domain";
import { useLocalSearchParams } from "expo-router";
import Handshake from "lucide-react-native/icons/handshake";
import Tag from "lucide-react-native/icons/tag";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, Screen } from "@/components/core";
import { DealList } from "@/components/deals/list/DealList";
import { OfferSheet } from "@/components/offers/OfferSheet";
import { useIsBlocked } from "@/hooks/chat/useBlocks";
import { useOtherMember } from "@/hooks/chat/useConversations";
import { useProfile } from "@/hooks/useAppContext";

export default function ChatDealsScreen(): ReactElement {
  const { t } = useTranslation();
  const { conversationId } = useLocalSearchParams<{ conversationId: string }>();
  const otherUserId = getOtherMemberId(conversationId, useProfile().id);
  const otherMember = useOtherMember(conversationId);
  const isBlocked = useIsBlocked(otherUserId);
  const [isOfferOpen, setIsOfferOpen] = useState(false);
  const footer = otherMember && !otherMember.isDeleted && !isBlocked && (
    <Button requiresConnection icon={Tag} label={t("offers.title")} onPress={() => setIsOfferOpen(true)} />
  );
  return (
    <Screen title={t("chat.deals")} layout="list" footer={footer}>
      <DealList
        filter={{ conversationId }}
        emptyState={
          <EmptyState icon={Handshake} title={t("deals.list.emptyTitle")} hint={t("deals.list.emptyHint")} />
        }
      />
      {isOfferOpen && <OfferSheet otherUserId={otherUserId} onClose={() => setIsOfferOpen(false)} />}
    </Screen>
  );
}
