import { setStringAsync } from "expo-clipboard";
import { selectionAsync } from "expo-haptics";
import { useTranslation } from "react-i18next";

import { showToast } from "./useOverlays";

export function useCopyText(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  return async (text) => {
    await setStringAsync(text);
    void selectionAsync();
    showToast({ message: t("common.copied") });
  };
}
