import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { AppError } from "@hatchport/domain";
import type { StoredFile } from "@hatchport/functions/media/serverMediaStore";

import { DATA_DIRECTORY } from "../stack/settings";

/** Each stored file is a directory `<path>/` that holds `content` and `uploader`. */
const MEDIA_DIRECTORY = join(DATA_DIRECTORY, "media");
const STAGING_DIRECTORY = join(DATA_DIRECTORY, "media-staging");

export async function readStoredFile(path: string): Promise<StoredFile | undefined> {
  const directory = join(MEDIA_DIRECTORY, path);
  if (!existsSync(directory)) return undefined;
  const bytes = await readFile(join(directory, "content"));
  return { path, bytes, uploaderId: await readFile(join(directory, "uploader"), "utf8") };
}

/** Stores a file once. Throws `forbidden` when its path holds other content or has another uploader. */
export async function writeStoredFile({ path, uploaderId, bytes }: StoredFile): Promise<void> {
  const stagedDirectory = join(STAGING_DIRECTORY, randomUUID());
  await mkdir(stagedDirectory, { recursive: true });
  await writeFile(join(stagedDirectory, "content"), bytes);
  await writeFile(join(stagedDirectory, "uploader"), uploaderId);
  await mkdir(join(MEDIA_DIRECTORY, path, ".."), { recursive: true });
  try {
    // A rename is atomic and fails on a directory that has content, so only one concurrent writer succeeds.
    await rename(stagedDirectory, join(MEDIA_DIRECTORY, path));
  } catch (error) {
    await rm(stagedDirectory, { recursive: true });
    const existing = await readStoredFile(path);
    if (!existing) throw error;
    if (existing.uploaderId !== uploaderId || Buffer.compare(existing.bytes, bytes) !== 0) {
      throw new AppError("forbidden", `path=${path} already holds another file`);
    }
  }
}

export async function removeStoredFile(path: string): Promise<void> {
  await rm(join(MEDIA_DIRECTORY, path), { recursive: true, force: true });
}

export async function removeStoredFilesByPrefix(pathPrefix: string): Promise<void> {
  const parentPath = pathPrefix.slice(0, pathPrefix.lastIndexOf("/") + 1);
  const parentDirectory = join(MEDIA_DIRECTORY, parentPath);
  if (!parentDirectory.startsWith(MEDIA_DIRECTORY) || !existsSync(parentDirectory)) return;
  const paths = (await readdir(parentDirectory)).map((name) => parentPath + name);
  await Promise.all(paths.filter((path) => path.startsWith(pathPrefix)).map(removeStoredFile));
}
