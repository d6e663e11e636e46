import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";

export interface ModelFiles {
  weights: Uint8Array;
  shortlist: Uint8Array;
  /** One vocabulary for both languages, or the source's and then the target's. */
  vocabularies: Uint8Array[];
}

/** Maps each file name to its SHA-256. It is written last, so its presence marks a complete model. */
const CHECKSUM_FILE = "checksums.json";
const WEIGHTS_FILE = "weights.bin";
const SHORTLIST_FILE = "shortlist.bin";
const VOCABULARY_EXTENSION = ".spm";

export function computeSha256(bytes: Uint8Array): string {
  return createHash("sha256").update(bytes).digest("hex");
}

export function isModelInstalled(modelsDirectory: string, modelName: string): boolean {
  return existsSync(path.join(modelsDirectory, modelName, CHECKSUM_FILE));
}

export async function writeModel(
  modelsDirectory: string,
  modelName: string,
  model: ModelFiles,
): Promise<void> {
  const directory = path.join(modelsDirectory, modelName);
  const files = new Map([
    [WEIGHTS_FILE, model.weights],
    [SHORTLIST_FILE, model.shortlist],
    ...model.vocabularies.map(
      (bytes, index) => [`vocabulary${index}${VOCABULARY_EXTENSION}`, bytes] as const,
    ),
  ]);
  await rm(directory, { recursive: true, force: true });
  await mkdir(directory, { recursive: true });
  const checksums: Record<string, string> = {};
  for (const [fileName, bytes] of files) {
    await writeFile(path.join(directory, fileName), bytes);
    checksums[fileName] = computeSha256(bytes);
  }
  await writeFile(path.join(directory, CHECKSUM_FILE), JSON.stringify(checksums, null, 2));
}

/** Reads a model and verifies its checksums, because the engine runs on damaged weights without an error. */
export async function readModel(modelsDirectory: string, modelName: string): Promise<ModelFiles> {
  const directory = path.join(modelsDirectory, modelName);
  const checksums: Record<string, string> = JSON.parse(
    await readFile(path.join(directory, CHECKSUM_FILE), "utf8"),
  );

  async function readVerifiedFile(fileName: string): Promise<Uint8Array> {
    const bytes = await readFile(path.join(directory, fileName));
    if (computeSha256(bytes) !== checksums[fileName]) {
      throw new Error(`SHA-256 mismatch in ${modelName}/${fileName}`);
    }
    return bytes;
  }

  const vocabularyFiles = Object.keys(checksums).filter((name) => name.endsWith(VOCABULARY_EXTENSION));
  return {
    weights: await readVerifiedFile(WEIGHTS_FILE),
    shortlist: await readVerifiedFile(SHORTLIST_FILE),
    vocabularies: await Promise.all(vocabularyFiles.map(readVerifiedFile)),
  };
}

export function isModelIntact(modelsDirectory: string, modelName: string): Promise<boolean> {
  return readModel(modelsDirectory, modelName).then(
    () => true,
    () => false,
  );
}
