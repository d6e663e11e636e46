import dayjs from "dayjs";
import * as z from "zod";

import { streamDetailsSchema } from "./stream";

const MAX_SCHEDULE_DAYS = 90;

/** Returns the error code for a start time that is not within the next 90 days. */
export function findScheduleError(scheduledAt: number, now: number): string | undefined {
  if (scheduledAt <= now) return "scheduleInPast";
  return dayjs(scheduledAt).diff(now, "day") < MAX_SCHEDULE_DAYS ? undefined : "scheduleTooFar";
}

function toInstant(localDate: string, localTime: string): number {
  return dayjs(`${localDate}T${localTime}`).valueOf();
}

/** The "Go live" form. Its output has `scheduledAt` only for a stream at a set time. */
export const streamFormSchema = streamDetailsSchema
  .extend({ isScheduled: z.boolean(), date: z.string(), time: z.string() })
  .superRefine(({ isScheduled, date, time }, context) => {
    if (!isScheduled) return;
    if (!date) context.addIssue({ code: "custom", path: ["date"], message: "required" });
    if (!time) context.addIssue({ code: "custom", path: ["time"], message: "required" });
    const message = date && time && findScheduleError(toInstant(date, time), Date.now());
    const fieldName = dayjs().isSame(date, "day") ? "time" : "date";
    if (message) context.addIssue({ code: "custom", path: [fieldName], message });
  })
  .transform(({ isScheduled, date, time, ...details }) => ({
    ...details,
    scheduledAt: isScheduled ? toInstant(date, time) : undefined,
  }));

export type StreamFormValues = z.input<typeof streamFormSchema>;
export type StreamFormOutput = z.output<typeof streamFormSchema>;
