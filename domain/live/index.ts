export * from "./stageLayout";
export * from "./stream";
export * from "./streamText";
