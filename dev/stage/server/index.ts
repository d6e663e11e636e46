import type { Server } from "node:http";

import type { Express } from "express";

export function attachStageServer(_app: Express, _server: Server, _host: string): () => Promise<void> {
  return async () => {};
}
