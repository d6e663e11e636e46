import { once } from "node:events";
import { Worker } from "node:worker_threads";

import { runWithTimeout } from "@hatchport/domain";

export interface WorkerData {
  modelsDirectory: string;
  modelName: string;
}

export interface ModelWorkerOptions extends WorkerData {
  workerFile: string;
  /** How long a request can wait in the queue, and then how long it can run. */
  timeoutMs: number;
}

/** Runs one model in a thread, one request at a time. After a crash or a hang, the next request starts a new thread. */
export class ModelWorker {
  private thread?: Worker;
  private queueTail: Promise<unknown> = Promise.resolve();
  private pendingCount = 0;

  constructor(private readonly options: ModelWorkerOptions) {}

  get isIdle(): boolean {
    return this.pendingCount === 0;
  }

  translateHtml(fragments: string[]): Promise<string[]> {
    const startDeadline = Date.now() + this.options.timeoutMs;
    this.pendingCount++;
    const result = this.queueTail
      .then(() => this.runRequest(fragments, startDeadline))
      .finally(() => this.pendingCount--);
    this.queueTail = Promise.allSettled([result]);
    return result;
  }

  async waitForQueuedRequests(): Promise<void> {
    await this.queueTail;
  }

  /** WebAssembly memory never shrinks, so ending the thread is the only way to release it. */
  async stopThread(): Promise<void> {
    const { thread } = this;
    this.thread = undefined;
    await thread?.terminate();
  }

  private startThread(): Worker {
    const { workerFile, modelsDirectory, modelName } = this.options;
    const thread = new Worker(workerFile, {
      workerData: { modelsDirectory, modelName } satisfies WorkerData,
    });
    // Without a listener, an error between requests would end the process.
    thread.on("error", () => {
      if (this.thread === thread) this.thread = undefined;
    });
    thread.unref();
    return thread;
  }

  private async runRequest(fragments: string[], startDeadline: number): Promise<string[]> {
    const { modelName, timeoutMs } = this.options;
    if (Date.now() > startDeadline)
      throw new Error(`Request waited over ${timeoutMs} ms for model ${modelName}`);
    this.thread ??= this.startThread();
    try {
      this.thread.postMessage(fragments);
      const [translations] = await runWithTimeout(once(this.thread, "message"), timeoutMs);
      return translations;
    } catch (error) {
      await this.stopThread();
      throw error;
    }
  }
}
