export * from "./playback";
export * from "./replay";
