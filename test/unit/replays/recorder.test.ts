import "../../support/environment";

import { MAX_FILE_DURATION_MS, Recorder } from "@hatchport/dev/recordings/recorder";
import { WebmWriter } from "@hatchport/dev/recordings/webmWriter";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { RtpHeader, RtpPacket } from "werift";

vi.mock("@hatchport/dev/recordings/webmWriter", () => ({
  WebmWriter: vi.fn(function (_file: string, startedAt: number, hasVideo: boolean) {
    return { startedAt, hasVideo, writeFrame() {}, close() {} };
  }),
}));

/** A VP8 payload descriptor that starts a frame, then a frame tag whose lowest bit is 0 for a keyframe. */
const KEYFRAME = Buffer.from([0x10, 0, 0, 0]);
const DELTA_FRAME = Buffer.from([0x10, 1, 0, 0]);

let recorder: Recorder;
let sequenceNumber: number;

function sendAudio(timeMs: number) {
  vi.setSystemTime(timeMs);
  recorder.writeAudio(new RtpPacket(new RtpHeader({ timestamp: timeMs * 48 }), Buffer.from([1])));
}

function sendVideo(timeMs: number, payload: Buffer) {
  vi.setSystemTime(timeMs);
  const header = new RtpHeader({ timestamp: timeMs * 90, sequenceNumber: sequenceNumber++, marker: true });
  recorder.writeVideo(new RtpPacket(header, payload));
}

function listFileStartTimes() {
  return vi.mocked(WebmWriter).mock.calls.map(([, startedAt]) => startedAt);
}

beforeEach(() => {
  vi.clearAllMocks();
  recorder = new Recorder("stream", "host");
  sequenceNumber = 0;
  sendVideo(0, KEYFRAME);
});

afterEach(() => vi.useRealTimers());

test("a full file continues until the next keyframe", () => {
  sendAudio(MAX_FILE_DURATION_MS);
  sendVideo(MAX_FILE_DURATION_MS + 100, DELTA_FRAME);
  sendVideo(MAX_FILE_DURATION_MS + 200, KEYFRAME);
  expect(listFileStartTimes()).toEqual([0, MAX_FILE_DURATION_MS + 200]);
});

test("a full file ends without a keyframe while the camera is off", () => {
  recorder.interruptVideo();
  sendAudio(MAX_FILE_DURATION_MS - 20);
  sendAudio(MAX_FILE_DURATION_MS);
  expect(listFileStartTimes()).toEqual([0, MAX_FILE_DURATION_MS]);
});
