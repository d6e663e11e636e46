import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon, StatusPill } from "@/components/core";

import { MediaImage } from "./MediaImage";

interface PhotoTileProps {
  url: string;
  /** Starts at 1. */
  position: number;
  isCover: boolean;
  isDisabled: boolean;
  onPress(): void;
  onRemove(): void;
}

export function PhotoTile({
  url,
  position,
  isCover,
  isDisabled,
  onPress,
  onRemove,
}: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1">
      <Pressable
        role="button"
        aria-label={t("media.grid.photo", { position })}
        disabled={isDisabled}
        onPress={onPress}
        className="flex-1 active:opacity-80"
      >
        <MediaImage url={url} className="flex-1 rounded-input" />
        {isCover && (
          <StatusPill
            label={t("media.grid.cover")}
            tone="accent"
            className="absolute bottom-1.5 left-1.5 max-w-[88%]"
          />
        )}
      </Pressable>
      <Pressable
        role="button"
        aria-label={t("media.grid.remove", { position })}
        disabled={isDisabled}
        onPress={onRemove}
        className="absolute right-0 top-0 h-11 w-11 items-end p-1.5 active:opacity-60"
      >
        <View className="rounded-full bg-black/60 p-1">
          <Icon icon={X} color="on-stage" size={16} />
        </View>
      </Pressable>
    </View>
  );
}
