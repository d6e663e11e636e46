import type { SpeechRecognizer } from "@/types/speechRecognizer";

export function createDevSpeechRecognizer(): SpeechRecognizer {
  return {};
}
