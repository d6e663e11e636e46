import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ChatFooter } from "@/components/chat/ChatFooter";
import { ChatHeaderActions } from "@/components/chat/ChatHeaderActions";
import { ChatTitle } from "@/components/chat/ChatTitle";
import { MessageList } from "@/components/chat/MessageList";
import { Screen } from "@/components/core";

export default function ChatScreen(): ReactElement {
  const { conversationId } = useLocalSearchParams<{ conversationId: string }>();
  return (
    <Screen
      key={conversationId}
      layout="list"
      background="warm"
      title={<ChatTitle conversationId={conversationId} />}
      headerActions={<ChatHeaderActions conversationId={conversationId} />}
    >
      <MessageList conversationId={conversationId} />
      <ChatFooter conversationId={conversationId} />
    </Screen>
  );
}
