import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { compileFunction } from "node:vm";

/** An object in WebAssembly memory, which is not garbage-collected. */
export interface NativeObject {
  delete(): void;
}

export interface NativeVector<Element> extends NativeObject {
  push_back(element: Element): void;
  get(index: number): Element;
}

export interface AlignedMemory extends NativeObject {
  getByteArrayView(): Int8Array;
}

interface ResponseOptions {
  alignment: boolean;
  html: boolean;
  qualityScores: boolean;
}

export interface BlockingService {
  translate(
    model: NativeObject,
    texts: NativeVector<string>,
    options: NativeVector<ResponseOptions>,
  ): NativeVector<NativeObject & { getTranslatedText(): string }>;
}

/** The bindings that `@browsermt/bergamot-translator` exports from WebAssembly. It ships no types. */
export interface BergamotModule {
  asm: Record<string, (...values: number[]) => void>;
  AlignedMemory: new (byteLength: number, alignment: number) => AlignedMemory;
  AlignedMemoryList: new () => NativeVector<AlignedMemory>;
  BlockingService: new (options: { cacheSize: number }) => BlockingService;
  TranslationModel: new (
    config: string,
    weights: AlignedMemory,
    shortlist: AlignedMemory,
    vocabularies: NativeVector<AlignedMemory>,
    qualityModel: null,
  ) => NativeObject;
  VectorResponseOptions: new () => NativeVector<ResponseOptions>;
  VectorString: new () => NativeVector<string>;
}

const ENGINE_PATH = "@browsermt/bergamot-translator/worker/bergamot-translator-worker";

/** The binary imports the matrix routines that Firefox provides, and exports portable versions of them. */
const MATRIX_ROUTINES = {
  int8_prepare_a: "int8PrepareAFallback",
  int8_prepare_b: "int8PrepareBFallback",
  int8_prepare_b_from_transposed: "int8PrepareBFromTransposedFallback",
  int8_prepare_b_from_quantized_transposed: "int8PrepareBFromQuantizedTransposedFallback",
  int8_prepare_bias: "int8PrepareBiasFallback",
  int8_multiply_and_add_bias: "int8MultiplyAndAddBiasFallback",
  int8_select_columns_of_b: "int8SelectColumnsOfBFallback",
};

function linkMatrixRoutines(module: BergamotModule): WebAssembly.ModuleImports {
  return Object.fromEntries(
    Object.entries(MATRIX_ROUTINES).map(([importName, exportName]) => [
      importName,
      (...values: number[]) => module.asm[exportName](...values),
    ]),
  );
}

/**
 * Instantiates the engine through Emscripten's `Module` hooks. The package's own worker wrapper calls
 * `require` from an ES module, which Node refuses.
 */
export async function loadBergamotModule(): Promise<BergamotModule> {
  const { resolve: resolvePath } = createRequire(__filename);
  const glueSource = await readFile(resolvePath(`${ENGINE_PATH}.js`), "utf8");
  const binary = await readFile(resolvePath(`${ENGINE_PATH}.wasm`));

  return new Promise((resolve, reject) => {
    const module = {} as BergamotModule;
    Object.assign(module, {
      onRuntimeInitialized: () => resolve(module),
      instantiateWasm(
        imports: WebAssembly.Imports,
        acceptInstance: (instance: WebAssembly.Instance) => void,
      ) {
        WebAssembly.instantiate(binary, { ...imports, wasm_gemm: linkMatrixRoutines(module) })
          .then(({ instance }) => acceptInstance(instance))
          .catch(reject);
        return {};
      },
    });
    compileFunction(glueSource, ["Module"])(module);
  });
}
