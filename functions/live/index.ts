import { streamCommandInputSchema } from "@hatchport/domain";
import { onDocumentCreated } from "firebase-functions/firestore";
import { onSchedule } from "firebase-functions/scheduler";

import { defineCallable } from "../common/callable";
import type { FunctionGroup } from "../common/functionGroup";
import type { ServerPorts } from "../ports";
import { TRANSLATION_RUNTIME_OPTIONS } from "../translation";
import { runStreamCommand } from "./runStreamCommand";
import { sweepStreams } from "./sweepStreams";
import { processCaption, processChatLine } from "./translateStreamText";

export { endStreamsOfUser } from "./endStreamsOfUser";
export { sweepStreams } from "./sweepStreams";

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

    sweepStreams: onSchedule("every 1 minutes", () => sweepStreams(ports, Date.now())),
  };
}
