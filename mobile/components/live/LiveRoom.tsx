import { getStreamRole, type Stream } from "@hatchport/domain";
import { useKeepAwake } from "expo-keep-awake";
import { useState, type ReactElement } from "react";

import { useHeartbeats } from "@/hooks/live/useAudience";
import { useLocalMedia } from "@/hooks/live/useLocalMedia";
import { useRoleAnnouncement } from "@/hooks/live/useRoleAnnouncement";
import { useStageConnection } from "@/hooks/live/useStageConnection";
import { useStageExit } from "@/hooks/live/useStageExit";
import { useProfile } from "@/hooks/useAppContext";
import type { StageTransport } from "@/types/stageTransport";

import { CaptionModeButton, type CaptionMode } from "./CaptionModeButton";
import { LiveCaptions } from "./LiveCaptions";
import { RoomBanners } from "./RoomBanners";
import { RoomFooter, type SellingActions } from "./RoomFooter";
import { RoomFrame } from "./RoomFrame";
import { RoomHeader } from "./RoomHeader";
import { Stage } from "./Stage";

interface LiveRoomProps extends SellingActions {
  stream: Stream;
  transport: StageTransport;
}

export function LiveRoom({ stream, transport, ...sellingActions }: LiveRoomProps): ReactElement {
  const profile = useProfile();
  const role = getStreamRole(stream, profile.id);
  const localMedia = useLocalMedia(transport, role !== "viewer");
  const connection = useStageConnection(transport, stream.id, localMedia.media);
  const confirmExit = useStageExit(stream);
  const [captionMode, setCaptionMode] = useState<CaptionMode>(
    profile.autoTranslate ? "translated" : "original",
  );
  useHeartbeats(stream);
  useRoleAnnouncement(role);
  // A browser can refuse the wake lock, and releasing a lock that was never held would then throw.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <RoomFrame
      isStageFullScreen={stream.stageUserIds.length === 1}
      stage={<Stage stream={stream} transport={transport} connection={connection} localMedia={localMedia} />}
      header={<RoomHeader stream={stream} onEnd={role === "host" ? confirmExit : undefined} />}
      overlay={
        <>
          {captionMode !== "off" && (
            <LiveCaptions stream={stream} showOriginal={captionMode === "original"} />
          )}
          <RoomBanners stream={stream} role={role} localMedia={localMedia} connection={connection} />
        </>
      }
      footer={
        <RoomFooter
          stream={stream}
          role={role}
          localMedia={localMedia}
          captionButton={<CaptionModeButton mode={captionMode} onChange={setCaptionMode} />}
          onLeaveStage={confirmExit}
          {...sellingActions}
        />
      }
    />
  );
}
