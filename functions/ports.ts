import type { MarketplaceFetch } from "./marketplace/marketplaceFetch";
import type { ServerMediaStore } from "./media/serverMediaStore";
import type { NotificationSender } from "./notifications/notificationSender";
import type { RecordingStore } from "./replays/recordingStore";
import type { Translator } from "./translation/translator";

/** Everything that an entry point hands to `createFunctions`. */
export interface ServerPorts {
  translator: Translator;
  marketplaceFetch: MarketplaceFetch;
  notifier?: NotificationSender;
  mediaStore?: ServerMediaStore;
  recordingStore?: RecordingStore;
}
