import { getVideoConstraints, type CameraFacing } from "./captureConstraints";

export function createPeerConnection(configuration: RTCConfiguration): RTCPeerConnection {
  return new RTCPeerConnection(configuration);
}

export function getUserMedia(facing: CameraFacing): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ audio: true, video: getVideoConstraints(facing) });
}

/** Replaces the video track of `stream`, since a browser cannot move a track to another camera. */
export async function switchCamera(stream: MediaStream, facing: CameraFacing): Promise<void> {
  const [previousTrack] = stream.getVideoTracks();
  // Many phones cannot open two cameras at once.
  previousTrack.stop();
  const cameraStream = await navigator.mediaDevices.getUserMedia({ video: getVideoConstraints(facing) });
  const [track] = cameraStream.getVideoTracks();
  track.enabled = previousTrack.enabled;
  stream.addTrack(track);
  stream.removeTrack(previousTrack);
}

export function releaseStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}
