import type { DeviceFile } from "./mediaStore";

export type FileSource = "camera" | "library" | "documents";

/** What a system picker returns, before any check. */
export interface PickerAsset {
  uri: string;
  name?: string;
}

/** A file that is ready to upload: its type and size are checked, and a photo has no metadata. */
export interface PickedFile extends DeviceFile {
  /** A UUID, used as the last segment of the file's path in the store. */
  id: string;
  /** Shown on this device only. A camera photo has none. */
  name?: string;
  byteCount: number;
  /** Not a `Uint8Array`, whose every index React Hook Form would visit. */
  content: ArrayBuffer;
}

/** A photo in a form: the URL of a saved one, or a newly picked one. */
export type PhotoValue = string | PickedFile;
