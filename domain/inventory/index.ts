export * from "./csv";
export * from "./item";
