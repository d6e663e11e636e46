import { getOtherMemberId, toListingRef, type ListingRef } from "@hatchport/domain";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton, Spinner } from "@/components/core";
import { ItemPickerSheet } from "@/components/inventory/ItemPickerSheet";
import { OfferSheet } from "@/components/offers/OfferSheet";
import { useOfferSubject } from "@/hooks/attachments/useChatOffer";
import { useSendPhotos } from "@/hooks/attachments/useSendPhotos";
import { useSendMessage } from "@/hooks/chat/useOutbox";
import { useProfile } from "@/hooks/useAppContext";

import { AttachMenu } from "./AttachMenu";
import { MarketplaceLinkSheet } from "./MarketplaceLinkSheet";

/** The composer's attach button, with the sheets that its menu opens. */
export function AttachButton({ conversationId }: { conversationId: string }): ReactElement {
  const { t } = useTranslation();
  const userId = useProfile().id;
  const sendMessage = useSendMessage(conversationId);
  const sendPhotos = useSendPhotos(conversationId);
  const [openSheet, setOpenSheet] = useState<"menu" | "item" | "link">();
  const [offerSubject, setOfferSubject] = useOfferSubject();

  function closeSheet(): void {
    setOpenSheet(undefined);
  }

  function sendListing(listingRef: ListingRef): void {
    sendMessage.mutate({ kind: "listing", body: "", listingRef });
    closeSheet();
  }

  return (
    <>
      {sendPhotos.isPending ? (
        <View className="h-11 w-11 justify-center rounded-full bg-peach">
          <Spinner />
        </View>
      ) : (
        <IconButton
          icon={Plus}
          label={t("attachments.attach")}
          color="accent"
          className="bg-peach"
          onPress={() => setOpenSheet("menu")}
        />
      )}
      <AttachMenu
        isOpen={openSheet === "menu"}
        onClose={closeSheet}
        onSendPhotos={sendPhotos.mutate}
        onShareItem={() => setOpenSheet("item")}
        onPasteLink={() => setOpenSheet("link")}
        onMakeOffer={() => setOfferSubject({})}
      />
      {openSheet === "item" && (
        <ItemPickerSheet
          ownerId={userId}
          maxCount={1}
          onPick={([item]) => sendListing(toListingRef(item))}
          onClose={closeSheet}
        />
      )}
      {openSheet === "link" && (
        <MarketplaceLinkSheet
          onSubmit={(url) => sendListing({ source: "marketplace", url, title: "" })}
          onClose={closeSheet}
        />
      )}
      {offerSubject && (
        <OfferSheet
          {...offerSubject}
          otherUserId={getOtherMemberId(conversationId, userId)}
          onClose={() => setOfferSubject(undefined)}
        />
      )}
    </>
  );
}
