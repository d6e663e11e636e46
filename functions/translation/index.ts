export { BergamotTranslator } from "./bergamot/bergamotTranslator";
export { TRANSLATION_RUNTIME_OPTIONS } from "./runtimeOptions";
export { translateText } from "./translateText";
export type { Translator } from "./translator";
