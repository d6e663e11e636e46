import { MAX_CAPTION_LENGTH } from "@hatchport/domain";
import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { getFieldBoxClass, TextInput } from "@/components/core";
import { createDeviceSpeechRecognizer } from "@/services/live/deviceSpeechRecognizer";
import type { SpeechRecognizer } from "@/types/speechRecognizer";

const LABEL = "Type a caption and press Enter";

function TypedCaptionInput({ onSubmit }: { onSubmit(text: string): void }): ReactElement {
  const [text, setText] = useState("");

  function submitText(): void {
    if (text.trim()) onSubmit(text.trim());
    setText("");
  }

  return (
    <View className={getFieldBoxClass(false)}>
      <TextInput
        testID="typed-caption"
        aria-label={LABEL}
        placeholder={LABEL}
        value={text}
        maxLength={MAX_CAPTION_LENGTH}
        blurOnSubmit={false}
        onChangeText={setText}
        onSubmitEditing={submitText}
        className="min-h-11 px-4"
      />
    </View>
  );
}

/** The device's recognizer, plus typed input for a browser that has no speech service. */
export function createDevSpeechRecognizer(): SpeechRecognizer {
  return { ...createDeviceSpeechRecognizer(), AlternativeInput: TypedCaptionInput };
}
