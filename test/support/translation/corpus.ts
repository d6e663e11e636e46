import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { languageSchema } from "@hatchport/domain";

const CORPUS_DIRECTORY = path.join(__dirname, "../../unit/translation/corpus");

/** Model-written and model-labelled trade messages. In `labelledText`, `⟦…⟧` marks each protected piece. */
export const CORPUS = readdirSync(CORPUS_DIRECTORY).flatMap((fileName) => {
  const language = languageSchema.parse(path.basename(fileName, ".txt"));
  const lines = readFileSync(path.join(CORPUS_DIRECTORY, fileName), "utf8").trim().split("\n");
  return lines.map((labelledText) => ({ language, labelledText, text: labelledText.replace(/[⟦⟧]/g, "") }));
});
