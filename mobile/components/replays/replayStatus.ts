import { getCurrentReplay, getReplayProgress, type Stream } from "@hatchport/domain";
import type { TFunction } from "i18next";

import type { Tone } from "@/components/core";

export interface ReplayStatus {
  label: string;
  hint: string;
  tone: Tone;
  isBusy: boolean;
  canRetry: boolean;
}

/** Describes to `userId` a replay that cannot be played. A stream without a replay is about to get one. */
export function getReplayStatus(stream: Stream, userId: string, t: TFunction): ReplayStatus {
  const replay = stream.replay && getCurrentReplay(stream.replay, Date.now());
  if (replay?.state === "failed") {
    return {
      label: t(`replay.status.${replay.failure}.label`),
      hint: t(`replay.status.${replay.failure}.hint`),
      tone: replay.failure === "compositionFailed" ? "danger" : "neutral",
      isBusy: false,
      canRetry: stream.hostId === userId && replay.failure !== "notRecorded",
    };
  }
  const state = replay?.state === "deleting" ? "deleting" : "preparing";
  const percent = replay?.state === "preparing" ? getReplayProgress(replay) : 0;
  return {
    label: percent > 0 ? t("replay.progress", { percent }) : t(`replay.status.${state}.label`),
    hint: t(`replay.status.${state}.hint`),
    tone: "warning",
    isBusy: true,
    canRetry: false,
  };
}
