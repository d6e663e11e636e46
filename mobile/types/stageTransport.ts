import type { ComponentType } from "react";

/** One person's camera and microphone. Only the transport that created it can read it. */
export interface StageMedia {
  readonly id: string;
}

export interface LocalStageMedia extends StageMedia {
  setMicrophoneEnabled(isEnabled: boolean): void;
  setCameraEnabled(isEnabled: boolean): void;
  flipCamera(): Promise<void>;
  /** Releases the camera and the microphone. */
  stop(): void;
}

export interface StageParticipant {
  userId: string;
  media: StageMedia;
  isMicrophoneEnabled: boolean;
  isCameraEnabled: boolean;
}

export interface StageVideoProps {
  media: StageMedia;
  /** The user's own picture is shown without sound. */
  isLocal: boolean;
}

/** Carries the media of one stream at a time, and reconnects by itself. */
export interface StageTransport {
  /** Opens the camera and microphone. Throws `AppError` `captureDenied` or `captureUnavailable`. */
  captureMedia(): Promise<LocalStageMedia>;
  /** Starts receiving. Throws `AppError` `audienceFull`, with the param `limit`, past the viewer limit. */
  join(streamId: string): Promise<void>;
  leave(): Promise<void>;
  /** Sends `media`, or stops sending for null. Only users in `Stream.stageUserIds` are forwarded. */
  publish(media: LocalStageMedia | null): Promise<void>;
  /** Reports the other users who are publishing, at once and on each change. */
  onParticipants(listener: (participants: StageParticipant[]) => void): () => void;
  /** Turns the stored URL of a replay or its poster into one that the signed-in user's player can load. */
  getPlaybackUrl(storedUrl: string): Promise<string>;
  /** Plays `media`, fitted whole inside its parent. */
  VideoView: ComponentType<StageVideoProps>;
}
