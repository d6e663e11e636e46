import * as z from "zod";

import { documentIdSchema } from "../common";
import { stageLayoutSchema } from "./stageLayout";
import { streamDetailsSchema } from "./stream";

const streamCommandSchema = z.discriminatedUnion("type", [
  streamDetailsSchema.extend({ type: z.literal("schedule"), scheduledAt: z.int() }),
  streamDetailsSchema.extend({ type: z.literal("start") }),
  z.object({ type: z.literal(["cancel", "heartbeat", "end"]) }),
  z.object({ type: z.literal("setLayout"), layout: stageLayoutSchema }),
  z.object({ type: z.literal("pinItem"), itemId: documentIdSchema.nullable() }),
  // `removeGuest` also withdraws an invitation, and `leaveStage` also declines one.
  z.object({
    type: z.literal(["invite", "approveRequest", "declineRequest", "removeGuest"]),
    userId: documentIdSchema,
  }),
  z.object({ type: z.literal(["acceptInvitation", "leaveStage"]) }),
  z.object({ type: z.literal("removeChatLine"), lineId: documentIdSchema }),
  z.object({ type: z.literal("setSilenced"), userId: documentIdSchema, isSilenced: z.boolean() }),
]);

export type StreamCommand = z.infer<typeof streamCommandSchema>;

/** The input of the `streamCommand` callable. The host chooses the id of a new stream, so a retry acts once. */
export const streamCommandInputSchema = z.object({
  streamId: documentIdSchema,
  command: streamCommandSchema,
});

export type StreamCommandInput = z.infer<typeof streamCommandInputSchema>;
