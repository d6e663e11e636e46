import type { Message } from "@hatchport/domain";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { LinkedText, TranslationControls } from "@/components/core";
import type { TranslationQueue } from "@/hooks/chat/useChatHistory";
import { useMessageTranslation } from "@/hooks/chat/useMessageTranslation";
import { useCopyText } from "@/hooks/useCopyText";

import { DeliveryStatus } from "./DeliveryStatus";

interface TextBubbleProps {
  message: Message;
  isOwn: boolean;
  translationQueue: TranslationQueue;
}

/** A text message. A long press copies the text that is showing. */
export function TextBubble({ message, isOwn, translationQueue }: TextBubbleProps): ReactElement {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const translation = useMessageTranslation(message, translationQueue);
  return (
    <Pressable
      accessible={false}
      onLongPress={() => copyText(translation.text)}
      className={clsx(
        "max-w-[80%] gap-0.5 rounded-dialog border px-3.5 py-2 active:opacity-90",
        isOwn ? "rounded-br-md border-primary bg-primary" : "rounded-bl-md border-line bg-surface",
      )}
    >
      <LinkedText
        testID="message-text"
        color={isOwn ? "on-primary" : "ink"}
        accessibilityActions={[{ name: "copy", label: t("common.copy") }]}
        onAccessibilityAction={() => copyText(translation.text)}
      >
        {translation.text}
      </LinkedText>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <TranslationControls translation={translation} />
        <View className="ml-auto">
          <DeliveryStatus message={message} isOwn={isOwn} color={isOwn ? "on-primary" : "muted"} />
        </View>
      </View>
    </Pressable>
  );
}
