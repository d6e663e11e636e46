export * from "./audience";
export * from "./schedule";
export * from "./stageLayout";
export * from "./stageMembership";
export * from "./stream";
export * from "./streamCommand";
export * from "./streamText";
