import { replayCommandSchema } from "@hatchport/domain";
import { onTaskDispatched, type TaskQueueOptions } from "firebase-functions/tasks";

import { defineCallable } from "../common/callable";
import type { FunctionGroup } from "../common/functionGroup";
import type { ServerPorts } from "../ports";
import { TRANSLATION_RUNTIME_OPTIONS } from "../translation";
import { MAX_TASK_ATTEMPTS, REPLAY_TASK_NAME, TASK_TIMEOUT_SECONDS, type ReplayTask } from "./replayQueue";
import { runReplayCommand } from "./runReplayCommand";
import { runReplayTask } from "./runReplayTask";

export { removeReplaysOfHost } from "./deleteReplay";
export { startReplay } from "./startReplay";

const TASK_OPTIONS: TaskQueueOptions = {
  // Temporary files count as memory, and assembly holds the segments and the finished file together.
  memory: "8GiB",
  cpu: 2,
  concurrency: 1,
  timeoutSeconds: TASK_TIMEOUT_SECONDS,
  retryConfig: { maxAttempts: MAX_TASK_ATTEMPTS, minBackoffSeconds: 5 },
  rateLimits: { maxConcurrentDispatches: 10 },
};

export function createReplayFunctions(ports: ServerPorts): FunctionGroup {
  return {
    replayCommand: defineCallable(
      replayCommandSchema,
      (callerId, command) => runReplayCommand(ports, callerId, command),
      TRANSLATION_RUNTIME_OPTIONS,
    ),

    [REPLAY_TASK_NAME]: onTaskDispatched<ReplayTask>(TASK_OPTIONS, ({ data, retryCount }) =>
      runReplayTask(ports, data, retryCount),
    ),
  };
}
