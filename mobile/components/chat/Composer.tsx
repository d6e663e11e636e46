import { MAX_MESSAGE_LENGTH } from "@hatchport/domain";
import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AttachButton } from "@/components/attachments/AttachButton";
import { IconButton, Text } from "@/components/core";
import { useDraft } from "@/hooks/chat/useDraft";
import { useSendMessage } from "@/hooks/chat/useOutbox";

import { ComposerInput } from "./ComposerInput";

export function Composer({ conversationId }: { conversationId: string }): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useDraft(conversationId);
  const sendMessage = useSendMessage(conversationId);
  const body = draft.trim();
  const isTooLong = body.length > MAX_MESSAGE_LENGTH;
  const canSend = body !== "" && !isTooLong;

  function sendDraft(): void {
    if (!canSend) return;
    sendMessage.mutate({ kind: "text", body }, { onError: () => setDraft(draft) });
    setDraft("");
  }

  return (
    <View className="gap-1 border-t border-line bg-surface p-2">
      {isTooLong && (
        <Text role="alert" variant="caption" color="danger" className="px-3">
          {t("chat.tooLong", { length: body.length, max: MAX_MESSAGE_LENGTH })}
        </Text>
      )}
      <View className="flex-row items-end gap-1.5">
        <AttachButton conversationId={conversationId} />
        <ComposerInput
          testID="composer"
          aria-label={t("chat.message")}
          placeholder={t("chat.message")}
          value={draft}
          onChangeText={setDraft}
          onSend={sendDraft}
          className="max-h-32 min-h-11 rounded-sheet bg-field px-4 py-[11px] leading-[22px]"
        />
        <IconButton
          icon={SendHorizontal}
          label={t("chat.send")}
          color="on-primary"
          isDisabled={!canSend}
          onPress={sendDraft}
          className="bg-primary"
        />
      </View>
    </View>
  );
}
