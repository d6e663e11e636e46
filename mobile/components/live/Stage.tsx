import { getStageTiles, type Stream } from "@hatchport/domain";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { LocalMediaState } from "@/hooks/live/useLocalMedia";
import type { StageConnection } from "@/hooks/live/useStageConnection";
import { useSession } from "@/hooks/useAppContext";
import type { StageParticipant, StageTransport } from "@/types/stageTransport";

import { StageTileView } from "./StageTileView";

interface StageProps {
  stream: Stream;
  transport: StageTransport;
  connection: StageConnection;
  localMedia: LocalMediaState;
}

/** Plays only the users whom the server has on stage, whatever else the transport delivers. */
export function Stage({ stream, transport, connection, localMedia }: StageProps): ReactElement {
  const session = useSession();
  const tiles = getStageTiles(stream.layout, stream.stageUserIds.length);

  function findParticipant(userId: string): StageParticipant | undefined {
    if (userId !== session.userId)
      return connection.participants.find((participant) => participant.userId === userId);
    const { media, isMicrophoneEnabled, isCameraEnabled } = localMedia;
    return media && { userId, media, isMicrophoneEnabled, isCameraEnabled };
  }

  return (
    <View testID={`stage-${stream.layout}`} className="flex-1">
      {stream.stageUserIds.map((userId, index) => (
        <StageTileView
          key={userId}
          transport={transport}
          tile={tiles[index]}
          trader={{ displayName: stream.stageNames[userId], country: "" }}
          participant={findParticipant(userId)}
          isLocal={userId === session.userId}
          isMediaExpected={!(userId === session.userId ? localMedia : connection).error}
          isFullScreen={tiles.length === 1}
        />
      ))}
    </View>
  );
}
