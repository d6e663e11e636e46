import { randomUUID } from "node:crypto";

import { AppError } from "@hatchport/domain";

import type { LocalStageMedia, StageParticipant, StageTransport } from "@/types/stageTransport";

export const SIMULATED_VIEWER_LIMIT = 100;

interface SimulatedMedia extends LocalStageMedia {
  isMicrophoneEnabled: boolean;
  isCameraEnabled: boolean;
}

interface Device {
  userId: string;
  streamId?: string;
  media?: SimulatedMedia;
  listeners: Set<(participants: StageParticipant[]) => void>;
}

/** An in-memory media server whose participants have state but no picture or sound. */
export function createSimulatedStage() {
  const stageUserIdsByStream = new Map<string | undefined, string[]>();
  const devices: Device[] = [];

  function isOnStage({ streamId, userId }: Device) {
    return stageUserIdsByStream.get(streamId)?.includes(userId) ?? false;
  }

  function listParticipants(receiver: Device): StageParticipant[] {
    const senders = devices.filter(
      (device) =>
        device.streamId === receiver.streamId && device.userId !== receiver.userId && isOnStage(device),
    );
    const mediaByUser = new Map(senders.flatMap(({ userId, media }) => (media ? [[userId, media]] : [])));
    return [...mediaByUser].map(([userId, media]) => {
      const { isMicrophoneEnabled, isCameraEnabled } = media;
      return { userId, media, isMicrophoneEnabled, isCameraEnabled };
    });
  }

  function notifyListeners() {
    for (const device of devices) device.listeners.forEach((listener) => listener(listParticipants(device)));
  }

  function applyChanges<Target extends object>(target: Target, changes: Partial<Target>) {
    Object.assign(target, changes);
    notifyListeners();
  }

  async function captureMedia() {
    const media: SimulatedMedia = {
      id: randomUUID(),
      isMicrophoneEnabled: true,
      isCameraEnabled: true,
      setMicrophoneEnabled: (isMicrophoneEnabled) => applyChanges(media, { isMicrophoneEnabled }),
      setCameraEnabled: (isCameraEnabled) => applyChanges(media, { isCameraEnabled }),
      flipCamera: async () => {},
      stop: () => {},
    };
    return media;
  }

  function createTransport(userId: string): StageTransport {
    const device: Device = { userId, listeners: new Set() };
    devices.push(device);
    return {
      captureMedia,
      async join(streamId) {
        applyChanges(device, { streamId: undefined });
        const viewers = devices.filter((other) => other.streamId === streamId && !isOnStage(other));
        if (!isOnStage({ ...device, streamId }) && viewers.length >= SIMULATED_VIEWER_LIMIT) {
          throw new AppError("audienceFull", `streamId=${streamId} is full`, {
            limit: SIMULATED_VIEWER_LIMIT,
          });
        }
        applyChanges(device, { streamId });
      },
      leave: async () => applyChanges(device, { streamId: undefined, media: undefined }),
      publish: async (media) =>
        applyChanges(device, { media: (media as SimulatedMedia | null) ?? undefined }),
      onParticipants(listener) {
        device.listeners.add(listener);
        listener(listParticipants(device));
        return () => device.listeners.delete(listener);
      },
      getPlaybackUrl: async (storedUrl) => storedUrl,
      VideoView: () => null,
    };
  }

  function setStageUserIds(streamId: string, userIds: string[]) {
    stageUserIdsByStream.set(streamId, userIds);
    notifyListeners();
  }

  return { createTransport, setStageUserIds };
}
