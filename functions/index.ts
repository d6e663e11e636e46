import { createFunctions } from "./createFunctions";
import type { Translator } from "./translation";

const translator: Translator = {
  translate: () => Promise.reject(new Error("No translation engine is configured")),
};

export = createFunctions({ translator, marketplaceFetch: fetch });
