import Eye from "lucide-react-native/icons/eye";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text } from "@/components/core";

/** "LIVE" with the number of viewers. */
export function LiveBadge({ viewerCount }: { viewerCount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t("live.badge.label", { viewerCount })}
      className="flex-row overflow-hidden rounded-full bg-stage-raised"
    >
      <Text
        variant="label"
        color="on-primary"
        maxFontSizeMultiplier={1.2}
        className="bg-primary py-1 pl-2.5 pr-2"
      >
        {t("live.badge.live")}
      </Text>
      <View className="flex-row items-center gap-1 pl-2 pr-2.5">
        <Icon icon={Eye} color="on-stage" size={14} />
        <Text testID="viewer-count" variant="label" color="on-stage" maxFontSizeMultiplier={1.2}>
          {viewerCount}
        </Text>
      </View>
    </View>
  );
}
