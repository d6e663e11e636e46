import type { ComponentType } from "react";

/** `interrupted` (a lost microphone or network) can pass by itself; the other two cannot. */
export type SpeechFailure = "unavailable" | "denied" | "interrupted";

export interface SpeechResult {
  /** Everything heard since the last final result. A later result may revise it. */
  transcript: string;
  isFinal: boolean;
}

export interface SpeechListener {
  onResult(result: SpeechResult): void;
  /** Called once, and never synchronously, when recognition stops without being asked to. */
  onEnd(failure?: SpeechFailure): void;
}

export interface SpeechRecognizer {
  /** Listens in the BCP-47 `locale`. Returns the function that stops it and silences `listener`. */
  start(locale: string, listener: SpeechListener): () => void;
  /** Another way to enter captions, shown to the speaker while recognition fails. */
  AlternativeInput?: ComponentType<{ onSubmit(text: string): void }>;
}
