import { openSettings } from "expo-linking";
import Settings from "lucide-react-native/icons/settings";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { requestConfirmation } from "../useOverlays";

/** Returns the function that opens the app's permissions. A browser has no link to them, so it explains. */
export function useOpenSettings(): () => void {
  const { t } = useTranslation();
  if (Platform.OS !== "web") return () => void openSettings();
  return () =>
    void requestConfirmation({
      icon: Settings,
      title: t("live.browserSettings.title"),
      message: t("live.browserSettings.message"),
      confirmLabel: t("common.done"),
      cancelLabel: null,
    });
}
