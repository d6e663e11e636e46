import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Returns a handle to the local file at `uri`. */
export async function openBlob(uri: string): Promise<Blob> {
  return new File(uri);
}

/** Passes a local file to the system, where the user can view, save or send it. */
export async function openFileExternally(uri: string, mime: string): Promise<void> {
  await shareAsync(uri, { mimeType: mime });
}

export async function saveTextFile(fileName: string, text: string, mime: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  await openFileExternally(file.uri, mime);
}
