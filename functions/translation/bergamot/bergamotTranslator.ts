import path from "node:path";

import type { Language } from "@hatchport/domain";

import { MAX_LOADED_MODELS } from "../runtimeOptions";
import { translateBySentence } from "../sentences";
import { TRANSLATION_TIMEOUT_MS, type Translator } from "../translator";
import { decodeMarkup, encodeMarkup } from "./markup";
import { ModelPool, type ModelPoolOptions } from "./modelPool";
import { getModelRoute } from "./modelRoutes";

export type BergamotOptions = Pick<ModelPoolOptions, "modelsDirectory"> & Partial<ModelPoolOptions>;

/** Translates with Mozilla's models in worker threads. It loads nothing before the first `translate`. */
export class BergamotTranslator implements Translator {
  private readonly pool: ModelPool;
  /** Lets concurrent translations of one text into several languages share the step into English. */
  private readonly runningSteps = new Map<string, Promise<string>>();

  constructor(options: BergamotOptions) {
    this.pool = new ModelPool({
      // The bundler writes the worker beside the file that contains this module.
      workerFile: path.join(__dirname, "bergamot.worker.js"),
      maxLoadedModels: MAX_LOADED_MODELS,
      timeoutMs: TRANSLATION_TIMEOUT_MS,
      ...options,
    });
  }

  async translate(template: string, sourceLanguage: Language, targetLanguage: Language): Promise<string> {
    let translation = template;
    for (const modelName of getModelRoute(sourceLanguage, targetLanguage)) {
      translation = await this.runSharedStep(modelName, translation);
    }
    return translation;
  }

  /** Releases the memory of every model. A later `translate` loads what it needs again. */
  unloadModels(): Promise<void> {
    return this.pool.unloadModels();
  }

  private runSharedStep(modelName: string, template: string): Promise<string> {
    const key = `${modelName}:${template}`;
    const step =
      this.runningSteps.get(key) ??
      this.runStep(modelName, template).finally(() => this.runningSteps.delete(key));
    this.runningSteps.set(key, step);
    return step;
  }

  private runStep(modelName: string, template: string): Promise<string> {
    return translateBySentence(template, async (sentences) => {
      const fragments = await this.pool.translateHtml(modelName, sentences.map(encodeMarkup));
      return fragments.map(decodeMarkup);
    });
  }
}
