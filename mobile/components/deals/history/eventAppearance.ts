import type { DealEventType } from "@hatchport/domain";
import type { LucideIcon } from "lucide-react-native";
import Ban from "lucide-react-native/icons/ban";
import Banknote from "lucide-react-native/icons/banknote";
import Calendar from "lucide-react-native/icons/calendar";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Clock from "lucide-react-native/icons/clock";
import FileText from "lucide-react-native/icons/file-text";
import Handshake from "lucide-react-native/icons/handshake";
import Landmark from "lucide-react-native/icons/landmark";
import MapPin from "lucide-react-native/icons/map-pin";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Tag from "lucide-react-native/icons/tag";
import Thermometer from "lucide-react-native/icons/thermometer";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Truck from "lucide-react-native/icons/truck";
import Undo2 from "lucide-react-native/icons/undo-2";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import X from "lucide-react-native/icons/x";

import type { Tone } from "@/components/core";

interface EventAppearance {
  icon: LucideIcon;
  tone: Tone;
  /** Marks an event that neither party caused, although its chat message has one as its sender. */
  isAutomatic?: boolean;
}

export const EVENT_APPEARANCES: Record<DealEventType, EventAppearance> = {
  offerMade: { icon: Tag, tone: "accent" },
  offerCountered: { icon: Tag, tone: "accent" },
  offerAccepted: { icon: Handshake, tone: "success" },
  offerRejected: { icon: X, tone: "neutral" },
  offerWithdrawn: { icon: Undo2, tone: "neutral" },
  stockUnavailable: { icon: TriangleAlert, tone: "warning", isAutomatic: true },
  stockRestored: { icon: Tag, tone: "neutral", isAutomatic: true },
  paymentInstructionsSet: { icon: Landmark, tone: "neutral" },
  paymentInstructionsChanged: { icon: TriangleAlert, tone: "warning" },
  deliveryDetailsSet: { icon: MapPin, tone: "neutral" },
  deliveryDetailsChanged: { icon: TriangleAlert, tone: "warning" },
  proofUploaded: { icon: ReceiptText, tone: "info" },
  partPaymentAcknowledged: { icon: Banknote, tone: "success" },
  paymentSettled: { icon: Banknote, tone: "success" },
  proofRejected: { icon: X, tone: "danger" },
  paperAdded: { icon: FileText, tone: "neutral" },
  paperUpdated: { icon: FileText, tone: "neutral" },
  paperRemoved: { icon: FileText, tone: "neutral" },
  shipDateProposed: { icon: Calendar, tone: "neutral" },
  shipDateConfirmed: { icon: Calendar, tone: "success" },
  weatherHoldStarted: { icon: Thermometer, tone: "warning" },
  weatherHoldLifted: { icon: Thermometer, tone: "neutral" },
  shipped: { icon: Truck, tone: "info" },
  handedOver: { icon: Handshake, tone: "info" },
  trackingCorrected: { icon: Truck, tone: "neutral" },
  problemReported: { icon: TriangleAlert, tone: "danger" },
  problemWithdrawn: { icon: Undo2, tone: "neutral" },
  completionReminder: { icon: Clock, tone: "warning", isAutomatic: true },
  deliveryConfirmed: { icon: CircleCheck, tone: "success" },
  autoCompleted: { icon: CircleCheck, tone: "success", isAutomatic: true },
  completedAlone: { icon: CircleCheck, tone: "success" },
  cancelRequested: { icon: Ban, tone: "warning" },
  cancelDeclined: { icon: X, tone: "neutral" },
  cancelWithdrawn: { icon: Undo2, tone: "neutral" },
  cancelConfirmed: { icon: Ban, tone: "danger" },
  cancelled: { icon: Ban, tone: "danger" },
  cancelledByDeletion: { icon: Ban, tone: "danger" },
  partyDeleted: { icon: UserRoundX, tone: "neutral" },
  refundSent: { icon: Banknote, tone: "info" },
  refundReceived: { icon: Banknote, tone: "success" },
};
