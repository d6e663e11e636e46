import { RtpClock } from "@hatchport/dev/recordings/rtpClock";
import { expect, test } from "vitest";

const TICKS_PER_MS = 90;

test("a delayed packet keeps the time of its timestamp", () => {
  const clock = new RtpClock(TICKS_PER_MS * 1000);
  clock.getCaptureTime(0, 10_000);
  expect(clock.getCaptureTime(100 * TICKS_PER_MS, 10_900)).toBe(10_100);
});

test("time continues when the timestamp wraps around", () => {
  const clock = new RtpClock(TICKS_PER_MS * 1000);
  clock.getCaptureTime(2 ** 32 - 50 * TICKS_PER_MS, 10_000);
  expect(clock.getCaptureTime(50 * TICKS_PER_MS, 10_900)).toBe(10_100);
});

test.each([0.9998, 1.0002])("a device clock at %f times the speed stays in step for three hours", (speed) => {
  const clock = new RtpClock(TICKS_PER_MS * 1000);
  const errors = Array.from({ length: 3 * 3600 }, (_, second) => {
    const timeMs = second * 1000;
    return Math.abs(clock.getCaptureTime(Math.round(timeMs * speed * TICKS_PER_MS), timeMs) - timeMs);
  });
  expect(Math.max(...errors)).toBeLessThan(5);
});
