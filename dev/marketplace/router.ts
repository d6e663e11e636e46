import { Router } from "express";

export function createMarketplaceRouter(): Router {
  return Router();
}
