export * from "./csv";
export * from "./descriptionTranslation";
export * from "./item";
export * from "./itemForm";
export * from "./itemWrite";
export * from "./priceChange";
export * from "./sheets";
