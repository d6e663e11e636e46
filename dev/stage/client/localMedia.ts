import { AppError } from "@hatchport/domain";
import { createStore } from "zustand/vanilla";

import type { LocalStageMedia, StageMedia } from "@/types/stageTransport";

import type { TrackState } from "../protocol";
import type { CameraFacing } from "./captureConstraints";
import { getUserMedia, releaseStream, switchCamera } from "./webrtc";

/** A browser reports a refused permission with the first name, and react-native-webrtc with the second. */
const PERMISSION_ERROR_NAMES = ["NotAllowedError", "SecurityError"];

export interface WebRtcMedia extends StageMedia {
  readonly stream: MediaStream;
}

interface LocalMediaState extends TrackState {
  facing: CameraFacing;
}

function toCaptureError({ name, message }: Error): AppError {
  const code = PERMISSION_ERROR_NAMES.includes(name) ? "captureDenied" : "captureUnavailable";
  return new AppError(code, `getUserMedia failed with ${name}: ${message}`);
}

export class LocalMedia implements LocalStageMedia, WebRtcMedia {
  readonly id: string;
  readonly stream: MediaStream;
  readonly store = createStore<LocalMediaState>(() => ({
    isMicrophoneEnabled: true,
    isCameraEnabled: true,
    facing: "user",
  }));
  private isStopped = false;
  private isFlipping = false;

  constructor(stream: MediaStream) {
    this.id = stream.id;
    this.stream = stream;
  }

  setMicrophoneEnabled(isEnabled: boolean): void {
    for (const track of this.stream.getAudioTracks()) track.enabled = isEnabled;
    this.store.setState({ isMicrophoneEnabled: isEnabled });
  }

  setCameraEnabled(isEnabled: boolean): void {
    for (const track of this.stream.getVideoTracks()) track.enabled = isEnabled;
    this.store.setState({ isCameraEnabled: isEnabled });
  }

  async flipCamera(): Promise<void> {
    if (this.isFlipping || this.isStopped) return;
    const facing = this.store.getState().facing === "user" ? "environment" : "user";
    this.isFlipping = true;
    try {
      await switchCamera(this.stream, facing);
      this.store.setState({ facing });
    } catch (error) {
      throw toCaptureError(error as Error);
    } finally {
      this.isFlipping = false;
      if (this.isStopped) releaseStream(this.stream);
    }
  }

  stop(): void {
    // A flip that is in progress releases the stream when its camera has opened.
    if (!this.isStopped && !this.isFlipping) releaseStream(this.stream);
    this.isStopped = true;
  }
}

export async function captureMedia(): Promise<LocalMedia> {
  let stream: MediaStream;
  try {
    stream = await getUserMedia("user");
  } catch (error) {
    throw toCaptureError(error as Error);
  }
  // react-native-webrtc omits the track whose permission was refused, where a browser rejects.
  if (stream.getAudioTracks().length === 0 || stream.getVideoTracks().length === 0) {
    releaseStream(stream);
    throw new AppError("captureDenied", "getUserMedia returned no audio track or no video track");
  }
  return new LocalMedia(stream);
}
