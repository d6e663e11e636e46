import { streamFormSchema } from "@hatchport/domain";
import { afterEach, beforeEach, expect, test, vi } from "vitest";

const VALUES = {
  title: " Rack tour ",
  sourceLang: "en",
  isScheduled: true,
  date: "2027-03-02",
  time: "19:30",
};

beforeEach(() => void vi.useFakeTimers({ now: new Date(2027, 2, 1, 12) }));
afterEach(() => void vi.useRealTimers());

test("a set time is read in the device's time zone", () => {
  expect(streamFormSchema.parse(VALUES)).toEqual({
    title: "Rack tour",
    sourceLang: "en",
    scheduledAt: new Date(2027, 2, 2, 19, 30).getTime(),
  });
});

test("going live now ignores the date and time", () => {
  expect(streamFormSchema.parse({ ...VALUES, isScheduled: false, date: "" }).scheduledAt).toBeUndefined();
});

test("an empty date and an empty time are both reported", () => {
  const { error } = streamFormSchema.safeParse({ ...VALUES, date: "", time: "" });
  expect(error?.issues).toMatchObject([{ path: ["date"] }, { path: ["time"] }]);
});

test.each([
  [{ title: " " }, "title", "required"],
  [{ title: "x".repeat(101) }, "title", "tooLong"],
  [{ date: "" }, "date", "required"],
  [{ time: "" }, "time", "required"],
  [{ date: "2027-02-28" }, "date", "scheduleInPast"],
  [{ date: "2027-03-01", time: "11:59" }, "time", "scheduleInPast"],
  [{ date: "2027-07-01" }, "date", "scheduleTooFar"],
])("%j is refused at %s as %s", (overrides, fieldName, message) => {
  const { error } = streamFormSchema.safeParse({ ...VALUES, ...overrides });
  expect(error?.issues).toMatchObject([{ path: [fieldName], message }]);
});
