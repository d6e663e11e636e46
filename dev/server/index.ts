import { once } from "node:events";
import { createServer } from "node:http";

import { AppError } from "@hatchport/domain";
import cors from "cors";
import express, { type ErrorRequestHandler } from "express";

import { createMarketplaceRouter } from "../marketplace/router";
import { createMediaRouter } from "../media/router";
import { createNotificationRouter } from "../notifications/router";
import { PORTS } from "../stack/settings";
import { attachStageServer } from "../stage/server";

const HTTP_STATUSES: Record<string, number> = { signedOut: 401, forbidden: 403, notFound: 404 };

const sendAppError: ErrorRequestHandler = (error, _request, response, next) => {
  if (!(error instanceof AppError)) return next(error);
  const { code, message, params } = error;
  response.status(HTTP_STATUSES[code] ?? 400).json({ code, message, params });
};

/** Starts the HTTP server behind the dev ports, and returns the function that stops it. */
export async function startDevServer(host: string): Promise<() => Promise<void>> {
  const app = express();
  const server = createServer(app);
  app.use(cors({ maxAge: 3600 }));
  app.get("/health", (_request, response) => response.sendStatus(204));
  app.use("/marketplace", createMarketplaceRouter());
  app.use("/media", createMediaRouter());
  app.use("/notifications", createNotificationRouter());
  const stopStageServer = attachStageServer(app, server, host);
  app.use(sendAppError);

  await once(server.listen(PORTS.devServer, host), "listening");
  return async () => {
    await stopStageServer();
    server.close();
    server.closeAllConnections();
  };
}
