import { createStore } from "zustand/vanilla";

import type { StageParticipant, StageTransport } from "@/types/stageTransport";

import { getPlaybackUrl } from "../../recordings/playbackUrl";
import type { DevServerConnection } from "../../server/client";
import { captureMedia, type LocalMedia } from "./localMedia";
import { RoomSession } from "./roomSession";
import { StageVideo } from "./StageVideo";

/** Sends and receives WebRTC media through the dev server, which forwards and records it. */
export function createDevStageTransport(server: DevServerConnection): StageTransport {
  const participantStore = createStore<StageParticipant[]>(() => []);
  let session: RoomSession | undefined;
  let localMedia: LocalMedia | null = null;

  return {
    captureMedia,
    VideoView: StageVideo,
    getPlaybackUrl: (storedUrl) => getPlaybackUrl(server, storedUrl),

    join(streamId) {
      session?.close();
      session = new RoomSession({
        server,
        streamId,
        onParticipants: (participants) => participantStore.setState(participants, true),
      });
      session.setLocalMedia(localMedia);
      return session.joined;
    },

    async leave() {
      session?.close();
      session = undefined;
      localMedia = null;
    },

    async publish(media) {
      localMedia = media as LocalMedia | null;
      session?.setLocalMedia(localMedia);
    },

    onParticipants(listener) {
      listener(participantStore.getState());
      return participantStore.subscribe((participants) => listener(participants));
    },
  };
}
