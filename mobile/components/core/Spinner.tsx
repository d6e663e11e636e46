import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import type { ColorName } from "@/constants/tokens";
import { usePalette } from "@/hooks/usePalette";

export function Spinner({ color = "accent" }: { color?: ColorName }): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator accessibilityLabel={t("common.loading")} color={usePalette()[color]} />;
}
