export interface StoredFile {
  /** The path that was passed to `MediaStore.put`. */
  path: string;
  uploaderId: string;
  bytes: Uint8Array;
}

/** The server's side of the `MediaStore` port. */
export interface ServerMediaStore {
  /** Returns undefined when `url` is not a file of this store. */
  read(url: string): Promise<StoredFile | undefined>;
  /** Removes every file whose path starts with `pathPrefix`. */
  removeByPrefix(pathPrefix: string): Promise<void>;
}
