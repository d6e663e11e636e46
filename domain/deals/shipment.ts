import * as z from "zod";

import { calendarDateSchema } from "../common";
import { countrySchema } from "../languages";
import { dealLongTextSchema, dealShortTextSchema } from "./fields";

export const SHIPMENT_METHODS = ["carrier", "inPerson", "show"] as const;

/** Fields that do not apply to the chosen `method` are emptied. */
export const shipmentFieldsSchema = z
  .object({
    method: z.enum(SHIPMENT_METHODS),
    carrier: dealShortTextSchema,
    tracking: dealShortTextSchema,
    /** The name of the show, or the meeting point of a hand-over. */
    location: dealShortTextSchema,
    shippedOn: calendarDateSchema,
    destCountry: countrySchema,
    notes: dealLongTextSchema,
  })
  .refine(({ method, carrier }) => method !== "carrier" || carrier, { path: ["carrier"], error: "required" })
  .refine(({ method, tracking }) => method !== "carrier" || tracking, {
    path: ["tracking"],
    error: "required",
  })
  .refine(({ method, location }) => method !== "show" || location, { path: ["location"], error: "required" })
  .overwrite((fields) =>
    fields.method === "carrier" ? { ...fields, location: "" } : { ...fields, carrier: "", tracking: "" },
  );

export type ShipmentFields = z.infer<typeof shipmentFieldsSchema>;

export interface Shipment extends ShipmentFields {
  dealId: string;
}

export const trackingFieldsSchema = z.object({
  carrier: dealShortTextSchema.min(1, "required"),
  tracking: dealShortTextSchema.min(1, "required"),
});

export type TrackingFields = z.infer<typeof trackingFieldsSchema>;

export const PROBLEM_KINDS = ["deadOnArrival", "notAsDescribed", "notArrived"] as const;
export type ProblemKind = (typeof PROBLEM_KINDS)[number];
