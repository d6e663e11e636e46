import { findStageAt, getReplayChapters, type InventoryItem, type Stream } from "@hatchport/domain";
import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import ListVideo from "lucide-react-native/icons/list-video";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { OfflineBanner } from "@/components/core";
import { CaptionModeButton, type CaptionMode } from "@/components/live/CaptionModeButton";
import { FailedReadBanner } from "@/components/live/FailedReadBanner";
import { PinnedItemRow } from "@/components/live/PinnedItemRow";
import { OfferSheet } from "@/components/offers/OfferSheet";
import { usePlayback } from "@/hooks/replays/usePlayback";
import { useStreamHistory } from "@/hooks/replays/useReplay";
import { useProfile } from "@/hooks/useAppContext";

import { ChaptersButton } from "./ChaptersButton";
import { PlaybackButtons } from "./PlaybackButtons";
import { ReplayCaptions } from "./ReplayCaptions";
import { ReplayHeader } from "./ReplayHeader";
import { ReplayVideo } from "./ReplayVideo";
import { SeekBar } from "./SeekBar";

interface ReplayPlayerProps {
  stream: Stream;
  storedUrl: string;
  durationMs: number;
}

export function ReplayPlayer({ stream, storedUrl, durationMs }: ReplayPlayerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { autoTranslate } = useProfile();
  const playback = usePlayback(storedUrl, durationMs);
  const { data: history = [], error: historyError } = useStreamHistory(stream.id);
  const [captionMode, setCaptionMode] = useState<CaptionMode>(autoTranslate ? "translated" : "original");
  const [offerItem, setOfferItem] = useState<InventoryItem>();
  const chapters = getReplayChapters(history);
  const currentChapter = chapters.findLast(({ startMs }) => startMs <= playback.positionMs);
  // The first animal is shown before its chapter too, so that the video keeps its size.
  const pinnedItem = (currentChapter ?? chapters.at(0))?.pinnedItem;

  function startOffer(item: InventoryItem): void {
    playback.pause();
    setOfferItem(item);
  }

  return (
    <View className="flex-1 bg-stage" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      {isFocused && <StatusBar style="light" />}
      <ReplayHeader stream={stream} />
      <OfflineBanner />
      <View className="flex-1">
        <ReplayVideo playback={playback} stage={findStageAt(history, playback.positionMs)} />
        {captionMode !== "off" && playback.status !== "failed" && (
          <ReplayCaptions
            streamId={stream.id}
            history={history}
            positionMs={playback.positionMs}
            showOriginal={captionMode === "original"}
            onShowOriginal={() => setCaptionMode("original")}
          />
        )}
      </View>
      <View className="px-3 pb-3 pt-2">
        {pinnedItem && (
          <PinnedItemRow key={pinnedItem.itemId} pinnedItem={pinnedItem} onMakeOffer={startOffer} />
        )}
        {historyError && history.length === 0 && (
          <FailedReadBanner icon={ListVideo} subject={t("replay.chapters")} />
        )}
        <SeekBar playback={playback} chapters={chapters} />
        <View className="flex-row items-center justify-between">
          <CaptionModeButton mode={captionMode} onChange={setCaptionMode} />
          <PlaybackButtons playback={playback} />
          <View className="w-11">
            {pinnedItem && (
              <ChaptersButton chapters={chapters} currentChapter={currentChapter} onSeek={playback.seekTo} />
            )}
          </View>
        </View>
      </View>
      {offerItem && (
        <OfferSheet otherUserId={stream.hostId} items={[offerItem]} onClose={() => setOfferItem(undefined)} />
      )}
    </View>
  );
}
