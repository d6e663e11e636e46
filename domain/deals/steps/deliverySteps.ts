import { getClosingChanges } from "./cancellationSteps";
import type { Step, StepBuilders } from "./step";

export function buildCompletionStep(type: "deliveryConfirmed" | "autoCompleted" | "completedAlone"): Step {
  return { changes: { ...getClosingChanges("completed"), problem: undefined }, event: { type, payload: {} } };
}

export const DELIVERY_STEPS = {
  confirmDelivery: () => buildCompletionStep("deliveryConfirmed"),
  completeDeal: () => buildCompletionStep("completedAlone"),

  reportProblem(_deal, { clientId, kind, description }, { files }) {
    const problem = { id: clientId, kind, description, photos: files };
    return { changes: { problem }, event: { type: "problemReported", payload: problem } };
  },

  withdrawProblem: (_deal, { problemId }) => ({
    changes: { problem: undefined },
    event: { type: "problemWithdrawn", payload: { problemId } },
  }),
} satisfies Partial<StepBuilders>;
