export * from "./listingUrl";
