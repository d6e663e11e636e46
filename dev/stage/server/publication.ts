import { randomUUID } from "node:crypto";

import { MediaStream, MediaStreamTrack, type RTCPeerConnection, type RtpPacket } from "werift";

import { Recorder } from "../../recordings/recorder";
import type { PublicationSummary, TrackState } from "../protocol";
import { answerOffer, createServerPeer } from "./serverPeer";

/** Bounds how much video a lost packet costs the recording, and how far a seek must decode. */
const KEYFRAME_INTERVAL_MS = 3000;

interface Subscription {
  peer: RTCPeerConnection;
  tracks: MediaStreamTrack[];
  answer: Promise<string>;
}

/** Closing a peer in the middle of its answer would fail the answer, and with it the client's whole socket. */
function closeAfterAnswer(peer: RTCPeerConnection, answer: Promise<string> | undefined): void {
  Promise.allSettled([answer])
    .then(() => peer.close())
    .catch(console.error);
}

/** Receives one user's camera and microphone, records them, and forwards them to each subscriber. */
export class Publication {
  readonly id = randomUUID();
  private readonly peer: RTCPeerConnection;
  private answer?: Promise<string>;
  private readonly recorder: Recorder;
  private readonly subscriptions = new Map<object, Subscription>();
  private readonly keyframeTimer = setInterval(() => this.requestKeyframe(), KEYFRAME_INTERVAL_MS);

  constructor(
    private readonly host: string,
    streamId: string,
    private readonly userId: string,
    private trackState: TrackState,
  ) {
    this.recorder = new Recorder(streamId, userId);
    this.peer = createServerPeer(host);
    this.peer.onTrack.subscribe((track) => {
      track.onReceiveRtp.subscribe((packet) => this.handlePacket(track.kind, packet));
    });
  }

  getSummary(): PublicationSummary {
    return { id: this.id, userId: this.userId, ...this.trackState };
  }

  acceptPublisher(offerSdp: string): Promise<string> {
    this.answer = answerOffer(this.peer, offerSdp);
    return this.answer;
  }

  setTrackState(trackState: TrackState): void {
    if (!trackState.isCameraEnabled) this.recorder.interruptVideo();
    this.trackState = trackState;
    this.requestKeyframe();
  }

  addSubscriber(subscriber: object, offerSdp: string): Promise<string> {
    this.removeSubscriber(subscriber);
    const peer = createServerPeer(this.host);
    const tracks = [new MediaStreamTrack({ kind: "audio" }), new MediaStreamTrack({ kind: "video" })];
    const stream = new MediaStream(tracks);
    for (const track of tracks) {
      const sender = peer.addTrack(track, stream);
      sender.onPictureLossIndication.subscribe(() => this.requestKeyframe());
    }
    peer.connectionStateChange.subscribe((state) => {
      if (state === "connected") this.requestKeyframe();
    });
    const answer = answerOffer(peer, offerSdp);
    this.subscriptions.set(subscriber, { peer, tracks, answer });
    return answer;
  }

  removeSubscriber(subscriber: object): void {
    const subscription = this.subscriptions.get(subscriber);
    if (subscription) closeAfterAnswer(subscription.peer, subscription.answer);
    this.subscriptions.delete(subscriber);
  }

  close(): void {
    clearInterval(this.keyframeTimer);
    for (const subscriber of this.subscriptions.keys()) this.removeSubscriber(subscriber);
    this.recorder.close();
    closeAfterAnswer(this.peer, this.answer);
  }

  private handlePacket(kind: string, packet: RtpPacket): void {
    for (const { tracks } of this.subscriptions.values()) {
      // A sender rewrites the header of the packet that it is given.
      tracks.find((track) => track.kind === kind)?.writeRtp(packet.clone());
    }
    if (kind === "audio") this.recorder.writeAudio(packet);
    else if (this.trackState.isCameraEnabled) this.recorder.writeVideo(packet);
  }

  private requestKeyframe(): void {
    const receiver = this.peer.getReceivers().find(({ kind }) => kind === "video");
    if (receiver?.track.ssrc) void receiver.sendRtcpPLI(receiver.track.ssrc);
  }
}
