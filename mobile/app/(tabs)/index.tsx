import { router } from "expo-router";
import MessageCirclePlus from "lucide-react-native/icons/message-circle-plus";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ChatListRow } from "@/components/chat/ChatListRow";
import {
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
  List,
  LoadableView,
  NoMatches,
  SearchField,
} from "@/components/core";
import { useChats, useHasNoChats, type ChatSummary } from "@/hooks/chat/useConversations";

function renderChat({ item }: { item: ChatSummary }): ReactElement {
  return <ChatListRow chat={item} />;
}

export default function ChatsScreen(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const chats = useChats(searchText);
  const newChatAction = {
    icon: MessageCirclePlus,
    label: t("newChat.title"),
    onPress: () => router.push("/new-chat"),
  };
  const hasNoChats = useHasNoChats();
  return (
    <View className="flex-1">
      {!hasNoChats && (
        <SearchField
          label={t("chat.search")}
          value={searchText}
          onChange={setSearchText}
          className="mx-gutter mb-1 mt-3"
        />
      )}
      <LoadableView state={chats}>
        {(rows) => (
          <List
            data={rows}
            renderItem={renderChat}
            onEndReached={chats.loadMore}
            contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}
            ListEmptyComponent={
              hasNoChats ? (
                <EmptyState
                  icon={MessagesSquare}
                  title={t("chat.empty.title")}
                  hint={t("chat.empty.hint")}
                  action={newChatAction}
                />
              ) : (
                NoMatches
              )
            }
          />
        )}
      </LoadableView>
      {!hasNoChats && <FloatingButton {...newChatAction} />}
    </View>
  );
}
