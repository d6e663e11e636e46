import { ModelWorker, type ModelWorkerOptions } from "./modelWorker";

export interface ModelPoolOptions extends Omit<ModelWorkerOptions, "modelName"> {
  maxLoadedModels: number;
}

/** Keeps a worker for each of the `maxLoadedModels` most recently used models. */
export class ModelPool {
  /** By model name, the least recently used first. */
  private readonly workers = new Map<string, ModelWorker>();

  constructor(private readonly options: ModelPoolOptions) {}

  async translateHtml(modelName: string, fragments: string[]): Promise<string[]> {
    while (!this.workers.has(modelName) && this.workers.size >= this.options.maxLoadedModels) {
      await this.evictIdleWorkerOrWait();
    }
    const worker = this.workers.get(modelName) ?? new ModelWorker({ ...this.options, modelName });
    this.workers.delete(modelName);
    this.workers.set(modelName, worker);
    return worker.translateHtml(fragments);
  }

  async unloadModels(): Promise<void> {
    await Promise.all([...this.workers.values()].map((worker) => worker.stopThread()));
  }

  private evictIdleWorkerOrWait(): Promise<void> {
    for (const [modelName, worker] of this.workers) {
      if (!worker.isIdle) continue;
      this.workers.delete(modelName);
      return worker.stopThread();
    }
    return Promise.race([...this.workers.values()].map((worker) => worker.waitForQueuedRequests()));
  }
}
