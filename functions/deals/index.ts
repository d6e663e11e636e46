import {
  dealCommandSchema,
  decodeDocument,
  translateDealTextsSchema,
  type DealEvent,
} from "@hatchport/domain";
import { onDocumentCreated } from "firebase-functions/firestore";
import { onSchedule } from "firebase-functions/scheduler";

import { defineCallable } from "../common/callable";
import type { FunctionGroup } from "../common/functionGroup";
import type { ServerPorts } from "../ports";
import { TRANSLATION_RUNTIME_OPTIONS } from "../translation";
import { refreshCompetingOffers } from "./refreshOpenOffers";
import { runDealCommand } from "./runDealCommand";
import { sweepDealDeadlines } from "./sweepDeadlines";
import { translateDealTexts } from "./translateDealTexts";
import { translateEventTexts } from "./translateEventTexts";

/** Does the work that a command does not wait for. */
export async function processDealEvent(ports: ServerPorts, event: DealEvent): Promise<void> {
  await refreshCompetingOffers(event);
  await translateEventTexts(ports.translator, event);
}

export function createDealFunctions(ports: ServerPorts): FunctionGroup {
  return {
    runDealCommand: defineCallable(
      dealCommandSchema,
      (callerId, command) => runDealCommand(ports.mediaStore, callerId, command),
      // Hashing holds one file of up to 10 MB in memory for each concurrent request.
      { memory: "1GiB" },
    ),

    translateDealTexts: defineCallable(
      translateDealTextsSchema,
      (callerId, input) => translateDealTexts(ports.translator, callerId, input),
      TRANSLATION_RUNTIME_OPTIONS,
    ),

    onDealEventCreated: onDocumentCreated(
      { document: "deals/{dealId}/events/{eventId}", retry: true, ...TRANSLATION_RUNTIME_OPTIONS },
      async ({ data }) => {
        if (data) await processDealEvent(ports, decodeDocument<DealEvent>(data));
      },
    ),

    sweepDealDeadlines: onSchedule({ schedule: "every 15 minutes", timeoutSeconds: 540 }, () =>
      sweepDealDeadlines(ports, Date.now()),
    ),
  };
}
