import type { ListingRef, Message } from "@hatchport/domain";
import { clsx } from "clsx";
import Tag from "lucide-react-native/icons/tag";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Button } from "@/components/core";
import { MediaImage } from "@/components/media/MediaImage";
import { requestOffer, useCanMakeOffer, type OfferSubject } from "@/hooks/attachments/useChatOffer";
import { useProfile } from "@/hooks/useAppContext";

import { ListingSheet } from "./ListingSheet";
import { ListingSummary } from "./ListingSummary";

interface ListingCardProps {
  message: Message;
  listing: ListingRef;
  status?: ReactNode;
  /** Without it the card has no "Make offer" button. */
  offerSubject?: OfferSubject;
  /** Without it a tap shows the card's own content in a sheet. */
  onOpenDetails?(): void;
}

export function ListingCard({
  message,
  listing,
  status,
  offerSubject,
  onOpenDetails,
}: ListingCardProps): ReactElement {
  const { t } = useTranslation();
  const isOwn = message.senderId === useProfile().id;
  const canMakeOffer = useCanMakeOffer(message.conversationId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View
      testID="listing-card"
      className={clsx(
        "w-64 overflow-hidden rounded-dialog border border-line bg-surface",
        isOwn ? "rounded-br-md" : "rounded-bl-md",
      )}
    >
      <Pressable
        role="button"
        onPress={onOpenDetails ?? (() => setIsSheetOpen(true))}
        className="active:opacity-80"
      >
        {listing.imageUrl ? <MediaImage url={listing.imageUrl} className="h-40" /> : null}
        <View className="px-3.5 py-3">
          <ListingSummary listing={listing} maxTitleLines={2} status={status} />
        </View>
      </Pressable>
      {offerSubject && canMakeOffer && (
        <View className="border-t border-line p-1">
          <Button
            requiresConnection
            variant="text"
            icon={Tag}
            label={t("attachments.makeOffer")}
            onPress={() => requestOffer(offerSubject)}
          />
        </View>
      )}
      {isSheetOpen && <ListingSheet listing={listing} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}
