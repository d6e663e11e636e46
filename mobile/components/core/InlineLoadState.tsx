import CloudAlert from "lucide-react-native/icons/cloud-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "@/hooks/useIsOnline";

import { Notice } from "./Notice";
import { Spinner } from "./Spinner";

interface InlineLoadStateProps {
  error: Error | null | undefined;
  skeleton?: ReactElement;
}

/** The offline, error or loading state of data that has not arrived, sized for a card or a sheet. */
export function InlineLoadState({ error, skeleton }: InlineLoadStateProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <Notice
        tone="neutral"
        icon={WifiOff}
        title={t("common.notStored.title")}
        message={t("common.notStored.hint")}
      />
    );
  }
  if (error) {
    return (
      <Notice
        tone="warning"
        icon={CloudAlert}
        title={t("common.loadFailed.title")}
        message={t("common.loadFailed.hint")}
      />
    );
  }
  return skeleton ?? <Spinner />;
}
