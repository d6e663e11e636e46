import { createFirebaseClient } from "@/services/firebase/firebaseClient";
import { start } from "@/start";

import { FIREBASE_OPTIONS, getStackPorts } from "./addresses";
import { connectEmulators } from "./connectEmulators";
import { createDevMediaStore } from "./media/mediaStore";
import { createDevNotifier } from "./notifications/notifier";
import { createUserConnection } from "./server/client";
import { createDevSpeechRecognizer } from "./speech/speechRecognizer";
import { createDevStageTransport } from "./stage/client";

start(() => {
  // The stack that served this bundle also runs the emulators. On a phone, @expo/metro-runtime sets `location`.
  const host = location.hostname;
  const ports = getStackPorts(Number(location.port) - getStackPorts(0).expo);
  const firebase = createFirebaseClient(FIREBASE_OPTIONS);
  connectEmulators(firebase, host, ports);
  const connection = createUserConnection(`http://${host}:${ports.devServer}`, firebase.auth);
  return {
    firebase,
    mediaStore: createDevMediaStore(connection),
    notifier: createDevNotifier(connection),
    stageTransport: createDevStageTransport(connection),
    speechRecognizer: createDevSpeechRecognizer(),
  };
});
