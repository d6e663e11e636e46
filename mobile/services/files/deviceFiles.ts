import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { waitForDelay } from "../sync/backoff";

/** `shareAsync` rejects before it presents the share sheet, which takes less time than this. */
const SHARE_PRESENTATION_MS = 1000;

/** The directories in which Expo's modules leave picked and re-encoded files, and the app's own exports. */
const TEMPORARY_NAME_PATTERN = /^(DocumentPicker|ImagePicker|ImageManipulator|hatchport-.+)$/;

/** Returns a handle to the local file at `uri`. */
export async function openBlob(uri: string): Promise<Blob> {
  return new File(uri);
}

/** Passes a local file to the system, where the user can view, save or send it. */
export async function openFileExternally(uri: string, mime: string): Promise<void> {
  // On iOS, `shareAsync` never settles when the user chooses an activity, such as Print, and then cancels it.
  await Promise.race([shareAsync(uri, { mimeType: mime }), waitForDelay(SHARE_PRESENTATION_MS)]);
}

export async function saveTextFile(fileName: string, text: string, mime: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  await openFileExternally(file.uri, mime);
}

/** Removes the user's files from the cache directory, which also holds assets that are in use. */
export async function removeTemporaryFiles(): Promise<void> {
  for (const entry of Paths.cache.list()) {
    if (TEMPORARY_NAME_PATTERN.test(entry.name)) entry.delete();
  }
}
