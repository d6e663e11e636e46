import MicOff from "lucide-react-native/icons/mic-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text } from "@/components/core";

/** The name over a person's picture. */
export function NameTag({ name, isMuted = false }: { name: string; isMuted?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="shrink flex-row items-center gap-1 rounded-full bg-black/70 px-2 py-0.5">
      {isMuted && (
        <View accessible role="img" aria-label={t("live.stage.muted")}>
          <Icon icon={MicOff} color="on-stage" size={13} />
        </View>
      )}
      <Text
        variant="caption"
        color="on-stage"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        className="shrink"
      >
        {name}
      </Text>
    </View>
  );
}
