import * as z from "zod";

import { calendarDateSchema, documentIdSchema } from "../common";
import { currencySchema } from "../money";
import { DEAL_LIMITS, dealFileUrlSchema, dealLongTextSchema, dealShortTextSchema } from "./fields";
import { offerTermsSchema } from "./offer";
import { paperFieldsSchema } from "./papers";
import { paymentAmountSchema, proofFieldsSchema } from "./payments";
import { PROBLEM_KINDS, shipmentFieldsSchema, trackingFieldsSchema } from "./shipment";

/** Ids that the server generates contain an underscore, so a client cannot take one first. */
const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);
const requiredTextSchema = dealLongTextSchema.min(1, "required");

const commonFields = {
  dealId: idSchema,
  /** The id of the event, and of the offer, proof or request that the command creates. A retry repeats it. */
  clientId: idSchema,
};

function defineCommand<Type extends string, Fields extends z.ZodRawShape>(
  type: Type,
  fields: Fields,
): z.ZodObject<{ type: z.ZodLiteral<Type> } & typeof commonFields & Fields> {
  return z.object({ type: z.literal(type), ...commonFields, ...fields });
}

export const dealCommandSchema = z.discriminatedUnion("type", [
  defineCommand("createDeal", {
    sellerId: documentIdSchema,
    buyerId: documentIdSchema,
    currency: currencySchema,
    terms: offerTermsSchema,
  }),
  defineCommand("counterOffer", { offerId: idSchema, terms: offerTermsSchema }),
  defineCommand("renewOffer", { offerId: idSchema, terms: offerTermsSchema }),
  defineCommand("acceptOffer", { offerId: idSchema }),
  defineCommand("rejectOffer", { offerId: idSchema }),
  defineCommand("withdrawOffer", { offerId: idSchema }),

  defineCommand("setPaymentInstructions", { text: requiredTextSchema }),
  defineCommand("setDeliveryDetails", { text: requiredTextSchema }),
  defineCommand("uploadProof", { fileUrl: dealFileUrlSchema, proof: proofFieldsSchema }),
  defineCommand("acknowledgeProof", {
    proofId: idSchema,
    receivedMinor: paymentAmountSchema,
    settlesDeal: z.boolean(),
  }),
  defineCommand("rejectProof", { proofId: idSchema, reason: requiredTextSchema }),

  defineCommand("addPaper", { paper: paperFieldsSchema, fileUrl: dealFileUrlSchema.optional() }),
  defineCommand("updatePaper", {
    paperId: idSchema,
    revision: z.int(),
    paper: paperFieldsSchema,
    fileUrl: dealFileUrlSchema.optional(),
  }),
  defineCommand("removePaper", { paperId: idSchema, revision: z.int() }),

  defineCommand("proposeShipDate", { date: calendarDateSchema }),
  defineCommand("confirmShipDate", { proposalId: idSchema }),
  defineCommand("holdForWeather", { note: dealLongTextSchema }),
  defineCommand("liftWeatherHold", {}),
  defineCommand("addShipment", { shipment: shipmentFieldsSchema }),
  defineCommand("correctTracking", trackingFieldsSchema.shape),

  defineCommand("confirmDelivery", {}),
  defineCommand("completeDeal", {}),
  defineCommand("reportProblem", {
    kind: z.enum(PROBLEM_KINDS),
    description: dealLongTextSchema,
    photoUrls: z.array(dealFileUrlSchema).max(DEAL_LIMITS.problemPhotoCount),
  }),
  defineCommand("withdrawProblem", { problemId: idSchema }),

  defineCommand("cancelDeal", { reason: dealLongTextSchema }),
  defineCommand("requestCancel", { reason: dealLongTextSchema }),
  defineCommand("confirmCancel", { requestId: idSchema }),
  defineCommand("declineCancel", { requestId: idSchema }),
  defineCommand("withdrawCancel", { requestId: idSchema }),
  defineCommand("markRefundSent", { reference: dealShortTextSchema }),
  defineCommand("confirmRefund", {}),

  defineCommand("archiveDeal", {}),
  defineCommand("unarchiveDeal", {}),
]);

export type DealCommand = z.infer<typeof dealCommandSchema>;
export type DealCommandOf<Type extends DealCommand["type"]> = Extract<DealCommand, { type: Type }>;

/** A command on a deal that exists. */
export type DealAction = Exclude<DealCommand["type"], "createDeal">;

/** A command without `dealId` and `clientId`. */
export type DealCommandBody<Type extends DealCommand["type"] = DealCommand["type"]> = {
  [Key in Type]: Omit<DealCommandOf<Key>, keyof typeof commonFields>;
}[Type];

/** Returns the `MediaStore` URLs that a command attaches to its deal. */
export function getCommandFileUrls(command: DealCommand): string[] {
  if ("photoUrls" in command) return command.photoUrls;
  return "fileUrl" in command && command.fileUrl ? [command.fileUrl] : [];
}
