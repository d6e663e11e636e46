import { execFile } from "node:child_process";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;
const MAX_REPORTED_LOG_LENGTH = 1000;
/** Shorter than a task's timeout, so that the task can still store its failure. */
const PROGRAM_TIMEOUT_MS = 25 * 60 * 1000;

/** The program ran and failed on its input, as opposed to being missing or killed. */
export class MediaError extends Error {}

/** Runs `program` without a shell in `directory`, and returns its standard output. */
function runProgram(program: string, directory: string, programArguments: string[]): Promise<string> {
  return new Promise((resolve, reject) => {
    const options = {
      cwd: directory,
      maxBuffer: MAX_OUTPUT_BYTES,
      timeout: PROGRAM_TIMEOUT_MS,
      killSignal: "SIGKILL" as const,
    };
    execFile(program, ["-v", "error", ...programArguments], options, (error, stdout, stderr) => {
      if (!error) return resolve(stdout);
      // ffmpeg 4.4 crashes on a video track without a decodable frame, where 5.1 exits with an error code.
      if (typeof error.code !== "number" && error.signal !== "SIGSEGV") return reject(error);
      const log = stderr.slice(-MAX_REPORTED_LOG_LENGTH);
      reject(new MediaError(`${program} exited with code=${error.code} signal=${error.signal}: ${log}`));
    });
  });
}

export function runFfmpeg(directory: string, ffmpegArguments: string[]): Promise<string> {
  return runProgram("ffmpeg", directory, ["-nostdin", "-y", ...ffmpegArguments]);
}

export function runFfprobe(directory: string, ffprobeArguments: string[]): Promise<string> {
  return runProgram("ffprobe", directory, ffprobeArguments);
}

export async function isFfmpegInstalled(): Promise<boolean> {
  const results = await Promise.allSettled([runFfmpeg, runFfprobe].map((run) => run(tmpdir(), ["-version"])));
  return results.every(({ status }) => status === "fulfilled");
}

/** Turns `{ crf: 26 }` into `["-crf", "26"]`, keeping the order of the keys. */
export function toArguments(options: Record<string, string | number>): string[] {
  return Object.entries(options).flatMap(([name, value]) => [`-${name}`, String(value)]);
}

/** Writes a list for the concat demuxer, and returns the arguments that read `fileNames` as one input. */
export async function createConcatInput(directory: string, fileNames: string[]): Promise<string[]> {
  const listName = `${fileNames[0]}.list`;
  await writeFile(path.join(directory, listName), fileNames.map((name) => `file ${name}\n`).join(""));
  return toArguments({ f: "concat", i: listName });
}

export async function runInTemporaryDirectory<Result>(
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), "replay-"));
  try {
    return await operation(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
