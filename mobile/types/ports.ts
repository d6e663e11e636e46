import type { FirebaseClient } from "@/services/firebase/firebaseClient";

import type { MediaStore } from "./mediaStore";
import type { Notifier } from "./notifier";
import type { SpeechRecognizer } from "./speechRecognizer";
import type { StageTransport } from "./stageTransport";

/** Everything that an entry point hands to `start`. A screen that needs an absent port says so. */
export interface AppPorts {
  firebase: FirebaseClient;
  speechRecognizer: SpeechRecognizer;
  mediaStore?: MediaStore;
  notifier?: Notifier;
  stageTransport?: StageTransport;
}
