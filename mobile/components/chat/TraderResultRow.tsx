import { getCountryName, type User } from "@hatchport/domain";
import { router } from "expo-router";
import Store from "lucide-react-native/icons/store";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar, IconButton, ListRow, Spinner } from "@/components/core";
import { useOpenChat } from "@/hooks/chat/useConversations";
import { useLanguage } from "@/hooks/useLanguage";
import { formatInstant } from "@/utils/dateFormat";

/** A search result, with the country and join date that tell namesakes apart. */
export function TraderResultRow({ trader }: { trader: User }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const openChat = useOpenChat("replace");
  const joinedText = t("newChat.joined", { date: formatInstant(trader.createdAt, "date", language) });
  return (
    <View className="flex-row items-center pl-1 pr-3">
      <View testID="trader-result" className="flex-1">
        <ListRow
          leading={<Avatar trader={trader} size={48} />}
          title={trader.displayName}
          hint={`${getCountryName(trader.country, language)}\n${joinedText}`}
          trailing={openChat.isPending ? <Spinner /> : null}
          isDisabled={openChat.isPending}
          onPress={() => openChat.mutate(trader.id)}
        />
      </View>
      <IconButton
        icon={Store}
        color="accent"
        label={t("chat.viewTrader")}
        onPress={() => router.push(`/trader/${trader.id}`)}
      />
    </View>
  );
}
