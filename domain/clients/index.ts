export * from "./client";
export * from "./clientFilter";
export * from "./clientNote";
