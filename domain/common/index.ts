export * from "./calendarDates";
export * from "./documents";
export * from "./errors";
export * from "./rateWindow";
export * from "./searchText";
export * from "./timeout";
