import type { ComponentType } from "react";

import { CounterOfferSheet } from "@/components/offers/CounterOfferSheet";

import { PaperSheet } from "../papers/PaperSheet";
import { AcknowledgementSheet } from "../payment/AcknowledgementSheet";
import { PaymentInstructionsSheet } from "../payment/PaymentInstructionsSheet";
import { ProofRejectionSheet } from "../payment/ProofRejectionSheet";
import { ProofSheet } from "../payment/ProofSheet";
import { ProblemSheet } from "../shipping/ProblemSheet";
import { ShipDateSheet } from "../shipping/ShipDateSheet";
import { ShipmentSheet } from "../shipping/ShipmentSheet";
import { TrackingSheet } from "../shipping/TrackingSheet";
import type { ActionSheetProps, FormAction } from "./actionSheetProps";
import { TextActionSheet } from "./TextActionSheet";

export const ACTION_SHEETS: Record<FormAction, ComponentType<ActionSheetProps>> = {
  counterOffer: CounterOfferSheet,
  renewOffer: CounterOfferSheet,
  setPaymentInstructions: PaymentInstructionsSheet,
  setDeliveryDetails: TextActionSheet,
  uploadProof: ProofSheet,
  acknowledgeProof: AcknowledgementSheet,
  rejectProof: ProofRejectionSheet,
  addPaper: PaperSheet,
  updatePaper: PaperSheet,
  proposeShipDate: ShipDateSheet,
  holdForWeather: TextActionSheet,
  addShipment: ShipmentSheet,
  correctTracking: TrackingSheet,
  reportProblem: ProblemSheet,
  cancelDeal: TextActionSheet,
  requestCancel: TextActionSheet,
  markRefundSent: TextActionSheet,
};
