export * from "./calendarDates";
export * from "./documents";
export * from "./errors";
export * from "./searchText";
export * from "./timeout";
