export type RecordingStore = object;
