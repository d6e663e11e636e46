import { promisify } from "node:util";
import { gunzip } from "node:zlib";

import * as z from "zod";

import { MODEL_NAMES } from "../../translation/bergamot/modelRoutes";
import {
  computeSha256,
  isModelIntact,
  writeModel,
  type ModelFiles,
} from "../../translation/bergamot/modelStore";
import { modelIndexSchema, selectRelease, type ModelIndex } from "./modelIndex";

export interface InstallOptions {
  indexUrl: string;
  modelsDirectory: string;
  reportProgress(line: string): void;
}

const decompress = promisify(gunzip);

/** Fetches `url` and decodes its body. Any failure names the URL. */
async function fetchResource<Result>(
  url: string,
  decodeBody: (response: Response) => Promise<Result>,
): Promise<Result> {
  try {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`HTTP ${response.status}`);
    return await decodeBody(response);
  } catch (error) {
    throw new Error(`Could not download ${url}: ${(error as Error).message}`, { cause: error });
  }
}

async function downloadIndex(indexUrl: string): Promise<ModelIndex> {
  const { data, error } = modelIndexSchema.safeParse(
    await fetchResource(indexUrl, (response) => response.json()),
  );
  if (error) throw new Error(`${indexUrl} is not a model index:\n${z.prettifyError(error)}`);
  return data;
}

async function downloadModel(index: ModelIndex, modelName: string): Promise<ModelFiles> {
  // The index has a hash for the weights only. The gzip checksum covers the other files.
  function downloadFile({ path }: { path: string }): Promise<Uint8Array> {
    return fetchResource(`${index.baseUrl}/${path}`, async (response) =>
      decompress(await response.arrayBuffer()),
    );
  }

  const { files } = selectRelease(index, modelName);
  const vocabularyFiles = "vocab" in files ? [files.vocab] : [files.srcVocab, files.trgVocab];
  const [weights, shortlist, ...vocabularies] = await Promise.all(
    [files.model, files.lexicalShortlist, ...vocabularyFiles].map(downloadFile),
  );
  const actualHash = computeSha256(weights);
  if (actualHash !== files.model.uncompressedHash) {
    throw new Error(
      `SHA-256 mismatch in ${modelName}: expected ${files.model.uncompressedHash}, received ${actualHash}`,
    );
  }
  return { weights, shortlist, vocabularies };
}

/** Downloads each model that is missing or damaged, so an interrupted run can be repeated. */
export async function installModels({
  indexUrl,
  modelsDirectory,
  reportProgress,
}: InstallOptions): Promise<void> {
  const index = await downloadIndex(indexUrl);
  for (const [modelIndex, modelName] of MODEL_NAMES.entries()) {
    const isIntact = await isModelIntact(modelsDirectory, modelName);
    const status = isIntact ? "already installed" : "downloading…";
    reportProgress(`[${modelIndex + 1}/${MODEL_NAMES.length}] ${modelName}: ${status}`);
    if (!isIntact) await writeModel(modelsDirectory, modelName, await downloadModel(index, modelName));
  }
  reportProgress(`All ${MODEL_NAMES.length} models are in ${modelsDirectory}`);
}
