import type { MediaType } from "@hatchport/domain";

/** A file that this device can display or share without further credentials. */
export interface DeviceFile {
  uri: string;
  mime: MediaType;
}

/** The app's side of the file port. A refusal is an `AppError`; the upload queue retries any other error. */
export interface MediaStore {
  /** Stores `file` once and returns `toMediaUrl(path)`. Repeating the same call succeeds. */
  put(path: string, file: Uint8Array, mime: MediaType): Promise<string>;
  get(url: string): Promise<DeviceFile>;
  /** Removes one of the caller's item photos. Chat and deal files cannot be removed. */
  remove(url: string): Promise<void>;
}
