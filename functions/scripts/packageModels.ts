import path from "node:path";

import { FUNCTIONS_DIRECTORY } from "./bundleOptions";
import { exitWithError } from "./exitWithError";
import { copyModels } from "./models/copyModels";

// The last predeploy step of firebase.json. A non-zero exit code stops the deploy.
copyModels(path.join(FUNCTIONS_DIRECTORY, "models"), path.join(FUNCTIONS_DIRECTORY, "dist/models")).catch(
  exitWithError,
);
