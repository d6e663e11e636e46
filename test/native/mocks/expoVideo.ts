import { jest } from "@jest/globals";
import { useState } from "react";

export { View as VideoView } from "react-native";

/** A player that has loaded its video and is paused at the start. */
export function useVideoPlayer() {
  const [player] = useState(() => ({
    status: "readyToPlay",
    playing: false,
    currentTime: 0,
    play: jest.fn(),
    pause: jest.fn(),
    addListener: () => ({ remove: jest.fn() }),
  }));
  return player;
}
