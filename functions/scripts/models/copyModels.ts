import { cp } from "node:fs/promises";
import path from "node:path";

import { MODEL_NAMES } from "../../translation/bergamot/modelRoutes";
import { isModelIntact } from "../../translation/bergamot/modelStore";

/** Copies every model into `outputDirectory`. Throws, and copies nothing, if one is missing or damaged. */
export async function copyModels(modelsDirectory: string, outputDirectory: string): Promise<void> {
  const unusableNames: string[] = [];
  for (const modelName of MODEL_NAMES) {
    if (!(await isModelIntact(modelsDirectory, modelName))) unusableNames.push(modelName);
  }
  if (unusableNames.length > 0) {
    throw new Error(
      `Translation models are missing or damaged in ${modelsDirectory}: ${unusableNames.join(", ")}.\n` +
        'Run "npm run models", then deploy again.',
    );
  }
  for (const modelName of MODEL_NAMES) {
    await cp(path.join(modelsDirectory, modelName), path.join(outputDirectory, modelName), {
      recursive: true,
    });
  }
}
