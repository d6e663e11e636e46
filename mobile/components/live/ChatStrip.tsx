import type { ChatLine, Stream } from "@hatchport/domain";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View, type NativeScrollEvent } from "react-native";

import { Text } from "@/components/core";
import { useChatLines } from "@/hooks/live/useStreamChat";

import { ChatLineRow } from "./ChatLineRow";
import { ChatLineSheet } from "./ChatLineSheet";

const FOLLOW_DISTANCE = 48;

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  return contentSize.height - contentOffset.y - layoutMeasurement.height < FOLLOW_DISTANCE;
}

/** The latest chat lines. It follows new ones unless the user has scrolled back. */
export function ChatStrip({ stream }: { stream: Stream }): ReactElement {
  const { t } = useTranslation();
  const { data: lines = [], error } = useChatLines(stream.id);
  const [selectedLine, setSelectedLine] = useState<ChatLine>();
  const scrollView = useRef<ScrollView>(null);
  const isFollowing = useRef(true);

  function followNewestLine(): void {
    if (isFollowing.current) scrollView.current?.scrollToEnd({ animated: false });
  }

  // A full strip drops a line for each new one, so its size alone does not reveal every arrival.
  const newestLineId = lines.at(-1)?.id;
  useEffect(followNewestLine, [newestLineId]);

  return (
    <View className="h-28 flex-1">
      <ScrollView
        ref={scrollView}
        role="log"
        aria-label={t("live.chat.title")}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={(event) => {
          isFollowing.current = isNearEnd(event.nativeEvent);
        }}
        onContentSizeChange={followNewestLine}
        contentContainerClassName="grow justify-end"
      >
        {lines.length === 0 && (
          <View className="self-start rounded-card bg-black/60 px-2.5 py-1">
            <Text variant="caption" color="on-stage-muted">
              {error ? `${t("live.chat.title")} · ${t("common.loadFailed.title")}` : t("live.chat.empty")}
            </Text>
          </View>
        )}
        {lines.map((line) => (
          <ChatLineRow
            key={line.id}
            line={line}
            isFromHost={line.authorId === stream.hostId}
            onPress={() => setSelectedLine(line)}
          />
        ))}
      </ScrollView>
      {selectedLine && (
        <ChatLineSheet
          stream={stream}
          line={lines.find(({ id }) => id === selectedLine.id) ?? selectedLine}
          onClose={() => setSelectedLine(undefined)}
        />
      )}
    </View>
  );
}
