import type { RtpPacket } from "werift";
import { DepacketizeBase, JitterBufferBase } from "werift/nonstandard";

import { getLocalPath, getRecordingPath } from "./recordingFiles";
import { RtpClock } from "./rtpClock";
import { WebmWriter, type EncodedFrame } from "./webmWriter";

const AUDIO_CLOCK_RATE = 48_000;
const VIDEO_CLOCK_RATE = 90_000;

/** Bounds what one damaged file can lose, and what one composition task downloads. */
export const MAX_FILE_DURATION_MS = 5 * 60 * 1000;

/** Writes one publisher's Opus and VP8 packets to disk as they arrive, without decoding them. */
export class Recorder {
  private readonly audioClock = new RtpClock(AUDIO_CLOCK_RATE);
  private readonly videoClock = new RtpClock(VIDEO_CLOCK_RATE);
  private readonly jitterBuffer = new JitterBufferBase(VIDEO_CLOCK_RATE);
  private readonly depacketizer = new DepacketizeBase("VP8", {
    isFinalPacketInSequence: (header) => header.marker,
  });
  private writer?: WebmWriter;
  private needsKeyframe = true;
  private isClosed = false;

  constructor(
    private readonly streamId: string,
    private readonly userId: string,
  ) {}

  writeAudio({ header, payload }: RtpPacket): void {
    if (payload.length === 0) return;
    const capturedAt = this.audioClock.getCaptureTime(header.timestamp, Date.now());
    this.writeFrame({ kind: "audio", data: payload, isKeyframe: true, capturedAt });
  }

  writeVideo(packet: RtpPacket): void {
    for (const { rtp, isPacketLost } of this.jitterBuffer.processInput({ rtp: packet })) {
      if (isPacketLost) this.interruptVideo();
      if (!rtp) continue;
      const capturedAt = this.videoClock.getCaptureTime(rtp.header.timestamp, Date.now());
      for (const { frame } of this.depacketizer.processInput({ rtp })) {
        if (!frame || (this.needsKeyframe && !frame.isKeyframe)) continue;
        this.needsKeyframe = false;
        this.writeFrame({ kind: "video", data: frame.data, isKeyframe: frame.isKeyframe, capturedAt });
      }
    }
  }

  /** Drops video until the next keyframe, because the frames before it refer to frames that were not recorded. */
  interruptVideo(): void {
    this.needsKeyframe = true;
  }

  close(): void {
    this.isClosed = true;
    this.writer?.close();
  }

  private writeFrame(frame: EncodedFrame): void {
    if (this.isClosed) return;
    if (!this.writer || this.needsNewFile(this.writer, frame)) {
      // The start time is part of the file name, so it must differ from that of the previous file.
      const isTimeTaken = frame.capturedAt === this.writer?.startedAt;
      const startedAt = isTimeTaken ? frame.capturedAt - 1 : frame.capturedAt;
      this.writer?.close();
      const file = getLocalPath(getRecordingPath(this.streamId, this.userId, startedAt));
      this.writer = new WebmWriter(file, startedAt, frame.kind === "video");
    }
    this.writer.writeFrame(frame);
  }

  /** A file with video starts with a keyframe, so sound starts a file only while there is no picture. */
  private needsNewFile(writer: WebmWriter, { kind, isKeyframe, capturedAt }: EncodedFrame): boolean {
    const isFull = capturedAt - writer.startedAt >= MAX_FILE_DURATION_MS;
    return kind === "video" ? isKeyframe && (isFull || !writer.hasVideo) : isFull && this.needsKeyframe;
  }
}
