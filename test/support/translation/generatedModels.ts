import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { writeModel, type ModelFiles } from "@hatchport/functions/translation/bergamot/modelStore";

import { encodeShortlist, encodeVocabulary, encodeWeights } from "./modelFormats";
import { ACTIVE_TOKEN_COUNT, createTensors, type Architecture } from "./modelTensors";

const SMALL_ARCHITECTURE: Architecture = {
  embeddingSize: 256,
  feedForwardSize: 64,
  encoderDepth: 0,
  decoderDepth: 1,
  vocabularySize: ACTIVE_TOKEN_COUNT,
};

/** The dimensions of Mozilla's `base-memory` models: 32 MB of weights, or 44 MB with two vocabularies. */
export const REAL_SIZE_ARCHITECTURE: Architecture = {
  embeddingSize: 384,
  feedForwardSize: 1536,
  encoderDepth: 6,
  decoderDepth: 4,
  vocabularySize: 32_000,
};

const WORDS: Record<string, string> = {
  en: "the snake eats well and costs weighs is healthy today please see male",
  de: "die schlange frisst gut und kostet wiegt ist gesund heute bitte siehe männchen",
  es: "la serpiente come bien y cuesta pesa es sana hoy porfa mira macho",
};
const CHARACTERS = [..."▁abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ.,!?<>&/;:'()请看你好。"];
const SPECIAL_PIECES = ["</s>", "<unk>"];
const MODELS_WITH_TWO_VOCABULARIES = ["en-ja", "en-zh"];
const SHORTLIST_SIZE = 32;

/** A language without a word list gets the English words with its code appended: `snake_ja`. */
function getWordPieces(modelCode: string) {
  const words = WORDS[modelCode] ?? WORDS.en.replace(/\S+/g, `$&_${modelCode}`);
  return words.split(" ").map((word) => `▁${word}`);
}

function createVocabulary(wordPieces: string[], vocabularySize: number) {
  const pieces = [...SPECIAL_PIECES, ...wordPieces, ...CHARACTERS];
  return encodeVocabulary(
    Array.from({ length: vocabularySize }, (_, token) => pieces[token] ?? `▁unused${token}`),
  );
}

/** Returns a model that translates `WORDS` word for word and copies any other word letter by letter. */
export function generateModel(modelName: string, architecture = SMALL_ARCHITECTURE): ModelFiles {
  const { vocabularySize } = architecture;
  const [sourcePieces, targetPieces] = modelName.split("-").map(getWordPieces);
  const hasSharedVocabulary = !MODELS_WITH_TWO_VOCABULARIES.includes(modelName);
  const pieceLists = hasSharedVocabulary
    ? [[...sourcePieces, ...targetPieces]]
    : [sourcePieces, targetPieces];

  function mapToken(token: number) {
    const isSourceWord = sourcePieces[token - SPECIAL_PIECES.length] !== undefined;
    return hasSharedVocabulary && isSourceWord ? token + sourcePieces.length : token;
  }

  const candidates = Array.from({ length: vocabularySize }, (_, token) => [
    mapToken(token),
    ...Array.from(
      { length: SHORTLIST_SIZE - 1 },
      (_, index) => (token * SHORTLIST_SIZE + index) % vocabularySize,
    ),
  ]);
  return {
    weights: encodeWeights(createTensors(architecture, hasSharedVocabulary, mapToken)),
    shortlist: encodeShortlist(candidates, SHORTLIST_SIZE),
    vocabularies: pieceLists.map((pieces) => createVocabulary(pieces, vocabularySize)),
  };
}

export async function installGeneratedModels(
  modelsDirectory: string,
  modelNames: string[],
  architecture?: Architecture,
) {
  for (const name of modelNames) await writeModel(modelsDirectory, name, generateModel(name, architecture));
}

/** Changes one byte of an installed model's weights, which the engine itself would not notice. */
export async function damageModel(modelsDirectory: string, modelName: string) {
  const weightsFile = path.join(modelsDirectory, modelName, "weights.bin");
  const weights = await readFile(weightsFile);
  weights[Math.floor(weights.length / 2)] ^= 1;
  await writeFile(weightsFile, weights);
}
