import type { SpeechRecognizer } from "@/types/speechRecognizer";

export function createDeviceSpeechRecognizer(): SpeechRecognizer {
  return {};
}
