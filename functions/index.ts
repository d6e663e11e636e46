import path from "node:path";

import { createFunctions } from "./createFunctions";
import { BergamotTranslator } from "./translation";

export = createFunctions({
  translator: new BergamotTranslator({ modelsDirectory: path.join(__dirname, "models") }),
  marketplaceFetch: fetch,
});
