import path from "node:path";

import { FUNCTIONS_DIRECTORY } from "./bundleOptions";
import { exitWithError } from "./exitWithError";
import { installModels } from "./models/installModels";

const MOZILLA_INDEX_URL =
  "https://storage.googleapis.com/moz-fx-translations-data--303e-prod-translations-data/db/models.json";

installModels({
  indexUrl: process.env.HATCHPORT_MODEL_INDEX_URL ?? MOZILLA_INDEX_URL,
  modelsDirectory: path.join(FUNCTIONS_DIRECTORY, "models"),
  reportProgress: console.log,
}).catch(exitWithError);
