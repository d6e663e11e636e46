import { getAvailableQuantity, getCountryName, type InventoryItem } from "@hatchport/domain";
import { router } from "expo-router";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Tag from "lucide-react-native/icons/tag";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Avatar, Button, Card, IconButton, ListRow, Screen } from "@/components/core";
import { OfferSheet } from "@/components/offers/OfferSheet";
import { useTrader } from "@/hooks/account/useProfiles";
import { useOpenChat } from "@/hooks/chat/useConversations";
import { useLanguage } from "@/hooks/useLanguage";

import { ItemOverview } from "./ItemOverview";

/** Another trader's item, as a buyer sees it. */
export function ListedItemScreen({ item }: { item: InventoryItem }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data: seller } = useTrader(item.ownerId);
  const openChat = useOpenChat();
  const [isOffering, setIsOffering] = useState(false);
  return (
    <Screen
      title={item.species}
      headerActions={
        <IconButton
          icon={MessageCircle}
          color="accent"
          label={t("inventory.details.messageSeller")}
          isDisabled={openChat.isPending}
          onPress={() => openChat.mutate(item.ownerId)}
        />
      }
      footer={
        <Button
          requiresConnection
          icon={Tag}
          label={t("inventory.details.makeOffer")}
          isDisabled={getAvailableQuantity(item) === 0}
          onPress={() => setIsOffering(true)}
        />
      }
    >
      <ItemOverview item={item} />
      {seller && (
        <Card>
          <ListRow
            leading={<Avatar trader={seller} />}
            title={seller.displayName}
            hint={getCountryName(seller.country, language)}
            onPress={() => router.push(`/trader/${seller.id}`)}
          />
        </Card>
      )}
      {isOffering && (
        <OfferSheet
          otherUserId={item.ownerId}
          items={[item]}
          onSent={(dealId) => router.push(`/deal/${dealId}`)}
          onClose={() => setIsOffering(false)}
        />
      )}
    </Screen>
  );
}
