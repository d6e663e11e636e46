import type { InventoryItem, Stream } from "@hatchport/domain";
import PinOff from "lucide-react-native/icons/pin-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/core";
import { useStreamCommand } from "@/hooks/live/useStreams";
import { useSession } from "@/hooks/useAppContext";

import { PinnedItemRow } from "./PinnedItemRow";

interface RoomPinProps {
  stream: Stream;
  onMakeOffer(item: InventoryItem): void;
}

export function RoomPin({ stream, onMakeOffer }: RoomPinProps): ReactElement | null {
  const { t } = useTranslation();
  const isHost = useSession().userId === stream.hostId;
  const command = useStreamCommand(stream.id);
  if (!stream.pinnedItem) return null;
  return (
    <PinnedItemRow pinnedItem={stream.pinnedItem} onMakeOffer={onMakeOffer}>
      {isHost && (
        <IconButton
          icon={PinOff}
          label={t("live.pin.remove")}
          color="secondary"
          onPress={() => command.mutate({ type: "pinItem", itemId: null })}
        />
      )}
    </PinnedItemRow>
  );
}
