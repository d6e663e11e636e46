/** One file of one user's camera and microphone, in a format that ffmpeg reads. A user can have many. */
export interface Recording {
  path: string;
  userId: string;
  /** The time of the file's timestamp 0, in epoch milliseconds on the clock of `Stream.startedAt`. */
  startedAt: number;
  /** A time after which the file holds no media. It may be later than the real end. */
  endedAt: number;
}

/** Holds what the stage transport recorded, and the replays. Every path starts with `<streamId>/`. */
export interface RecordingStore {
  listRecordings(streamId: string): Promise<Recording[]>;
  /** Rejects when `path` does not exist or the transfer is incomplete. */
  downloadFile(path: string, localFile: string): Promise<void>;
  /** Creates or atomically replaces `path`. Returns the URL that `StageTransport.getPlaybackUrl` accepts. */
  uploadFile(localFile: string, path: string): Promise<string>;
  /** Removes the file at `path`, or every file under it. A missing path is not an error. */
  removePath(path: string): Promise<void>;
}
