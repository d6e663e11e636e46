import { FlashList, type FlashListRef } from "@shopify/flash-list";
import Languages from "lucide-react-native/icons/languages";
import { useCallback, useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PendingPhotos } from "@/components/attachments/PendingPhotos";
import { EmptyState, LoadableView, Spinner } from "@/components/core";
import { useChatHistory } from "@/hooks/chat/useChatHistory";
import type { ChatRow } from "@/utils/chatRows";

import { DatePill } from "./DatePill";
import { MessageRow } from "./MessageRow";

const POSITION_OPTIONS = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.25,
  animateAutoScrollToBottom: false,
};

function getRowId(row: ChatRow): string {
  return row.id;
}

function getRowType(row: ChatRow): string {
  return row.type === "message" ? row.message.kind : row.type;
}

export function MessageList({ conversationId }: { conversationId: string }): ReactElement {
  const { t } = useTranslation();
  const history = useChatHistory(conversationId);
  const { translationQueue } = history;
  const listRef = useRef<FlashListRef<ChatRow>>(null);

  const lastRow = history.data?.at(-1);
  const lastQueuedId =
    lastRow?.type === "message" && lastRow.message.status === "queued" ? lastRow.id : undefined;
  useEffect(() => {
    if (lastQueuedId) listRef.current?.scrollToEnd({ animated: false });
  }, [lastQueuedId]);

  const renderRow = useCallback(
    ({ item }: { item: ChatRow }) =>
      item.type === "date" ? (
        <DatePill instant={item.instant} />
      ) : (
        <MessageRow message={item.message} translationQueue={translationQueue} />
      ),
    [translationQueue],
  );

  return (
    <View className="flex-1">
      <LoadableView state={history}>
        {(rows) => (
          <FlashList
            ref={listRef}
            testID="message-list"
            data={rows}
            keyExtractor={getRowId}
            getItemType={getRowType}
            renderItem={renderRow}
            maintainVisibleContentPosition={POSITION_OPTIONS}
            onStartReached={history.loadOlder}
            onStartReachedThreshold={0.5}
            keyboardShouldPersistTaps="handled"
            ListHeaderComponent={
              history.hasOlder ? (
                <View className="py-3">
                  <Spinner />
                </View>
              ) : null
            }
            ListFooterComponent={
              <View className="pb-2">
                <PendingPhotos conversationId={conversationId} />
              </View>
            }
            ListEmptyComponent={
              <EmptyState icon={Languages} title={t("chat.start.title")} hint={t("chat.start.hint")} />
            }
          />
        )}
      </LoadableView>
    </View>
  );
}
