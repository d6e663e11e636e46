import { streamCommandInputSchema } from "@hatchport/domain";
import { onDocumentCreated } from "firebase-functions/firestore";
import { onSchedule } from "firebase-functions/scheduler";
import { onTaskDispatched, type TaskQueueOptions } from "firebase-functions/tasks";

import { defineCallable } from "../common/callable";
import type { FunctionGroup } from "../common/functionGroup";
import type { ServerPorts } from "../ports";
import { TRANSLATION_RUNTIME_OPTIONS } from "../translation";
import { runStreamCommand } from "./runStreamCommand";
import { sweepStreams } from "./sweepStreams";
import { processCaption, processChatLine } from "./translateStreamText";
import { TITLE_TASK_NAME, translateTitle, type TitleTask } from "./translateTitle";

export { endStreamsOfUser } from "./endStreamsOfUser";
export { sweepStreams } from "./sweepStreams";

const TITLE_TASK_OPTIONS: TaskQueueOptions = {
  ...TRANSLATION_RUNTIME_OPTIONS,
  timeoutSeconds: 300,
  retryConfig: { maxAttempts: 3 },
  // A title needs a model for every language, so one instance loads them and serves all titles.
  rateLimits: { maxConcurrentDispatches: 1 },
};

export function createLiveFunctions(ports: ServerPorts): FunctionGroup {
  return {
    streamCommand: defineCallable(streamCommandInputSchema, (callerId, input) =>
      runStreamCommand(ports, callerId, input),
    ),

    onCaptionCreated: onDocumentCreated(
      { document: "streams/{streamId}/captions/{captionId}", retry: true, ...TRANSLATION_RUNTIME_OPTIONS },
      async ({ data, params }) => {
        // A caption that is restored from an export already has its offset.
        if (data?.get("offsetMs") !== undefined) return;
        await processCaption(ports.translator, params.streamId, params.captionId);
      },
    ),

    onChatLineCreated: onDocumentCreated(
      { document: "streams/{streamId}/chat/{lineId}", ...TRANSLATION_RUNTIME_OPTIONS },
      ({ params }) => processChatLine(ports.translator, params.streamId, params.lineId),
    ),

    [TITLE_TASK_NAME]: onTaskDispatched<TitleTask>(TITLE_TASK_OPTIONS, ({ data }) =>
      translateTitle(ports.translator, data.streamId),
    ),

    sweepStreams: onSchedule("every 1 minutes", () => sweepStreams(ports, Date.now())),
  };
}
