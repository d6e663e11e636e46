import { AppError } from "../../common";
import type { Deal } from "../deal";
import type { Step, StepBuilders } from "./step";

function buildInstructionsStep(
  deal: Deal,
  field: "paymentInstructions" | "deliveryDetails",
  text: string,
  now: number,
): Step {
  const previousText = deal[field]?.text;
  // A change raises a warning for the other party, so saving the same text must not count as one.
  if (text === previousText) throw new AppError("nothingChanged", `${field} already has this text`);
  return {
    changes: { [field]: { text, previousText, savedAt: now } },
    event: { type: previousText ? `${field}Changed` : `${field}Set`, payload: { text, previousText } },
  };
}

export const INSTRUCTION_STEPS = {
  setPaymentInstructions: (deal, { text }, { now }) =>
    buildInstructionsStep(deal, "paymentInstructions", text, now),
  setDeliveryDetails: (deal, { text }, { now }) => buildInstructionsStep(deal, "deliveryDetails", text, now),
} satisfies Partial<StepBuilders>;
