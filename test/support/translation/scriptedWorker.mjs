// Speaks the protocol of the Bergamot worker, and crashes or hangs on request. It answers with its thread id.
import { parentPort, threadId } from "node:worker_threads";

parentPort.on("message", ([command]) => {
  if (command === "crash") throw new Error("Scripted crash");
  while (command === "hang");
  parentPort.postMessage([command, String(threadId)]);
});
