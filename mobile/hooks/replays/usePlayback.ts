import { useIsFocused } from "@react-navigation/native";
import { useEvent, useEventListener } from "expo";
import { useVideoPlayer, type VideoPlayer } from "expo-video";
import { useEffect, useLayoutEffect, useState } from "react";

import { isAutoplayAllowed } from "@/services/replays/autoplay";

import { usePlaybackUrl } from "./useReplay";

const TIME_UPDATE_INTERVAL_SECONDS = 0.25;
/** The last position that a player reports can fall short of the duration. */
const END_TOLERANCE_MS = 300;

export interface Playback {
  player: VideoPlayer;
  status: "loading" | "playing" | "paused" | "ended" | "failed";
  positionMs: number;
  durationMs: number;
  togglePlaying(): void;
  pause(): void;
  seekTo(positionMs: number): void;
  /** Loads the file again from a new URL, and resumes at the same position. */
  reload(): void;
}

/** Plays the replay at `storedUrl` as soon as it has loaded, and pauses while another screen covers it. */
export function usePlayback(storedUrl: string, durationMs: number): Playback {
  const playbackUrl = usePlaybackUrl(storedUrl);
  const player = useVideoPlayer(playbackUrl.data ?? null);
  const { status: playerStatus } = useEvent(player, "statusChange", { status: player.status });
  const { isPlaying } = useEvent(player, "playingChange", { isPlaying: player.playing });
  const isFocused = useIsFocused();
  const [positionMs, setPositionMs] = useState(0);
  // Each new URL creates a new player.
  const [loadedPlayer, setLoadedPlayer] = useState<VideoPlayer>();
  const isLoaded = loadedPlayer === player;

  // A layout effect is cleaned up before `useVideoPlayer` releases the native player.
  useLayoutEffect(() => {
    player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
    return () => {
      player.timeUpdateEventInterval = 0;
    };
  }, [player]);

  useEventListener(player, "timeUpdate", ({ currentTime }) => {
    if (isLoaded && playerStatus !== "error")
      setPositionMs(Math.min(durationMs, Math.round(currentTime * 1000)));
  });

  useEventListener(player, "statusChange", ({ status }) => {
    if (status !== "readyToPlay" || isLoaded) return;
    setLoadedPlayer(player);
    if (positionMs > 0) seekTo(positionMs);
    if (isFocused && isAutoplayAllowed()) player.play();
  });

  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);

  function seekTo(targetMs: number): void {
    const clampedMs = Math.min(durationMs, Math.max(0, targetMs));
    player.currentTime = clampedMs / 1000;
    setPositionMs(clampedMs);
  }

  function getStatus(): Playback["status"] {
    if (playbackUrl.isFetching) return "loading";
    if (playbackUrl.isError || player.status === "error") return "failed";
    if (!isLoaded) return "loading";
    if (!isPlaying && positionMs >= durationMs - END_TOLERANCE_MS) return "ended";
    if (playerStatus === "loading") return "loading";
    return isPlaying ? "playing" : "paused";
  }

  const status = getStatus();
  return {
    player,
    status,
    positionMs,
    durationMs,
    seekTo,
    pause: () => player.pause(),
    reload: () => void playbackUrl.refetch(),
    togglePlaying() {
      if (!isLoaded || status === "failed") return;
      if (isPlaying) return player.pause();
      if (status === "ended") seekTo(0);
      player.play();
    },
  };
}
