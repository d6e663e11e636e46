export * from "./credentials";
export * from "./nameSearch";
export * from "./profile";
