import { AppError } from "@hatchport/domain";

import { getBackoffDelayMs } from "@/services/sync/backoff";
import type { StageParticipant } from "@/types/stageTransport";

import type { DevServerConnection } from "../../server/client";
import type { LocalMedia } from "./localMedia";
import { RoomConnection } from "./roomConnection";

/** Short enough for a host to be back before the stream ends for their absence. */
const MAX_RECONNECT_DELAY_MS = 4000;

interface RoomSessionOptions {
  server: DevServerConnection;
  streamId: string;
  onParticipants(participants: StageParticipant[]): void;
}

/** Stays connected to one stream by replacing each `RoomConnection` that fails. */
export class RoomSession {
  /** Resolves on the first accepted connection or on `close`, and rejects if the server refuses before that. */
  readonly joined: Promise<void>;
  private readonly options: RoomSessionOptions;
  private pendingJoin?: { resolve(): void; reject(error: Error): void };
  private connection?: RoomConnection;
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private localMedia: LocalMedia | null = null;
  private failureCount = 0;
  private isClosed = false;

  constructor(options: RoomSessionOptions) {
    this.options = options;
    this.joined = new Promise((resolve, reject) => (this.pendingJoin = { resolve, reject }));
    void this.connect();
  }

  setLocalMedia(media: LocalMedia | null): void {
    this.localMedia = media;
    this.connection?.setLocalMedia(media);
  }

  close(): void {
    this.isClosed = true;
    this.disconnect();
    this.pendingJoin?.resolve();
  }

  private async connect(): Promise<void> {
    const { server, streamId } = this.options;
    try {
      const idToken = await server.getToken();
      if (this.isClosed) return;
      this.connection = new RoomConnection({
        baseUrl: server.baseUrl,
        streamId,
        idToken,
        onParticipants: (participants) => this.handleParticipants(participants),
        onFailure: (error) => this.handleFailure(error),
      });
      this.connection.setLocalMedia(this.localMedia);
    } catch (error) {
      this.handleFailure(error);
    }
  }

  private disconnect(): void {
    clearTimeout(this.reconnectTimer);
    this.connection?.close();
    this.connection = undefined;
    this.options.onParticipants([]);
  }

  private handleParticipants(participants: StageParticipant[]): void {
    this.failureCount = 0;
    this.pendingJoin?.resolve();
    this.pendingJoin = undefined;
    this.options.onParticipants(participants);
  }

  private handleFailure(error: unknown): void {
    if (this.isClosed) return;
    this.disconnect();
    if (this.pendingJoin && error instanceof AppError) return this.pendingJoin.reject(error);
    const delayMs = Math.min(getBackoffDelayMs(this.failureCount++), MAX_RECONNECT_DELAY_MS);
    this.reconnectTimer = setTimeout(() => this.connect(), delayMs);
  }
}
