import { writeFile } from "node:fs/promises";
import path from "node:path";

import {
  MediaError,
  runFfmpeg,
  runInTemporaryDirectory,
} from "@hatchport/functions/replays/composition/ffmpeg";
import { afterEach, expect, test, vi } from "vitest";

/** Runs a stand-in for ffmpeg that sends itself the signal `signalName`. */
function runUntilSignal(signalName: string) {
  return runInTemporaryDirectory(async (directory) => {
    await writeFile(path.join(directory, "ffmpeg"), `#!/bin/sh\nkill -s ${signalName} $$\n`, { mode: 0o755 });
    vi.stubEnv("PATH", directory);
    return runFfmpeg(directory, []);
  });
}

afterEach(() => {
  vi.unstubAllEnvs();
});

test("a segmentation fault is attributed to the input", async () => {
  await expect(runUntilSignal("SEGV")).rejects.toBeInstanceOf(MediaError);
});

test("a killed process is not attributed to the input", async () => {
  await expect(runUntilSignal("KILL")).rejects.not.toBeInstanceOf(MediaError);
});
