export const filesByUri = new Map<string, string>();

export const Paths = { cache: "file:///cache" };

/** Text files in memory. As on a phone, moving onto an existing file throws. */
export class File {
  uri: string;

  constructor(...segments: string[]) {
    this.uri = segments.join("/");
  }

  get exists() {
    return filesByUri.has(this.uri);
  }

  create() {
    this.write("");
  }

  write(text: string) {
    filesByUri.set(this.uri, text);
  }

  delete() {
    filesByUri.delete(this.uri);
  }

  move(destination: File) {
    if (destination.exists) throw new Error(`destination=${destination.uri} already exists`);
    destination.write(filesByUri.get(this.uri)!);
    this.delete();
    this.uri = destination.uri;
  }
}
