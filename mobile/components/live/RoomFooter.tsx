import type { InventoryItem, Stream, StreamRole } from "@hatchport/domain";
import { clsx } from "clsx";
import LogOut from "lucide-react-native/icons/log-out";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { LocalMediaState } from "@/hooks/live/useLocalMedia";
import { useIsKeyboardOpen } from "@/hooks/useIsKeyboardOpen";

import { ChatComposer } from "./ChatComposer";
import { ChatStrip } from "./ChatStrip";
import { GuestsTool } from "./GuestsTool";
import { JoinStageButton } from "./JoinStageButton";
import { LayoutSwitch } from "./LayoutSwitch";
import { MediaTools } from "./MediaTools";
import { OffersTool } from "./OffersTool";
import { PinTool } from "./PinTool";
import { RoomPin } from "./RoomPin";
import { ToolButton } from "./ToolButton";

export interface SellingActions {
  onMakeOffer(item: InventoryItem): void;
  onOpenOffers(): void;
}

interface RoomFooterProps extends SellingActions {
  stream: Stream;
  role: StreamRole;
  localMedia: LocalMediaState;
  captionButton: ReactNode;
  onLeaveStage(): void;
}

export function RoomFooter({
  stream,
  role,
  localMedia,
  captionButton,
  onLeaveStage,
  onMakeOffer,
  onOpenOffers,
}: RoomFooterProps): ReactElement {
  const { t } = useTranslation();
  const isKeyboardOpen = useIsKeyboardOpen();
  const offersTool = <OffersTool stream={stream} onPress={onOpenOffers} />;
  return (
    <>
      <View className="flex-row items-end gap-1">
        <ChatStrip stream={stream} />
        {role !== "host" && <View>{offersTool}</View>}
      </View>
      {/* Collapsed instead of unmounted, because a sheet of these tools may be what opened the keyboard. */}
      <View className={clsx("gap-2", isKeyboardOpen && "h-0 overflow-hidden")}>
        <RoomPin stream={stream} onMakeOffer={onMakeOffer} />
        {role !== "viewer" && (
          <View className="flex-row gap-0.5 pt-1">
            <MediaTools localMedia={localMedia} />
            {role === "guest" ? (
              <ToolButton icon={LogOut} label={t("live.exit.leaveStage.confirm")} onPress={onLeaveStage} />
            ) : (
              <>
                <GuestsTool stream={stream} />
                <PinTool stream={stream} />
                {offersTool}
              </>
            )}
          </View>
        )}
      </View>
      <ChatComposer stream={stream}>
        {captionButton}
        {role === "viewer" && <JoinStageButton stream={stream} />}
        {role === "host" && stream.stageUserIds.length > 1 && <LayoutSwitch stream={stream} />}
      </ChatComposer>
    </>
  );
}
