import dayjs from "dayjs";
import * as z from "zod";

/** A `YYYY-MM-DD` date. It is stored as text so that no time zone can shift it. */
export const calendarDateSchema = z.iso.date("invalidDate");

/** Returns the calendar date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date | number): string {
  return dayjs(instant).format("YYYY-MM-DD");
}
