import { formatMoney, SYSTEM_ACTOR_ID, type Deal, type DealEvent, type DealFile } from "@hatchport/domain";
import type { TFunction } from "i18next";

import { formatCalendarDate, formatInstant } from "./dateFormat";
import {
  buildDealDetails,
  getOfferTermDetails,
  getPaperDetails,
  getPaperName,
  getProofDetails,
  getShipmentDetails,
  type DealDetail,
  type DealDetailContext,
} from "./dealDetails";
import { getTraderName } from "./traderName";
import { formatUtcTime } from "./utcTime";

export interface DealEventContext extends DealDetailContext {
  /** Shows instants in UTC instead of the device's time zone. */
  isUtc?: boolean;
}

export interface DealEventDetails {
  details: DealDetail[];
  files: DealFile[];
}

function getPayloadDetails({ type, payload }: DealEvent, context: DealEventContext): DealDetail[] {
  const { currency, language, t, isUtc } = context;
  const formatAmount = (amountMinor: number): string => formatMoney(amountMinor, currency, language);
  switch (type) {
    case "offerMade":
    case "offerCountered":
      return [
        ...buildDealDetails({ total: formatAmount(payload.totalMinor) }, t),
        ...getOfferTermDetails(payload, context),
      ];
    case "offerAccepted":
      return buildDealDetails({ total: formatAmount(payload.totalMinor) }, t);
    case "paymentInstructionsSet":
    case "paymentInstructionsChanged":
      return buildDealDetails({ paymentInstructions: payload.text, previous: payload.previousText }, t);
    case "deliveryDetailsSet":
    case "deliveryDetailsChanged":
      return buildDealDetails({ deliveryDetails: payload.text, previous: payload.previousText }, t);
    case "proofUploaded":
      return [
        ...getProofDetails(payload, context),
        ...buildDealDetails({ warning: payload.isReused ? t("record.reusedFile") : undefined }, t),
      ];
    case "partPaymentAcknowledged":
    case "paymentSettled":
      return buildDealDetails({ received: formatAmount(payload.receivedMinor) }, t);
    case "proofRejected":
    case "cancelRequested":
      return buildDealDetails({ reason: payload.reason }, t);
    case "paperAdded":
    case "paperUpdated":
    case "paperRemoved": {
      const { paper } = payload;
      return [
        ...buildDealDetails({ paper: getPaperName(paper, t) }, t, paper.kind === "other" ? ["paper"] : []),
        ...getPaperDetails(paper, context),
      ];
    }
    case "shipDateProposed":
    case "shipDateConfirmed":
      return buildDealDetails({ shipDate: formatCalendarDate(payload.date, language) }, t);
    case "weatherHoldStarted":
      return buildDealDetails({ note: payload.note }, t);
    case "shipped":
    case "handedOver":
      return getShipmentDetails(payload, context);
    case "trackingCorrected": {
      const { carrier, tracking, previous } = payload;
      return buildDealDetails({ carrier, tracking, previous: `${previous.carrier} ${previous.tracking}` }, t);
    }
    case "problemReported":
      return buildDealDetails(
        { problem: t(`problemKinds.${payload.kind}`), description: payload.description },
        t,
      );
    case "completionReminder": {
      const completesAt = isUtc
        ? `${formatUtcTime(payload.autoCompleteAt)} UTC`
        : formatInstant(payload.autoCompleteAt, "dateTime", language);
      return buildDealDetails({ completesAt }, t);
    }
    case "cancelConfirmed":
    case "cancelled":
    case "cancelledByDeletion": {
      const { reason, paidMinor, unansweredProofIds } = payload;
      const paid = paidMinor > 0 ? formatAmount(paidMinor) : undefined;
      const unansweredProofs = unansweredProofIds.length > 0 ? String(unansweredProofIds.length) : undefined;
      return buildDealDetails({ reason, paid, unansweredProofs }, t);
    }
    case "refundSent":
      return buildDealDetails({ amount: formatAmount(payload.amountMinor), reference: payload.reference }, t);
    case "refundReceived":
      return buildDealDetails({ amount: formatAmount(payload.amountMinor) }, t);
    default:
      return [];
  }
}

function getPayloadFiles({ payload }: DealEvent): DealFile[] {
  if ("file" in payload) return [payload.file];
  if ("photos" in payload) return payload.photos;
  return "paper" in payload && payload.paper.file ? [payload.paper.file] : [];
}

/** Describes the payload of an event. The event's own title is the text `dealEvents.<type>`. */
export function getDealEventDetails(event: DealEvent, context: DealEventContext): DealEventDetails {
  return { details: getPayloadDetails(event, context), files: getPayloadFiles(event) };
}

/** Returns the party's name, or the app's name for an event that neither party caused. */
export function getDealActorName({ parties }: Pick<Deal, "parties">, actorId: string, t: TFunction): string {
  return actorId === SYSTEM_ACTOR_ID ? "Hatchport" : getTraderName(parties[actorId], t);
}
