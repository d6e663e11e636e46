export const filesByUri = new Map<string, string>();

const CACHE_URI = "file:///cache";

/** Lists the files and directories that are directly in the cache directory. */
function listCacheEntries() {
  const getEntryName = (uri: string) => uri.slice(CACHE_URI.length).split("/")[1];
  const uris = [...filesByUri.keys()];
  return [...new Set(uris.map(getEntryName))].map((name) => ({
    name,
    delete: () => uris.filter((uri) => getEntryName(uri) === name).forEach((uri) => filesByUri.delete(uri)),
  }));
}

export const Paths = { cache: { toString: () => CACHE_URI, list: listCacheEntries } };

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
