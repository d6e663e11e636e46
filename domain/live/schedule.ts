import dayjs from "dayjs";
import * as z from "zod";

import { streamDetailsSchema } from "./stream";

const MAX_SCHEDULE_DAYS = 90;

/** Returns the error code for a start time that is not within the next 90 days. */
export function findScheduleError(scheduledAt: number, now: number): string | undefined {
  if (scheduledAt <= now) return "scheduleInPast";
  return dayjs(scheduledAt).diff(now, "day") < MAX_SCHEDULE_DAYS ? undefined : "scheduleTooFar";
}

/** The "Go live" form. Its output has `scheduledAt` only for a stream at a set time. */
export const streamFormSchema = streamDetailsSchema
  .extend({ isScheduled: z.boolean(), date: z.string(), time: z.string() })
  .transform(({ isScheduled, date, time, ...details }, context) => {
    if (!isScheduled) return { ...details, scheduledAt: undefined };
    const scheduledAt = dayjs(`${date}T${time}`).valueOf();
    const message = date && time ? findScheduleError(scheduledAt, Date.now()) : "required";
    const isTimeInvalid = date !== "" && (time === "" || dayjs().isSame(date, "day"));
    if (message) context.addIssue({ code: "custom", path: [isTimeInvalid ? "time" : "date"], message });
    return { ...details, scheduledAt };
  });

export type StreamFormValues = z.input<typeof streamFormSchema>;
export type StreamFormOutput = z.output<typeof streamFormSchema>;
