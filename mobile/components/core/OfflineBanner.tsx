import { clsx } from "clsx";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useIsOnline } from "@/hooks/useIsOnline";

import { Icon } from "./Icon";
import { Text } from "./Text";

export function OfflineBanner({ className }: { className?: string }): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <View
      role="status"
      className={clsx(
        "flex-row items-center justify-center gap-2 bg-warning-fill px-gutter py-1.5",
        className,
      )}
    >
      <Icon icon={WifiOff} color="warning" size={14} />
      <Text variant="label" color="warning" className="shrink">
        {t("common.noConnection")}
      </Text>
    </View>
  );
}
