import type { StageParticipant } from "@/types/stageTransport";

import type { RoomState, ServerMessage } from "../protocol";
import { ClientPeer } from "./clientPeer";
import type { LocalMedia, WebRtcMedia } from "./localMedia";
import { openStageSocket, type StageSocket } from "./stageSocket";

interface RoomConnectionOptions {
  baseUrl: string;
  streamId: string;
  idToken: string;
  /** Called first when the server has accepted the connection. */
  onParticipants(participants: StageParticipant[]): void;
  /** Called when the socket or a peer connection fails. The connection must then be closed. */
  onFailure(error: Error): void;
}

interface Publisher {
  media: LocalMedia;
  peer: ClientPeer;
  stopObserving(): void;
}

interface Subscriber {
  peer: ClientPeer;
  media?: WebRtcMedia;
}

/** One signalling socket, and the peer connections that the server's room state calls for. */
export class RoomConnection {
  private readonly options: RoomConnectionOptions;
  private readonly socket: StageSocket;
  private readonly subscribersByPublication = new Map<string, Subscriber>();
  private room: RoomState = { canPublish: false, publications: [] };
  private localMedia: LocalMedia | null = null;
  private publisher?: Publisher;

  constructor(options: RoomConnectionOptions) {
    const { baseUrl, streamId, idToken, onFailure } = options;
    this.options = options;
    this.socket = openStageSocket(baseUrl, {
      onOpen: () => this.socket.send({ type: "join", streamId, idToken }),
      onMessage: (message) => this.handleMessage(message),
      onFailure,
    });
  }

  /** Sends `media` whenever the server allows this user to publish. */
  setLocalMedia(media: LocalMedia | null): void {
    this.localMedia = media;
    this.updatePublisher();
  }

  close(): void {
    this.socket.close();
    this.room = { canPublish: false, publications: [] };
    this.updatePublisher();
    this.updateSubscribers();
  }

  private handleMessage(message: ServerMessage): void {
    if (message.type === "room") {
      this.room = message.room;
      this.updatePublisher();
      this.updateSubscribers();
      this.reportParticipants();
    } else if (message.type === "answer") {
      const endpoints = [this.publisher, ...this.subscribersByPublication.values()];
      endpoints.find((endpoint) => endpoint?.peer.id === message.peerId)?.peer.acceptAnswer(message.sdp);
    }
  }

  private updatePublisher(): void {
    const media = (this.room.canPublish && this.localMedia) || undefined;
    if (this.publisher?.media === media) return;
    if (this.publisher) {
      this.publisher.stopObserving();
      this.publisher.peer.close();
      this.socket.send({ type: "unpublish" });
    }
    this.publisher = media && this.createPublisher(media);
  }

  private createPublisher(media: LocalMedia): Publisher {
    const peer = new ClientPeer(this.options.onFailure);
    peer.startSending(media.stream, (offer) =>
      this.socket.send({ type: "publish", offer, trackState: media.store.getState() }),
    );
    const stopObserving = media.store.subscribe((trackState) => {
      peer.setVideoTrack(media.stream.getVideoTracks()[0]);
      this.socket.send({ type: "trackState", trackState });
    });
    return { media, peer, stopObserving };
  }

  private updateSubscribers(): void {
    const publicationIds = this.room.publications.map(({ id }) => id);
    for (const [publicationId, { peer }] of this.subscribersByPublication) {
      if (publicationIds.includes(publicationId)) continue;
      peer.close();
      this.subscribersByPublication.delete(publicationId);
    }
    for (const publicationId of publicationIds) {
      if (!this.subscribersByPublication.has(publicationId)) this.addSubscriber(publicationId);
    }
  }

  private addSubscriber(publicationId: string): void {
    const subscriber: Subscriber = { peer: new ClientPeer(this.options.onFailure) };
    this.subscribersByPublication.set(publicationId, subscriber);
    subscriber.peer.startReceiving(
      (offer) => this.socket.send({ type: "subscribe", offer, publicationId }),
      (stream) => {
        subscriber.media = { id: stream.id, stream };
        this.reportParticipants();
      },
    );
  }

  private reportParticipants(): void {
    const participants = this.room.publications.flatMap(({ id, ...participant }) => {
      const media = this.subscribersByPublication.get(id)?.media;
      return media ? { ...participant, media } : [];
    });
    this.options.onParticipants(participants);
  }
}
