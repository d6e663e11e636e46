const WINDOW_MS = 5000;

/**
 * Maps one track's RTP timestamps to the server's clock, which also dates the stream's history. The offset
 * is that of the least delayed packet in the last two windows, so it ignores jitter and follows clock drift.
 */
export class RtpClock {
  private lastTimestamp?: number;
  private mediaTimeMs = 0;
  private windowStartMs = 0;
  private previousOffsetMs = Infinity;
  private currentOffsetMs = Infinity;

  constructor(private readonly clockRate: number) {}

  /** Returns when the packet with `rtpTimestamp` was captured, in epoch milliseconds. */
  getCaptureTime(rtpTimestamp: number, arrivedAt: number): number {
    // The signed 32-bit difference stays correct when the timestamp wraps around.
    const elapsedTicks = (rtpTimestamp - (this.lastTimestamp ?? rtpTimestamp)) | 0;
    this.lastTimestamp = rtpTimestamp;
    this.mediaTimeMs += (elapsedTicks * 1000) / this.clockRate;

    if (this.mediaTimeMs - this.windowStartMs >= WINDOW_MS) {
      this.windowStartMs = this.mediaTimeMs;
      this.previousOffsetMs = this.currentOffsetMs;
      this.currentOffsetMs = Infinity;
    }
    this.currentOffsetMs = Math.min(this.currentOffsetMs, arrivedAt - this.mediaTimeMs);
    return Math.round(this.mediaTimeMs + Math.min(this.previousOffsetMs, this.currentOffsetMs));
  }
}
