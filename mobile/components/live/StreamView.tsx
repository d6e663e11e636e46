import type { InventoryItem, Stream } from "@hatchport/domain";
import { useFocusEffect } from "expo-router";
import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { OfferSheet } from "@/components/offers/OfferSheet";
import { useIsTopmostRoom } from "@/hooks/live/useIsTopmostRoom";
import { usePorts } from "@/hooks/useAppContext";

import { EndedStream } from "./EndedStream";
import { LiveRoom } from "./LiveRoom";
import { OfferTray } from "./OfferTray";
import type { SellingActions } from "./RoomFooter";
import { ScheduledStream } from "./ScheduledStream";
import { StreamingUnavailable } from "./StreamingUnavailable";

function LiveStream({ stream, ...sellingActions }: SellingActions & { stream: Stream }): ReactElement {
  const { t } = useTranslation();
  const { stageTransport } = usePorts();
  const isTopmost = useIsTopmostRoom();
  if (!stageTransport) return <StreamingUnavailable title={t("tabs.live")} />;
  if (!isTopmost) return <View className="flex-1 bg-stage" />;
  return <LiveRoom stream={stream} transport={stageTransport} {...sellingActions} />;
}

/** Chooses the screen for the stream's state. The offer sheets live here, so that they outlast the pin and the room. */
export function StreamView({ stream }: { stream: Stream }): ReactElement {
  const [offerItem, setOfferItem] = useState<InventoryItem>();
  const [isTrayOpen, setIsTrayOpen] = useState(false);
  // An offer card can open its deal, which the tray would cover.
  useFocusEffect(useCallback(() => () => setIsTrayOpen(false), []));
  return (
    <>
      {stream.state === "scheduled" && <ScheduledStream stream={stream} />}
      {stream.state === "live" && (
        <LiveStream stream={stream} onMakeOffer={setOfferItem} onOpenOffers={() => setIsTrayOpen(true)} />
      )}
      {stream.state === "ended" && <EndedStream stream={stream} />}
      {offerItem && (
        <OfferSheet otherUserId={stream.hostId} items={[offerItem]} onClose={() => setOfferItem(undefined)} />
      )}
      {isTrayOpen && <OfferTray stream={stream} onClose={() => setIsTrayOpen(false)} />}
    </>
  );
}
