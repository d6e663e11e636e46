import type { Translator } from "@hatchport/functions/translation";

import { createPhrasebookTranslator } from "./phrasebook";

export { FAILURE_TRIGGER } from "./phrasebook";

export function createDevTranslator(): Translator {
  return createPhrasebookTranslator();
}

export function describeDevTranslator(): string {
  return "phrasebook stand-in";
}
