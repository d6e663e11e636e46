export * from "./heicMetadata";
export * from "./mediaPaths";
export * from "./mediaTypes";
export * from "./photoSize";
