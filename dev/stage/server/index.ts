import type { Server } from "node:http";

import type { Express } from "express";
import { WebSocketServer } from "ws";

import { createRecordingRouter } from "../../recordings/router";
import { STAGE_SOCKET_PATH } from "../protocol";
import { RoomRegistry } from "./roomRegistry";
import { serveSocket } from "./serveSocket";

const MAX_MESSAGE_BYTES = 64 * 1024;

/** Adds signalling, media forwarding and recordings to the dev server. Returns the function that stops them. */
export function attachStageServer(app: Express, server: Server, host: string): () => Promise<void> {
  app.use("/recordings", createRecordingRouter());
  const rooms = new RoomRegistry(host);
  const socketServer = new WebSocketServer({
    server,
    path: STAGE_SOCKET_PATH,
    maxPayload: MAX_MESSAGE_BYTES,
  });
  socketServer.on("connection", (socket) => void serveSocket(socket, rooms));
  return () =>
    new Promise((resolve) => {
      for (const socket of socketServer.clients) socket.terminate();
      socketServer.close(() => resolve());
    });
}
