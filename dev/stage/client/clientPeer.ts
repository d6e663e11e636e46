import type { PeerOffer } from "../protocol";
import { createPeerConnection } from "./webrtc";

const MAX_VIDEO_BITRATE = 600_000;

let lastPeerId = 0;

/** A peer connection to the dev server that either sends or receives one person's audio and video. */
export class ClientPeer {
  readonly id = ++lastPeerId;
  private readonly connection = createPeerConnection({ iceServers: [], bundlePolicy: "max-bundle" });
  private readonly onFailure: (error: Error) => void;
  private videoSender?: RTCRtpSender;
  private isClosed = false;

  /** `onFailure` is not called after `close`, which rejects the operations that are in progress. */
  constructor(onFailure: (error: Error) => void) {
    this.onFailure = (error) => {
      if (!this.isClosed) onFailure(error);
    };
    this.connection.addEventListener("connectionstatechange", () => {
      if (this.connection.connectionState === "failed") this.onFailure(new Error(`peerId=${this.id} failed`));
    });
  }

  startSending(stream: MediaStream, onOffer: (offer: PeerOffer) => void): void {
    for (const track of [...stream.getAudioTracks(), ...stream.getVideoTracks()]) {
      const isVideo = track.kind === "video";
      const { sender } = this.connection.addTransceiver(track, {
        direction: "sendonly",
        ...(isVideo && { sendEncodings: [{ active: true, maxBitrate: MAX_VIDEO_BITRATE }] }),
      });
      if (isVideo) this.videoSender = sender;
    }
    this.createOffer(onOffer).catch(this.onFailure);
  }

  startReceiving(onOffer: (offer: PeerOffer) => void, onStream: (stream: MediaStream) => void): void {
    for (const kind of ["audio", "video"]) this.connection.addTransceiver(kind, { direction: "recvonly" });
    this.connection.addEventListener("track", ({ track, streams }) => {
      // RTCView reads the stream's video track only once, so the stream is reported when it has one.
      if (track.kind === "video" && !this.isClosed) onStream(streams[0]);
    });
    this.createOffer(onOffer).catch(this.onFailure);
  }

  acceptAnswer(sdp: string): void {
    this.connection.setRemoteDescription({ type: "answer", sdp }).catch(this.onFailure);
  }

  setVideoTrack(track: MediaStreamTrack | undefined): void {
    if (track && this.videoSender?.track !== track)
      this.videoSender?.replaceTrack(track).catch(this.onFailure);
  }

  close(): void {
    this.isClosed = true;
    this.connection.close();
  }

  /** The offer needs no candidates: the server learns the client's address from its connectivity checks. */
  private async createOffer(onOffer: (offer: PeerOffer) => void): Promise<void> {
    const offer = await this.connection.createOffer();
    await this.connection.setLocalDescription(offer);
    if (!this.isClosed) onOffer({ peerId: this.id, sdp: offer.sdp! });
  }
}
