import { EventEmitter, once } from "node:events";

import { json, Router } from "express";

import type { AppNotification } from "@/types/notifier";

import { authenticateFunctions, authenticateUser } from "../server/authentication";

const MAX_STORED_PER_USER = 50;
const LONG_POLL_TIMEOUT_MS = 25_000;

export interface StoredNotification extends AppNotification {
  sequence: number;
}

export interface NotificationPage {
  notifications: StoredNotification[];
  /** Pass this as `after` in the next request. */
  cursor: number;
}

/** Keeps each user's recent notifications in memory, and delivers them by long polling. */
export function createNotificationRouter(): Router {
  const notificationsByUser = new Map<string, StoredNotification[]>();
  const arrivals = new EventEmitter().setMaxListeners(0);
  // Starting from the clock keeps a client's cursor valid across a restart of this server.
  let sequence = Date.now();

  function listNotifications(userId: string, after: number): StoredNotification[] {
    return (notificationsByUser.get(userId) ?? []).filter((notification) => notification.sequence > after);
  }

  return Router()
    .post("/", json(), (request, response) => {
      authenticateFunctions(request);
      const { userId, title, body, route } = request.body;
      const stored = [...listNotifications(userId, 0), { title, body, route, sequence: ++sequence }];
      notificationsByUser.set(userId, stored.slice(-MAX_STORED_PER_USER));
      arrivals.emit(userId);
      response.sendStatus(204);
    })
    .get("/", async (request, response) => {
      const userId = await authenticateUser(request);
      const after = Number(request.query.after ?? sequence);
      if (request.query.wait === "true" && listNotifications(userId, after).length === 0) {
        // The timeout ends the long poll with an empty page.
        await once(arrivals, userId, { signal: AbortSignal.timeout(LONG_POLL_TIMEOUT_MS) }).catch(() => {});
      }
      const page: NotificationPage = { notifications: listNotifications(userId, after), cursor: sequence };
      response.set("cache-control", "no-store").json(page);
    });
}
