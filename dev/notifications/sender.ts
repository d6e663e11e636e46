import type { NotificationSender } from "@hatchport/functions/notifications/notificationSender";

import { requestDevServer, type DevServerConnection } from "../server/client";

export function createDevNotificationSender(connection: DevServerConnection): NotificationSender {
  return {
    async send(userId, title, body, route) {
      await requestDevServer(connection, "/notifications", {
        method: "POST",
        headers: { "content-type": "application/json" },
        body: JSON.stringify({ userId, title, body, route }),
      });
    },
  };
}
