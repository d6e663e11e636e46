import type { Message } from "@hatchport/domain";
import { clsx } from "clsx";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { ListingMessage } from "@/components/attachments/ListingMessage";
import { PhotoMessage } from "@/components/attachments/PhotoMessage";
import { DealEventMessage } from "@/components/offers/DealEventMessage";
import { OfferMessage } from "@/components/offers/OfferMessage";
import type { TranslationQueue } from "@/hooks/chat/useChatHistory";
import { useProfile } from "@/hooks/useAppContext";

import { DeliveryStatus } from "./DeliveryStatus";
import { FailedMessageActions } from "./FailedMessageActions";
import { TextBubble } from "./TextBubble";

const CARD_COMPONENTS = { image: PhotoMessage, listing: ListingMessage, offer: OfferMessage };

interface MessageRowProps {
  message: Message;
  translationQueue: TranslationQueue;
}

export const MessageRow = memo(function MessageRow({
  message,
  translationQueue,
}: MessageRowProps): ReactElement {
  const isOwn = message.senderId === useProfile().id;
  if (message.kind === "system") return <DealEventMessage message={message} />;
  const CardComponent = message.kind === "text" ? undefined : CARD_COMPONENTS[message.kind];
  return (
    <View testID="message" className={clsx("gap-1 px-4 py-1", isOwn ? "items-end" : "items-start")}>
      {CardComponent ? (
        <>
          <CardComponent key={message.id} message={message} />
          <DeliveryStatus message={message} isOwn={isOwn} color="muted" />
        </>
      ) : (
        <TextBubble message={message} isOwn={isOwn} translationQueue={translationQueue} />
      )}
      {message.status === "failed" && <FailedMessageActions message={message} />}
    </View>
  );
});
