import { MAX_CAPTION_LENGTH } from "@hatchport/domain";
import fc from "fast-check";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";

import { FIRST_RESULT_TIMEOUT_MS, startCaptioner, type CaptionFailure } from "@/services/live/captioner";
import { SPEECH_PAUSE_MS, type SpeechSegment } from "@/services/live/transcriptSegmenter";
import type { SpeechFailure, SpeechListener } from "@/types/speechRecognizer";

const WORD_DURATION_MS = 400;

/** Runs the captioner on a scripted recognizer. */
function setUpCaptioner() {
  const sessions: SpeechListener[] = [];
  const segments: SpeechSegment[] = [];
  const failures: (CaptionFailure | undefined)[] = [];
  const stopRecognition = vi.fn();
  const recognizer = {
    start(_locale: string, listener: SpeechListener) {
      sessions.push(listener);
      return stopRecognition;
    },
  };
  const stopCaptioner = startCaptioner(recognizer, "en-US", {
    onSegment: (segment) => segments.push(segment),
    onFailureChange: (failure) => failures.push(failure),
  });
  return {
    sessions,
    segments,
    failures,
    stopRecognition,
    stopCaptioner,
    getTexts: () => segments.map(({ text }) => text),
    emitInterim(transcript: string, silenceMs = WORD_DURATION_MS) {
      sessions.at(-1)!.onResult({ transcript, isFinal: false });
      vi.advanceTimersByTime(silenceMs);
    },
    emitFinal: (transcript: string) => sessions.at(-1)!.onResult({ transcript, isFinal: true }),
    emitEnd: (failure?: SpeechFailure) => sessions.at(-1)!.onEnd(failure),
  };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe("a recognizer that gives final results", () => {
  test("yields one caption, timed from the first word", () => {
    const { emitInterim, emitFinal, segments } = setUpCaptioner();
    emitInterim("she");
    emitInterim("she eats");
    emitFinal("She eats well.");
    vi.runAllTimers();
    expect(segments).toEqual([{ text: "She eats well.", durationMs: 2 * WORD_DURATION_MS }]);
  });

  test("does not repeat words that a pause already emitted", () => {
    const { emitInterim, emitFinal, getTexts } = setUpCaptioner();
    emitInterim("she eats well", SPEECH_PAUSE_MS);
    emitFinal("She eats well.");
    expect(getTexts()).toEqual(["she eats well"]);
  });

  test("splits a result that exceeds the length limit", () => {
    const { emitFinal, getTexts } = setUpCaptioner();
    const transcript = "hatchling ".repeat(70).trim();
    emitFinal(transcript);
    expect(getTexts().join(" ")).toBe(transcript);
    expect(Math.max(...getTexts().map((text) => text.length))).toBeLessThanOrEqual(MAX_CAPTION_LENGTH);
  });
});

describe("a recognizer that gives only interim results", () => {
  test("yields a caption at each pause", () => {
    const { emitInterim, getTexts } = setUpCaptioner();
    emitInterim("this is a pastel", SPEECH_PAUSE_MS);
    emitInterim("this is a pastel she eats well", SPEECH_PAUSE_MS);
    expect(getTexts()).toEqual(["this is a pastel", "she eats well"]);
  });

  test("yields captions during speech without a pause", () => {
    const { emitInterim, getTexts } = setUpCaptioner();
    const words = Array.from({ length: 12 }, (_, index) => `w${index}`);
    words.forEach((_word, index) => emitInterim(words.slice(0, index + 1).join(" ")));
    expect(getTexts()).toEqual([words.slice(0, 10).join(" ")]);
  });

  test("yields captions in a language without spaces", () => {
    const { emitInterim, getTexts } = setUpCaptioner();
    emitInterim("この子はメスです", SPEECH_PAUSE_MS);
    emitInterim("この子はメスですよく食べます", SPEECH_PAUSE_MS);
    expect(getTexts()).toEqual(["この子はメスです", "よく食べます"]);
  });

  test("loses no word when emitted words are revised", () => {
    const { emitInterim, getTexts } = setUpCaptioner();
    emitInterim("she costs two hundred fifty euros today", SPEECH_PAUSE_MS);
    emitInterim("She costs 250 euros today, with shipping", SPEECH_PAUSE_MS);
    expect(getTexts()[1]).toBe("with shipping");
  });

  test("loses no word when the transcript starts over", () => {
    const { emitInterim, getTexts } = setUpCaptioner();
    emitInterim("this is a pastel clown");
    emitInterim("next");
    emitInterim("next is a banana", SPEECH_PAUSE_MS);
    expect(getTexts()).toEqual(["this is a pastel clown", "next is a banana"]);
  });

  test("emits every word once and in order, at any pace", () => {
    const step = fc.record({ word: fc.constantFrom("a", "het", "clown", "250"), silenceMs: fc.nat(3000) });
    const property = fc.property(fc.array(step, { maxLength: 60, size: "max" }), (steps) => {
      const { emitInterim, stopCaptioner, getTexts } = setUpCaptioner();
      const words = steps.map(({ word }) => word);
      steps.forEach(({ silenceMs }, index) => emitInterim(words.slice(0, index + 1).join(" "), silenceMs));
      stopCaptioner();
      expect(getTexts().join(" ")).toBe(words.join(" "));
    });
    fc.assert(property, { seed: 5, numRuns: 100 });
  });
});

describe("a recognizer that stops by itself", () => {
  test("has its pending words emitted and is started again", () => {
    const { emitInterim, emitEnd, emitFinal, getTexts, sessions } = setUpCaptioner();
    emitInterim("before the stop");
    emitEnd();
    vi.advanceTimersByTime(500);
    emitFinal("after the stop");
    expect(sessions).toHaveLength(2);
    expect(getTexts()).toEqual(["before the stop", "after the stop"]);
  });

  test("reports a lost microphone until speech is recognized again", () => {
    const { emitEnd, emitFinal, failures, sessions } = setUpCaptioner();
    emitEnd("interrupted");
    vi.runAllTimers();
    emitFinal("back again");
    expect(sessions).toHaveLength(2);
    expect(failures).toEqual(["interrupted", undefined]);
  });

  test("is started again when it becomes unavailable after it has recognized speech", () => {
    const { emitEnd, emitFinal, failures, sessions } = setUpCaptioner();
    emitFinal("before the outage");
    emitEnd("unavailable");
    vi.runAllTimers();
    expect(failures.at(-1)).toBe("interrupted");
    expect(sessions).toHaveLength(2);
  });

  test.each(["denied", "unavailable"] as const)("is not started again after %s", (failure) => {
    const { emitEnd, failures, sessions } = setUpCaptioner();
    emitEnd(failure);
    vi.runAllTimers();
    expect(failures).toEqual([failure]);
    expect(sessions).toHaveLength(1);
  });
});

test("a recognizer that receives only silence is reported", () => {
  const { failures } = setUpCaptioner();
  vi.advanceTimersByTime(FIRST_RESULT_TIMEOUT_MS);
  expect(failures).toEqual(["noSpeech"]);
});

test("stopping the captioner stops recognition and cancels a restart", () => {
  const { emitEnd, stopCaptioner, stopRecognition, sessions } = setUpCaptioner();
  emitEnd();
  stopCaptioner();
  vi.runAllTimers();
  expect(stopRecognition).toHaveBeenCalledOnce();
  expect(sessions).toHaveLength(1);
});
