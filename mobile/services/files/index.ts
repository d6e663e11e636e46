export * from "./deviceFiles";
