import type { AppNotification, Notifier } from "@/types/notifier";

import { requestDevServer, type DevServerConnection } from "../server/client";
import type { NotificationPage } from "./router";

const RETRY_DELAY_MS = 3000;

async function pollNotifications(
  connection: DevServerConnection,
  listener: (notification: AppNotification) => void,
  signal: AbortSignal,
): Promise<void> {
  let query = "";
  while (!signal.aborted) {
    try {
      const response = await requestDevServer(connection, `/notifications${query}`, { signal });
      const page: NotificationPage = await response.json();
      query = `?wait=true&after=${page.cursor}`;
      for (const { title, body, route } of page.notifications) listener({ title, body, route });
    } catch {
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    }
  }
}

/** Receives notifications from the dev server, which addresses users by id and ignores the token. */
export function createDevNotifier(connection: DevServerConnection): Notifier {
  return {
    register: async () => "dev-server",
    subscribe(listener) {
      const controller = new AbortController();
      void pollNotifications(connection, listener, controller.signal);
      return () => controller.abort();
    },
  };
}
