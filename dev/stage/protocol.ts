import { documentIdSchema, type ErrorParams } from "@hatchport/domain";
import * as z from "zod";

export const STAGE_SOCKET_PATH = "/stage";

/** Connections of users who are not on stage, per stream. One Node process encrypts every forwarded packet. */
export const MAX_VIEWER_COUNT = 8;

export const HEARTBEAT_INTERVAL_MS = 3000;
/** Either side drops a socket on which it has received nothing for this long. */
export const HEARTBEAT_TIMEOUT_MS = 15_000;

const trackStateSchema = z.object({ isMicrophoneEnabled: z.boolean(), isCameraEnabled: z.boolean() });

export type TrackState = z.infer<typeof trackStateSchema>;

/** The client makes every offer, and `peerId` identifies the peer connection that the answer is for. */
const offerSchema = z.object({ peerId: z.number(), sdp: z.string() });

export type PeerOffer = z.infer<typeof offerSchema>;

export const clientMessageSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("join"), streamId: documentIdSchema, idToken: z.string() }),
  z.object({ type: z.literal("publish"), offer: offerSchema, trackState: trackStateSchema }),
  z.object({ type: z.literal("trackState"), trackState: trackStateSchema }),
  z.object({ type: z.literal("unpublish") }),
  z.object({ type: z.literal("subscribe"), offer: offerSchema, publicationId: z.string() }),
]);

export type ClientMessage = z.infer<typeof clientMessageSchema>;

export interface PublicationSummary extends TrackState {
  id: string;
  userId: string;
}

export interface RoomState {
  canPublish: boolean;
  /** The publications of the other users. */
  publications: PublicationSummary[];
}

export type ServerMessage =
  | { type: "room"; room: RoomState }
  | { type: "answer"; peerId: number; sdp: string }
  | { type: "heartbeat" }
  | { type: "refusal"; code: string; message: string; params: ErrorParams };
