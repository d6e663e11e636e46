import { toTranslatable, type ChatLine } from "@hatchport/domain";
import Languages from "lucide-react-native/icons/languages";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon, Text } from "@/components/core";
import { useSession } from "@/hooks/useAppContext";
import { useTranslatedText } from "@/hooks/useTranslatedText";

interface ChatLineRowProps {
  line: ChatLine;
  isFromHost: boolean;
  onPress(): void;
}

export function ChatLineRow({ line, isFromHost, onPress }: ChatLineRowProps): ReactElement {
  const { t } = useTranslation();
  const isOwn = useSession().userId === line.authorId;
  const { text, status, isShowingTranslation } = useTranslatedText(line.text, toTranslatable(line), isOwn);
  return (
    <Pressable
      role="button"
      testID="chat-line"
      hitSlop={6}
      onPress={onPress}
      className="items-start py-0.5 active:opacity-70"
    >
      <View className="max-w-full flex-row items-center gap-1.5 rounded-card bg-black/60 px-2.5 py-1">
        {isFromHost && (
          <View className="rounded-full bg-primary px-1.5">
            <Text variant="label" color="on-primary">
              {t("live.host")}
            </Text>
          </View>
        )}
        <Text variant="detail" color="on-stage" numberOfLines={3} className="shrink">
          <Text variant="label" color="on-stage-muted">
            {line.authorName}
            {"  "}
          </Text>
          {text}
          {status === "failed" && (
            <Text variant="caption" color="on-stage-muted">
              {" · "}
              {t("translation.unavailable")}
            </Text>
          )}
        </Text>
        {isShowingTranslation && status === "translated" && (
          <Icon icon={Languages} color="on-stage-muted" size={13} />
        )}
      </View>
    </Pressable>
  );
}
