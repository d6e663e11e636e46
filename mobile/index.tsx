import { readFirebaseOptions } from "@/config/firebaseOptions";
import { createFirebaseClient } from "@/services/firebase/firebaseClient";
import { createDeviceSpeechRecognizer } from "@/services/live/deviceSpeechRecognizer";
import { start } from "@/start";

start(() => ({
  firebase: createFirebaseClient(readFirebaseOptions()),
  speechRecognizer: createDeviceSpeechRecognizer(),
}));
