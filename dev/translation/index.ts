import path from "node:path";

import { BergamotTranslator, type Translator } from "@hatchport/functions/translation";
import { MODEL_NAMES } from "@hatchport/functions/translation/bergamot/modelRoutes";
import { isModelInstalled } from "@hatchport/functions/translation/bergamot/modelStore";

import { ROOT_DIRECTORY } from "../stack/settings";
import { createPhrasebookTranslator } from "./phrasebook";

export { FAILURE_TRIGGER } from "./phrasebook";

const MODELS_DIRECTORY = path.join(ROOT_DIRECTORY, "functions/models");

/** The emulator runs several function processes on one machine, and each loads its own models. */
const MAX_LOADED_MODELS_PER_PROCESS = 4;

/** Returns why the phrasebook is used, or undefined when the engine is. */
function getPhrasebookReason(): string | undefined {
  if (process.env.HATCHPORT_TRANSLATOR === "phrasebook") return "HATCHPORT_TRANSLATOR=phrasebook";
  const hasModels = MODEL_NAMES.every((modelName) => isModelInstalled(MODELS_DIRECTORY, modelName));
  return hasModels ? undefined : 'run "npm run models" for real translation';
}

export function createDevTranslator(): Translator {
  if (getPhrasebookReason()) return createPhrasebookTranslator();
  return new BergamotTranslator({
    modelsDirectory: MODELS_DIRECTORY,
    maxLoadedModels: MAX_LOADED_MODELS_PER_PROCESS,
  });
}

export function describeDevTranslator(): string {
  const reason = getPhrasebookReason();
  return reason ? `phrasebook stand-in (${reason})` : `Bergamot, with the models in ${MODELS_DIRECTORY}`;
}
