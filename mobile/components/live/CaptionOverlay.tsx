import { getTranslationStatus, toTranslatable, type Caption } from "@hatchport/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/core";
import { useProfile } from "@/hooks/useAppContext";

interface CaptionOverlayProps {
  caption: Caption;
  speakerName?: string;
  showOriginal?: boolean;
}

/** One caption in the reader's language. The parent positions it over the video. */
export function CaptionOverlay({ caption, speakerName, showOriginal }: CaptionOverlayProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useProfile();
  const status = showOriginal ? "notNeeded" : getTranslationStatus(toTranslatable(caption), language);
  const notes = [speakerName, status === "failed" && t("translation.unavailable")].filter(Boolean);
  return (
    <View className="max-w-full self-center rounded-input bg-black/90 px-3 py-1.5">
      {notes.length > 0 && (
        <Text variant="caption" color="on-stage-muted" numberOfLines={1} className="text-center">
          {notes.join(" · ")}
        </Text>
      )}
      <Text testID="caption" variant="strong" color="on-stage" className="text-center">
        {status === "translated" ? caption.translations[language] : caption.text}
      </Text>
    </View>
  );
}
