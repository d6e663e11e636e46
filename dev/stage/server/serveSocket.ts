import { on } from "node:events";

import { AppError } from "@hatchport/domain";
import type { WebSocket } from "ws";

import { verifyIdToken } from "../../server/authentication";
import {
  clientMessageSchema,
  HEARTBEAT_INTERVAL_MS,
  HEARTBEAT_TIMEOUT_MS,
  type ClientMessage,
  type ServerMessage,
} from "../protocol";
import type { Member } from "./room";
import type { RoomRegistry } from "./roomRegistry";

function sendMessage(socket: WebSocket, message: ServerMessage): void {
  socket.send(JSON.stringify(message));
}

function parseMessage(text: string): ClientMessage {
  try {
    return clientMessageSchema.parse(JSON.parse(text));
  } catch {
    throw new AppError("invalidInput", "The message does not match clientMessageSchema");
  }
}

async function* readMessages(socket: WebSocket): AsyncGenerator<ClientMessage, undefined> {
  for await (const [data] of on(socket, "message", { close: ["close"] })) yield parseMessage(String(data));
}

/** An app cannot observe ping frames, so it gets a message as well. */
function startHeartbeat(socket: WebSocket): void {
  let lastPongAt = Date.now();
  const interval = setInterval(() => {
    if (Date.now() - lastPongAt > HEARTBEAT_TIMEOUT_MS) return socket.terminate();
    socket.ping();
    sendMessage(socket, { type: "heartbeat" });
  }, HEARTBEAT_INTERVAL_MS);
  socket.on("pong", () => (lastPongAt = Date.now()));
  socket.on("close", () => clearInterval(interval));
}

/** Handles one client's messages in order until its socket closes. It never rejects. */
export async function serveSocket(socket: WebSocket, rooms: RoomRegistry): Promise<void> {
  socket.on("error", () => socket.terminate());
  startHeartbeat(socket);
  try {
    const messages = readMessages(socket);
    const { value: firstMessage } = await messages.next();
    if (firstMessage?.type !== "join")
      throw new AppError("signedOut", "The first message must have type=join");
    const member: Member = {
      userId: await verifyIdToken(firstMessage.idToken),
      send: (message) => sendMessage(socket, message),
      disconnect: () => socket.close(),
    };
    await rooms.runInRoom(firstMessage.streamId, async (room) => {
      await room.addMember(member);
      try {
        for await (const message of messages) await room.handleMessage(member, message);
      } finally {
        room.removeMember(member);
      }
    });
  } catch (error) {
    if (error instanceof AppError) {
      sendMessage(socket, {
        type: "refusal",
        code: error.code,
        message: error.message,
        params: error.params,
      });
    } else {
      console.error("Closing a stage socket after an error:", error);
    }
    socket.close();
  }
}
