import type { ModelFiles } from "./modelStore";
import { loadBergamotModule, type AlignedMemory, type BergamotModule, type NativeObject } from "./wasmModule";

/** Marian's decoder options, as the package's worker sets them except for a smaller `workspace` (in MB). */
const MODEL_CONFIG = `
beam-size: 1
normalize: 1.0
word-penalty: 0
cpu-threads: 0
gemm-precision: int8shiftAlphaAll
skip-cost: true
alignment: soft
quiet: true
quiet-translation: true
max-length-break: 128
mini-batch-words: 1024
workspace: 64
max-length-factor: 2.0
`;

const WEIGHTS_ALIGNMENT = 256;
const DEFAULT_ALIGNMENT = 64;

/** One WebAssembly instance with one model. A call blocks the thread, and after a throw it is unusable. */
export interface Engine {
  /** Translates HTML fragments as one batch. The content of `<code>` elements is not translated. */
  translateHtml(fragments: string[]): string[];
}

function copyToMemory(
  module: BergamotModule,
  bytes: Uint8Array,
  alignment = DEFAULT_ALIGNMENT,
): AlignedMemory {
  const memory = new module.AlignedMemory(bytes.length, alignment);
  memory.getByteArrayView().set(bytes);
  return memory;
}

function loadModel(module: BergamotModule, { weights, shortlist, vocabularies }: ModelFiles): NativeObject {
  const vocabularyList = new module.AlignedMemoryList();
  for (const vocabulary of vocabularies) vocabularyList.push_back(copyToMemory(module, vocabulary));
  const weightsMemory = copyToMemory(module, weights, WEIGHTS_ALIGNMENT);
  const shortlistMemory = copyToMemory(module, shortlist);
  return new module.TranslationModel(MODEL_CONFIG, weightsMemory, shortlistMemory, vocabularyList, null);
}

export async function createEngine(modelFiles: ModelFiles): Promise<Engine> {
  const module = await loadBergamotModule();
  const service = new module.BlockingService({ cacheSize: 0 });
  const model = loadModel(module, modelFiles);

  return {
    translateHtml(fragments) {
      const texts = new module.VectorString();
      const options = new module.VectorResponseOptions();
      for (const fragment of fragments) {
        texts.push_back(fragment);
        options.push_back({ alignment: false, html: true, qualityScores: false });
      }
      const responseList = service.translate(model, texts, options);
      const responses = fragments.map((_fragment, index) => responseList.get(index));
      const translations = responses.map((response) => response.getTranslatedText());
      for (const nativeObject of [...responses, responseList, texts, options]) nativeObject.delete();
      return translations;
    },
  };
}
