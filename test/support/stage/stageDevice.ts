import type { AppError } from "@hatchport/domain";

import type { LocalStageMedia, StageParticipant, StageTransport } from "@/types/stageTransport";

export type StageDevice = ReturnType<typeof createStageDevice>;

/** Wraps a transport in calls with JSON arguments and results, so that a test can drive it in a browser. */
export function createStageDevice(transport: StageTransport) {
  let media: LocalStageMedia | undefined;
  let participants: StageParticipant[] | undefined;
  let stopListening = () => {};

  function restartListener() {
    stopListening();
    participants = undefined;
    stopListening = transport.onParticipants((reported) => (participants = reported));
  }

  restartListener();
  return {
    /** Returns the refusal, or undefined when the device has joined. */
    join: (streamId: string) =>
      transport.join(streamId).catch(({ code, params }: AppError) => ({ code, params })),
    leave: () => transport.leave(),
    startPublishing: async () => transport.publish((media ??= await transport.captureMedia())),
    stopPublishing: () => transport.publish(null),
    setMicrophoneEnabled: async (isEnabled: boolean) => media!.setMicrophoneEnabled(isEnabled),
    setCameraEnabled: async (isEnabled: boolean) => media!.setCameraEnabled(isEnabled),
    flipCamera: () => media!.flipCamera(),
    restartListener: async () => restartListener(),
    listParticipants: async () =>
      participants?.map(({ media: { id }, ...state }) => ({ ...state, mediaId: id })),
    listUserIds: async () => participants?.map(({ userId }) => userId).sort(),
  };
}
