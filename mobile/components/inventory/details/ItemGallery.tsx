import { getItemTitle, type InventoryItem } from "@hatchport/domain";
import { clsx } from "clsx";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";

import { MediaImage } from "@/components/media/MediaImage";
import { PhotoViewer } from "@/components/media/PhotoViewer";

import { ItemCover } from "../ItemCover";

/** An item's photos as pages. A tap opens the zoomable viewer. */
export function ItemGallery({ item }: { item: InventoryItem }): ReactElement {
  const { t } = useTranslation();
  const [pageWidth, setPageWidth] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);
  const [viewedIndex, setViewedIndex] = useState<number>();
  const { photos } = item;
  if (photos.length === 0) return <ItemCover item={item} className="h-36 rounded-card" />;
  return (
    <View
      className="aspect-[5/4] overflow-hidden rounded-card bg-field"
      onLayout={({ nativeEvent }) => setPageWidth(nativeEvent.layout.width)}
    >
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setPageIndex(Math.round(nativeEvent.contentOffset.x / pageWidth))}
      >
        {photos.map((url, index) => (
          <Pressable
            key={index}
            role="button"
            aria-label={t("media.grid.photo", { position: index + 1 })}
            onPress={() => setViewedIndex(index)}
            className="aspect-[5/4] active:opacity-90"
            style={{ width: pageWidth }}
          >
            <MediaImage url={url} className="flex-1" />
          </Pressable>
        ))}
      </ScrollView>
      {photos.length > 1 && (
        <View className="pointer-events-none absolute bottom-3 flex-row gap-1.5 self-center rounded-full bg-black/40 p-1.5">
          {photos.map((_url, index) => (
            <View
              key={index}
              className={clsx(
                "h-1.5 rounded-full",
                index === pageIndex ? "w-4 bg-white" : "w-1.5 bg-white/60",
              )}
            />
          ))}
        </View>
      )}
      {viewedIndex !== undefined && (
        <PhotoViewer
          urls={photos}
          initialIndex={viewedIndex}
          label={getItemTitle(item)}
          onClose={() => setViewedIndex(undefined)}
        />
      )}
    </View>
  );
}
