import { createWriteStream, mkdirSync, type WriteStream } from "node:fs";
import path from "node:path";

import { WEBMContainer } from "werift/nonstandard";

const TRACKS = {
  audio: { kind: "audio", codec: "OPUS", trackNumber: 1 },
  video: { kind: "video", codec: "VP8", trackNumber: 2 },
} as const;

/** A block's time is a 16-bit offset from its cluster, and a reader resumes at a cluster after damage. */
const MAX_CLUSTER_DURATION_MS = 5000;

export interface EncodedFrame {
  kind: keyof typeof TRACKS;
  data: Buffer;
  isKeyframe: boolean;
  capturedAt: number;
}

/** Appends frames to a WebM file that has no index, so that it is readable wherever it is cut off. */
export class WebmWriter {
  private readonly container: WEBMContainer;
  private readonly output: WriteStream;
  private clusterTimeMs = -Infinity;

  constructor(
    file: string,
    readonly startedAt: number,
    readonly hasVideo: boolean,
  ) {
    mkdirSync(path.dirname(file), { recursive: true });
    this.container = new WEBMContainer(hasVideo ? [TRACKS.audio, TRACKS.video] : [TRACKS.audio]);
    this.output = createWriteStream(file).on("error", (error) =>
      console.error(`Cannot write ${file}:`, error),
    );
    this.output.write(Buffer.concat([this.container.ebmlHeader, this.container.createSegment()]));
  }

  writeFrame({ kind, data, isKeyframe, capturedAt }: EncodedFrame): void {
    const timeMs = capturedAt - this.startedAt;
    if (timeMs < 0) return;
    if ((kind === "video" && isKeyframe) || Math.abs(timeMs - this.clusterTimeMs) > MAX_CLUSTER_DURATION_MS) {
      this.clusterTimeMs = timeMs;
      this.output.write(this.container.createCluster(timeMs));
    }
    const { trackNumber } = TRACKS[kind];
    this.output.write(
      this.container.createSimpleBlock(data, isKeyframe, trackNumber, timeMs - this.clusterTimeMs),
    );
  }

  close(): void {
    this.output.end();
  }
}
