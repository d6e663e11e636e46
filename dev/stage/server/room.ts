import { AppError, type Stream } from "@hatchport/domain";
import { decodeSnapshot } from "@hatchport/functions/common/firestore";
import { getStreamRef } from "@hatchport/functions/live/references";

import { MAX_VIEWER_COUNT, type ClientMessage, type PeerOffer, type ServerMessage } from "../protocol";
import { Publication } from "./publication";

/** One authenticated socket. */
export interface Member {
  userId: string;
  publication?: Publication;
  send(message: ServerMessage): void;
  disconnect(): void;
}

/** The connections to one stream. It follows the stream's document, which decides who may publish. */
export class Room {
  /** In the order in which they joined. */
  private members: Member[] = [];
  private stream?: Stream;
  private stopListening?: () => void;
  private readonly firstSnapshot: Promise<void>;

  constructor(
    private readonly host: string,
    private readonly streamId: string,
  ) {
    this.firstSnapshot = new Promise((resolve, reject) => {
      this.stopListening = getStreamRef(streamId).onSnapshot(
        (snapshot) => {
          this.stream = decodeSnapshot<Stream>(snapshot);
          this.updateMembers();
          resolve();
        },
        (error) => {
          for (const member of this.members) member.disconnect();
          reject(error);
        },
      );
    });
  }

  async addMember(member: Member): Promise<void> {
    await this.firstSnapshot;
    if (!this.stream) throw new AppError("notFound", `streamId=${this.streamId} does not exist`);
    const viewers = [...this.members, member].filter(({ userId }) => !this.isOnStage(userId));
    if (viewers.includes(member) && viewers.length > MAX_VIEWER_COUNT) {
      throw new AppError("audienceFull", `streamId=${this.streamId} has ${MAX_VIEWER_COUNT} viewers`, {
        limit: MAX_VIEWER_COUNT,
      });
    }
    this.members.push(member);
    this.updateMembers();
  }

  removeMember(member: Member): void {
    this.members = this.members.filter((other) => other !== member);
    for (const { publication } of this.members) publication?.removeSubscriber(member);
    this.closePublication(member);
    this.updateMembers();
  }

  async handleMessage(member: Member, message: ClientMessage): Promise<void> {
    switch (message.type) {
      case "subscribe": {
        const publisher = this.members.find(({ publication }) => publication?.id === message.publicationId);
        if (!publisher?.publication) return;
        return sendAnswer(
          member,
          message.offer,
          publisher.publication.addSubscriber(member, message.offer.sdp),
        );
      }
      case "publish": {
        if (!this.canPublish(member)) return;
        this.closePublication(member);
        const publication = new Publication(this.host, this.streamId, member.userId, message.trackState);
        member.publication = publication;
        this.updateMembers();
        return sendAnswer(member, message.offer, publication.acceptPublisher(message.offer.sdp));
      }
      case "trackState":
        member.publication?.setTrackState(message.trackState);
        return this.updateMembers();
      case "unpublish":
        this.closePublication(member);
        return this.updateMembers();
      case "join":
        throw new AppError("invalidInput", `This socket has already joined streamId=${this.streamId}`);
    }
  }

  close(): void {
    this.stopListening?.();
  }

  private isOnStage(userId: string): boolean {
    return this.stream?.state === "live" && this.stream.stageUserIds.includes(userId);
  }

  /** Of one user's devices, the one that joined last takes over when it publishes. */
  private canPublish(member: Member): boolean {
    const laterMembers = this.members.slice(this.members.indexOf(member) + 1);
    const isSuperseded = laterMembers.some((other) => other.userId === member.userId && other.publication);
    return this.isOnStage(member.userId) && !isSuperseded;
  }

  private closePublication(member: Member): void {
    member.publication?.close();
    member.publication = undefined;
  }

  /** Closes the publications that are no longer allowed, and sends each member the current state. */
  private updateMembers(): void {
    for (const member of this.members) {
      if (!this.canPublish(member)) this.closePublication(member);
    }
    const summaries = this.members.flatMap(({ publication }) => publication?.getSummary() ?? []);
    for (const member of this.members) {
      const publications = summaries.filter(({ userId }) => userId !== member.userId);
      member.send({ type: "room", room: { canPublish: this.canPublish(member), publications } });
    }
  }
}

async function sendAnswer(member: Member, { peerId }: PeerOffer, answerSdp: Promise<string>): Promise<void> {
  member.send({ type: "answer", peerId, sdp: await answerSdp });
}
