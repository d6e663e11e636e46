import { toTranslatable, type ChatLine, type Stream, type StreamCommand } from "@hatchport/domain";
import MessageCircleOff from "lucide-react-native/icons/message-circle-off";
import Trash2 from "lucide-react-native/icons/trash-2";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListRow, Sheet, TranslatedText } from "@/components/core";
import { useStreamCommand } from "@/hooks/live/useStreams";
import { useSession } from "@/hooks/useAppContext";

interface ChatLineSheetProps {
  stream: Stream;
  line: ChatLine;
  onClose(): void;
}

/** The whole line with its original, and for the host the actions on it and on its author. */
export function ChatLineSheet({ stream, line, onClose }: ChatLineSheetProps): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const command = useStreamCommand(stream.id);
  const userId = line.authorId;
  const isOwn = userId === session.userId;
  const isSilenced = stream.silencedUserIds.includes(userId);
  const canInvite = ![...stream.stageUserIds, ...stream.invitedUserIds].includes(userId);
  const rowProps = { trailing: null, isDisabled: command.isPending };

  function runCommand(streamCommand: StreamCommand): void {
    command.mutate(streamCommand, { onSuccess: onClose });
  }

  return (
    <Sheet isOpen title={line.authorName} onClose={onClose}>
      <View className="rounded-input bg-field p-3">
        <TranslatedText original={line.text} translatable={toTranslatable(line)} isOwn={isOwn} />
      </View>
      {stream.hostId === session.userId && (
        <View className="-mx-4">
          {canInvite && (
            <ListRow
              {...rowProps}
              icon={UserPlus}
              title={t("live.chat.invite")}
              onPress={() => runCommand({ type: "invite", userId })}
            />
          )}
          {!isOwn && (
            <ListRow
              {...rowProps}
              icon={MessageCircleOff}
              tone="warning"
              title={isSilenced ? t("live.chat.unsilence") : t("live.chat.silence")}
              hint={isSilenced ? undefined : t("live.chat.silenceHint")}
              onPress={() => runCommand({ type: "setSilenced", userId, isSilenced: !isSilenced })}
            />
          )}
          <ListRow
            {...rowProps}
            icon={Trash2}
            tone="danger"
            title={t("live.chat.remove")}
            onPress={() => runCommand({ type: "removeChatLine", lineId: line.id })}
          />
        </View>
      )}
    </Sheet>
  );
}
