import { AppError } from "../../common";
import { createRefund } from "./cancellationSteps";
import type { StepBuilders } from "./step";

export const PAYMENT_STEPS = {
  uploadProof: (deal, { clientId: proofId, proof }, { actorId, now, files: [file], isProofReused }) => ({
    changes: { pendingProofIds: [...deal.pendingProofIds, proofId], proofCount: deal.proofCount + 1 },
    event: { type: "proofUploaded", payload: { ...proof, proofId, file, isReused: isProofReused } },
    newProof: {
      ...proof,
      id: proofId,
      dealId: deal.id,
      uploaderId: actorId,
      fileUrl: file.url,
      mime: file.mime,
      sha256: file.sha256,
      uploadedAt: now,
      isReused: isProofReused,
      acknowledged: false,
    },
  }),

  acknowledgeProof(deal, { proofId, receivedMinor, settlesDeal }) {
    if (settlesDeal && deal.status !== "agreed") {
      throw new AppError("dealChanged", `dealId=${deal.id} cannot be settled in status=${deal.status}`);
    }
    const paidMinor = deal.paidMinor + receivedMinor;
    // Part payments that reach the total settle the deal, since no further proof would follow.
    const isSettled = deal.status === "agreed" && (settlesDeal || paidMinor >= deal.totalMinor);
    return {
      changes: {
        status: isSettled ? "paid" : deal.status,
        paidMinor,
        pendingProofIds: deal.pendingProofIds.filter((id) => id !== proofId),
        refund: deal.status === "cancelled" ? createRefund(paidMinor) : undefined,
      },
      event: {
        type: isSettled ? "paymentSettled" : "partPaymentAcknowledged",
        payload: { proofId, receivedMinor },
      },
      proofUpdate: { id: proofId, acknowledged: true, receivedMinor },
    };
  },

  rejectProof: (deal, { proofId, reason }) => ({
    changes: { pendingProofIds: deal.pendingProofIds.filter((id) => id !== proofId) },
    event: { type: "proofRejected", payload: { proofId, reason } },
    proofUpdate: { id: proofId, acknowledged: false, rejectionReason: reason },
  }),
} satisfies Partial<StepBuilders>;
