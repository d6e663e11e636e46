import type { RecordingStore } from "@hatchport/functions/replays/recordingStore";

export function createDevRecordingStore(): RecordingStore | undefined {
  return undefined;
}
