export * from "./AmountField";
export * from "./CurrencyField";
