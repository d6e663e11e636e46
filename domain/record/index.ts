export * from "./dealRecord";
