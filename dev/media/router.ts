import { Router } from "express";

export function createMediaRouter(): Router {
  return Router();
}
