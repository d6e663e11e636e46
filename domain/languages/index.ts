export * from "./countries";
export * from "./languageTable";
export * from "./translatable";
