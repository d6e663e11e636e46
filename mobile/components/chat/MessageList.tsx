import { FlashList, type FlashListRef } from "@shopify/flash-list";
import ChevronsDown from "lucide-react-native/icons/chevrons-down";
import Languages from "lucide-react-native/icons/languages";
import { useCallback, useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PendingPhotos } from "@/components/attachments/PendingPhotos";
import { EmptyState, IconButton, ListCell, LoadableView, Spinner } from "@/components/core";
import { useBottomPinning } from "@/hooks/chat/useBottomPinning";
import { useChatHistory } from "@/hooks/chat/useChatHistory";
import type { ChatRow } from "@/utils/chatRows";

import { ChatSkeleton } from "./ChatSkeleton";
import { DatePill } from "./DatePill";
import { MessageRow } from "./MessageRow";

const POSITION_OPTIONS = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.25,
  animateAutoScrollToBottom: false,
};

/** A page that is appended in the middle of the history must not scroll the list to its end. */
const HISTORY_POSITION_OPTIONS = { ...POSITION_OPTIONS, autoscrollToBottomThreshold: undefined };

function PageSpinner(): ReactElement {
  return (
    <View className="py-3">
      <Spinner />
    </View>
  );
}

function getRowId(row: ChatRow): string {
  return row.id;
}

function getRowType(row: ChatRow): string {
  return row.type === "message" ? row.message.kind : row.type;
}

export function MessageList({ conversationId }: { conversationId: string }): ReactElement {
  const { t } = useTranslation();
  const history = useChatHistory(conversationId);
  const { translationQueue, lastQueuedId, hasNewer } = history;
  const listRef = useRef<FlashListRef<ChatRow>>(null);

  // FlashList's own `scrollToEnd` runs on a timer, and throws if the list has unmounted by then.
  const scrollToEnd = useCallback(
    () => listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false }),
    [],
  );
  const { isFarFromEnd, ...pinningProps } = useBottomPinning(scrollToEnd, !hasNewer);
  useEffect(() => {
    if (lastQueuedId) scrollToEnd();
  }, [lastQueuedId, scrollToEnd]);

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
      <LoadableView state={history} skeleton={<ChatSkeleton />}>
        {(rows) => (
          <FlashList
            key={history.resetCount}
            ref={listRef}
            testID="message-list"
            data={rows}
            keyExtractor={getRowId}
            getItemType={getRowType}
            renderItem={renderRow}
            CellRendererComponent={ListCell}
            maintainVisibleContentPosition={hasNewer ? HISTORY_POSITION_OPTIONS : POSITION_OPTIONS}
            onStartReached={history.loadOlder}
            onStartReachedThreshold={0.5}
            onEndReached={history.loadNewer}
            onEndReachedThreshold={0.5}
            {...pinningProps}
            keyboardShouldPersistTaps="handled"
            ListHeaderComponent={history.hasOlder ? <PageSpinner /> : null}
            ListFooterComponent={
              <View className="pb-2">
                {hasNewer ? <PageSpinner /> : <PendingPhotos conversationId={conversationId} />}
              </View>
            }
            ListEmptyComponent={
              <EmptyState icon={Languages} title={t("chat.start.title")} hint={t("chat.start.hint")} />
            }
          />
        )}
      </LoadableView>
      {(hasNewer || isFarFromEnd) && (
        <IconButton
          icon={ChevronsDown}
          label={t("chat.showLatest")}
          onPress={hasNewer ? history.showNewest : scrollToEnd}
          className="absolute bottom-3 right-3 border border-line bg-surface shadow-lg"
        />
      )}
    </View>
  );
}
