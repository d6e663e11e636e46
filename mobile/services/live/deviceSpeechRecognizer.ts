import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionOptions,
} from "expo-speech-recognition";

import type { SpeechFailure, SpeechListener, SpeechRecognizer } from "@/types/speechRecognizer";

function toSpeechFailure(errorCode: ExpoSpeechRecognitionErrorCode): SpeechFailure | undefined {
  switch (errorCode) {
    case "no-speech":
    case "speech-timeout":
      return undefined;
    case "not-allowed":
      return "denied";
    case "service-not-allowed":
    case "language-not-supported":
      return "unavailable";
    default:
      return "interrupted";
  }
}

const RECOGNITION_OPTIONS: ExpoSpeechRecognitionOptions = {
  continuous: true,
  interimResults: true,
  addsPunctuation: true,
  maxAlternatives: 1,
  // The settings of a call. By default the library switches the stream's audio session to `measurement`.
  iosCategory: {
    category: "playAndRecord",
    categoryOptions: ["defaultToSpeaker", "allowBluetooth"],
    mode: "voiceChat",
  },
};

/** Recognition restarts often, and on Android even a request that is already granted pauses the activity. */
async function ensurePermission(): Promise<boolean> {
  if ((await ExpoSpeechRecognitionModule.getPermissionsAsync()).granted) return true;
  return (await ExpoSpeechRecognitionModule.requestPermissionsAsync()).granted;
}

function startRecognition(locale: string, listener: SpeechListener): () => void {
  let subscriptions: { remove(): void }[] = [];
  let lastFailure: SpeechFailure | undefined;
  // In a browser, the library still calls a removed listener for the session that is closing.
  let isActive = true;

  function releaseSession(): void {
    isActive = false;
    subscriptions.forEach((subscription) => subscription.remove());
  }

  function endSession(failure?: SpeechFailure): void {
    if (!isActive) return;
    releaseSession();
    listener.onEnd(failure);
  }

  async function beginSession(): Promise<void> {
    if (!(await ensurePermission())) return endSession("denied");
    if (!ExpoSpeechRecognitionModule.isRecognitionAvailable()) return endSession("unavailable");
    if (!isActive) return;
    subscriptions = [
      ExpoSpeechRecognitionModule.addListener("result", ({ results, isFinal }) => {
        if (isActive && results.length > 0) listener.onResult({ transcript: results[0].transcript, isFinal });
      }),
      ExpoSpeechRecognitionModule.addListener("error", ({ error }) => {
        lastFailure = toSpeechFailure(error);
      }),
      ExpoSpeechRecognitionModule.addListener("end", () => endSession(lastFailure)),
    ];
    ExpoSpeechRecognitionModule.start({ ...RECOGNITION_OPTIONS, lang: locale });
  }

  beginSession().catch(() => endSession("unavailable"));
  return () => {
    if (isActive && subscriptions.length > 0) ExpoSpeechRecognitionModule.abort();
    releaseSession();
  };
}

/** Device-only: the platform's own speech service. */
export function createDeviceSpeechRecognizer(): SpeechRecognizer {
  return { start: startRecognition };
}
