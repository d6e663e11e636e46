import { on } from "node:events";
import { parentPort, workerData, type MessagePort } from "node:worker_threads";

import { createEngine } from "./engine";
import { readModel } from "./modelStore";
import type { WorkerData } from "./modelWorker";

/** Answers each batch of HTML fragments with its translations. */
async function serveRequests(port: MessagePort, { modelsDirectory, modelName }: WorkerData): Promise<void> {
  const engine = await createEngine(await readModel(modelsDirectory, modelName));
  for await (const [fragments] of on(port, "message")) port.postMessage(engine.translateHtml(fragments));
}

// A rejection ends this thread and reaches the parent as the worker's `error` event.
void serveRequests(parentPort!, workerData);
