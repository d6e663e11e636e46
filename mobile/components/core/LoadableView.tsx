import CloudAlert from "lucide-react-native/icons/cloud-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "@/hooks/useIsOnline";
import type { Loadable } from "@/types/loadable";

import { EmptyState } from "./EmptyState";
import { Notice } from "./Notice";
import { ListSkeleton } from "./Skeleton";
import { SlowLoadNotice } from "./SlowLoadNotice";

interface LoadableViewProps<Data> {
  state: Loadable<Data>;
  skeleton?: ReactElement;
  /** Replaces "Not on this device yet", for data that is never stored. */
  offlineTitle?: string;
  children(data: Data): ReactNode;
}

/** Shows the loading, offline or error state until there is data. Listeners retry by themselves. */
export function LoadableView<Data>({
  state,
  skeleton,
  offlineTitle,
  children,
}: LoadableViewProps<Data>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (state.data !== undefined) {
    return (
      <>
        {state.error && isOnline && (
          <Notice tone="warning" message={t("common.stale")} className="mx-gutter my-2" />
        )}
        {children(state.data)}
      </>
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="neutral"
        title={offlineTitle ?? t("common.notStored.title")}
        hint={t("common.notStored.hint")}
      />
    );
  }
  if (state.error) {
    return (
      <EmptyState
        icon={CloudAlert}
        tone="danger"
        title={t("common.loadFailed.title")}
        hint={t("common.loadFailed.hint")}
      />
    );
  }
  return (
    <>
      <SlowLoadNotice />
      {skeleton ?? <ListSkeleton />}
    </>
  );
}
