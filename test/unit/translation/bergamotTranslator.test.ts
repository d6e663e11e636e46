import { readFile, rm } from "node:fs/promises";
import path from "node:path";

import { BergamotTranslator } from "@hatchport/functions/translation";
import { writeModel } from "@hatchport/functions/translation/bergamot/modelStore";
import { afterAll, expect, test } from "vitest";

import { createFunctionsBundle } from "../../support/translation/functionsBundle";
import {
  damageModel,
  generateModel,
  installGeneratedModels,
} from "../../support/translation/generatedModels";

const { directory, workerFile, modelsDirectory } = await createFunctionsBundle();
await installGeneratedModels(modelsDirectory, ["en-de", "de-en", "en-ja", "zh-en"]);
const translator = new BergamotTranslator({ workerFile, modelsDirectory });

afterAll(async () => {
  await translator.unloadModels();
  await rm(directory, { recursive: true });
});

test.each([
  ["words", "the snake eats well.", "die schlange frisst gut."],
  [
    "spaces around placeholders",
    "{0} male {1} costs {2}, and weighs {3}.",
    "{0} männchen {1} kostet {2}, und wiegt {3}.",
  ],
  ["a placeholder in brackets", "the snake ({0}) is healthy", "die schlange ({0}) ist gesund"],
  [
    "line breaks",
    "the snake\n\n  eats well\r\n{0}\nthe snake",
    "die schlange\n\n  frisst gut\r\n{0}\ndie schlange",
  ],
  ["markup as text", "see <code>a</code> &lt; b & c", "siehe <code>a</code> &lt; b & c"],
])("the engine handles %s", async (_subject, template, expected) => {
  expect(await translator.translate(template, "en", "de")).toBe(expected);
});

test("a pair without a model goes through English, here into a model with two vocabularies", async () => {
  expect(await translator.translate("die schlange wiegt {0} heute", "de", "ja")).toBe(
    "the_ja snake_ja weighs_ja {0} today_ja",
  );
});

test("a placeholder directly after a full-width full stop stays whole", async () => {
  expect(await translator.translate("你好。{0}请看{1}。", "zh-Hans", "en")).toBe("你好。{0}请看{1}。");
});

test("a long text without punctuation loses no word or space", async () => {
  const translation = await translator.translate("the snake eats well and ".repeat(60), "en", "de");

  expect(translation).toBe("die schlange frisst gut und ".repeat(60));
});

test("a missing model is an error that names it", async () => {
  await expect(translator.translate("the snake", "en", "pl")).rejects.toThrow("en-pl");
});

test("a model with one changed byte is refused", async () => {
  await installGeneratedModels(modelsDirectory, ["en-fr"]);
  await damageModel(modelsDirectory, "en-fr");

  await expect(translator.translate("the snake", "en", "fr")).rejects.toThrow(
    "SHA-256 mismatch in en-fr/weights.bin",
  );
});

test("translation resumes after the engine aborts", async () => {
  await writeModel(modelsDirectory, "en-es", { ...generateModel("en-es"), weights: Buffer.alloc(1024, 1) });
  await expect(translator.translate("the snake", "en", "es")).rejects.toThrow("Aborted");

  await installGeneratedModels(modelsDirectory, ["en-es"]);

  expect(await translator.translate("the snake", "en", "es")).toBe("la serpiente");
});

test("the functions' main bundle contains no reference to the engine package", async () => {
  const enginePath = "@browsermt/bergamot-translator";

  expect(await readFile(workerFile, "utf8")).toContain(enginePath);
  expect(await readFile(path.join(directory, "index.js"), "utf8")).not.toContain(enginePath);
});
