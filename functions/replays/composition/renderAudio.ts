import { runFfmpeg, toArguments } from "./ffmpeg";
import { SAMPLE_RATE } from "./format";
import {
  getInputArguments,
  getTimeShift,
  renderWithoutDamagedSources,
  SOURCE_GLOBAL_ARGUMENTS,
  type Source,
} from "./sources";
import { hasOverlap, type Interval, type StagePeriod } from "./timeline";

const OUTPUT_NAME = "mix.flac";

/** Sound that is this far from its timestamp is padded or cut, which keeps it in step with the picture. */
const MAX_DRIFT_SECONDS = 0.03;
/** After a seek, an audio decoder needs some packets before its output is right. */
const PRE_ROLL_MS = 200;
/** The delay of `alimiter`'s 5 ms look-ahead. ffmpeg 4.4 has no `latency` option that removes it. */
const LIMITER_DELAY_SAMPLES = (5 * SAMPLE_RATE) / 1000 - 1;

/** Returns an expression that is not 0 while `userId` is on stage. */
function getOnStageExpression(periods: StagePeriod[], userId: string, segment: Interval): string {
  const toSeconds = (timeMs: number): number => (timeMs - segment.startMs) / 1000;
  const terms = periods
    .filter((period) => hasOverlap(period, segment) && period.stageUserIds.includes(userId))
    .map(({ startMs, endMs }) => `between(t,${toSeconds(startMs)},${toSeconds(endMs)})`);
  return ["0", ...terms].join("+");
}

function getMixGraph(sources: Source[], periods: StagePeriod[], segment: Interval): string {
  const durationMs = segment.endMs - segment.startMs;
  const voiceChains = sources.map((source, index) =>
    [
      `[${index}:a]asetpts=${getTimeShift(source, segment.startMs)}`,
      `atrim=start=0:end=${durationMs / 1000}`,
      `volume=0:enable='not(${getOnStageExpression(periods, source.userId, segment)})'`,
      `aresample=${SAMPLE_RATE}:async=1:min_hard_comp=${MAX_DRIFT_SECONDS}:first_pts=0`,
      `aformat=channel_layouts=mono[voice${index}]`,
    ].join(","),
  );
  const voiceLabels = sources.map((_, index) => `[voice${index}]`).join("");
  const sampleCount = (durationMs * SAMPLE_RATE) / 1000 + LIMITER_DELAY_SAMPLES;
  return [
    // The silence gives the mix its exact length, also when nobody was recorded.
    `anullsrc=sample_rate=${SAMPLE_RATE}:channel_layout=mono,atrim=end_sample=${sampleCount}[silence]`,
    ...voiceChains,
    `[silence]${voiceLabels}amix=inputs=${sources.length + 1}:duration=first:normalize=0[mix]`,
    `[mix]alimiter=level=false,atrim=start_sample=${LIMITER_DELAY_SAMPLES},asetpts=N/SR/TB`,
  ].join(";");
}

/**
 * Mixes the sound of those on stage, and returns the name of the file in `directory`. It is lossless because
 * AAC pads the start of each file, which would leave a gap between segments.
 */
export async function renderAudio(
  directory: string,
  allSources: Source[],
  periods: StagePeriod[],
  segment: Interval,
): Promise<string> {
  const sources = allSources.filter(({ coverage }) =>
    coverage.audio.some((interval) => hasOverlap(interval, segment)),
  );
  await renderWithoutDamagedSources(
    { directory, sources, kind: "audio", startMs: segment.startMs },
    async (readable) => {
      await runFfmpeg(directory, [
        ...SOURCE_GLOBAL_ARGUMENTS,
        ...readable.flatMap((source) => getInputArguments(source, segment.startMs - PRE_ROLL_MS)),
        ...toArguments({ filter_complex: getMixGraph(readable, periods, segment), sample_fmt: "s16" }),
        "-vn",
        OUTPUT_NAME,
      ]);
    },
  );
  return OUTPUT_NAME;
}
