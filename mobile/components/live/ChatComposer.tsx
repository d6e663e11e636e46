import { MAX_CHAT_LINE_LENGTH, type Stream } from "@hatchport/domain";
import { clsx } from "clsx";
import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { IconButton, Text } from "@/components/core";
import { useSendChatLine } from "@/hooks/live/useStreamChat";
import { useSession } from "@/hooks/useAppContext";
import { usePalette } from "@/hooks/usePalette";

interface ChatComposerProps {
  stream: Stream;
  /** Buttons beside the input. The send button replaces them while there is a draft. */
  children: ReactNode;
}

export function ChatComposer({ stream, children }: ChatComposerProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const isSilenced = stream.silencedUserIds.includes(useSession().userId);
  const sendLine = useSendChatLine(stream.id);
  const [draft, setDraft] = useState("");
  const text = isSilenced ? "" : draft.trim();
  const isTooLong = text.length > MAX_CHAT_LINE_LENGTH;

  function sendDraft(): void {
    if (text === "" || isTooLong) return;
    setDraft("");
    sendLine.mutateAsync(text).catch(() => setDraft((newDraft) => `${text} ${newDraft}`.trim()));
  }

  return (
    <View className="gap-1">
      {isTooLong && (
        <Text role="alert" variant="caption" color="on-stage" className="px-3">
          {t("chat.tooLong", { length: text.length, max: MAX_CHAT_LINE_LENGTH })}
        </Text>
      )}
      <View className="flex-row items-center gap-2">
        {isSilenced ? (
          <Text variant="caption" color="on-stage-muted" className="flex-1 px-2">
            {t("errors.silenced")}
          </Text>
        ) : (
          <TextInput
            testID="stream-composer"
            aria-label={t("live.chat.title")}
            placeholder={t("live.chat.placeholder")}
            placeholderTextColor={palette["on-stage-muted"]}
            cursorColor={palette["on-stage"]}
            keyboardAppearance="dark"
            enterKeyHint="send"
            value={draft}
            onChangeText={setDraft}
            onSubmitEditing={sendDraft}
            className="min-h-11 min-w-0 flex-1 rounded-full border border-transparent bg-white/15 px-4 font-sans text-[16px] text-on-stage focus:border-on-stage-muted web:outline-none"
          />
        )}
        {text !== "" && (
          <IconButton
            icon={SendHorizontal}
            label={t("chat.send")}
            color="on-primary"
            isDisabled={isTooLong}
            onPress={sendDraft}
            className="bg-primary"
          />
        )}
        <View className={clsx("flex-row items-center gap-2", text !== "" && "hidden")}>{children}</View>
      </View>
    </View>
  );
}
