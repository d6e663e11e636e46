import { formatPlaybackTime, type ReplayChapter } from "@hatchport/domain";
import ListVideo from "lucide-react-native/icons/list-video";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton, ListRow, Sheet, StatusPill } from "@/components/core";
import { MediaImage } from "@/components/media/MediaImage";

interface ChaptersButtonProps {
  chapters: ReplayChapter[];
  currentChapter: ReplayChapter | undefined;
  onSeek(positionMs: number): void;
}

/** Opens the list of the animals that were pinned, each of which seeks to the moment it was shown. */
export function ChaptersButton({ chapters, currentChapter, onSeek }: ChaptersButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={ListVideo}
        label={t("replay.chapters")}
        color="on-stage"
        onPress={() => setIsOpen(true)}
        className="bg-white/15"
      />
      <Sheet title={t("replay.chapters")} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <View className="-mx-4">
          {chapters.map((chapter) => (
            <ListRow
              key={chapter.startMs}
              leading={<MediaImage url={chapter.pinnedItem.imageUrl} className="h-14 w-14 rounded-input" />}
              title={chapter.pinnedItem.title}
              trailing={
                <StatusPill
                  label={formatPlaybackTime(chapter.startMs)}
                  tone={chapter === currentChapter ? "accent" : "neutral"}
                />
              }
              onPress={() => {
                onSeek(chapter.startMs);
                setIsOpen(false);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
