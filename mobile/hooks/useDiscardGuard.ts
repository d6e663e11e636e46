import { useNavigation, usePreventRemove } from "@react-navigation/native";
import type { TFunction } from "i18next";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { requestConfirmation } from "./useOverlays";

export function confirmDiscard(t: TFunction): Promise<boolean> {
  return requestConfirmation({
    title: t("common.discard.title"),
    message: t("common.discard.message"),
    confirmLabel: t("common.discard.confirm"),
    cancelLabel: t("common.discard.cancel"),
    isDestructive: true,
  });
}

/** Asks before a screen with unsaved input is left. Call the returned function after a successful save. */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReleased = useRef(false);
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isReleased.current || (await confirmDiscard(t))) navigation.dispatch(data.action);
  });
  return () => {
    isReleased.current = true;
  };
}
