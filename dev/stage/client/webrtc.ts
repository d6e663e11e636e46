import * as native from "react-native-webrtc";

import { getVideoConstraints, type CameraFacing } from "./captureConstraints";

// react-native-webrtc implements the part of the W3C API that the transport uses, under types of its own.

export function toNativeStream(stream: MediaStream): native.MediaStream {
  return stream as unknown as native.MediaStream;
}

export function createPeerConnection({ iceServers, bundlePolicy }: RTCConfiguration): RTCPeerConnection {
  return new native.RTCPeerConnection({ iceServers, bundlePolicy }) as unknown as RTCPeerConnection;
}

export async function getUserMedia(facing: CameraFacing): Promise<MediaStream> {
  const stream = await native.mediaDevices.getUserMedia({ audio: true, video: getVideoConstraints(facing) });
  return stream as unknown as MediaStream;
}

export async function switchCamera(stream: MediaStream, facing: CameraFacing): Promise<void> {
  await toNativeStream(stream).getVideoTracks()[0].applyConstraints(getVideoConstraints(facing));
}

/** `MediaStreamTrack.stop` only disables a native track; `release` frees the devices. */
export function releaseStream(stream: MediaStream): void {
  toNativeStream(stream).release();
}
