import type { ServerPorts } from "@hatchport/functions/ports";

import { createDevMarketplaceFetch } from "../marketplace/marketplaceFetch";
import { createDevServerMediaStore } from "../media/serverMediaStore";
import { createDevNotificationSender } from "../notifications/sender";
import { createDevRecordingStore } from "../recordings/recordingStore";
import type { DevServerConnection } from "../server/client";
import { DEV_SERVER_URL, readServerSecret } from "../stack/settings";
import { createDevTranslator } from "../translation";

export const FUNCTIONS_CONNECTION: DevServerConnection = {
  baseUrl: DEV_SERVER_URL,
  getToken: async () => readServerSecret(),
};

export function createDevServerPorts(): ServerPorts {
  return {
    translator: createDevTranslator(),
    marketplaceFetch: createDevMarketplaceFetch(),
    notifier: createDevNotificationSender(FUNCTIONS_CONNECTION),
    mediaStore: createDevServerMediaStore(),
    recordingStore: createDevRecordingStore(),
  };
}
