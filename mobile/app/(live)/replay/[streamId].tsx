import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StreamLoader } from "@/components/live/StreamLoader";
import { ReplayScreen } from "@/components/replays/ReplayScreen";

export default function ReplayRoute(): ReactElement {
  const { t } = useTranslation();
  const { streamId } = useLocalSearchParams<{ streamId: string }>();
  return (
    <StreamLoader streamId={streamId} screenTitle={t("replay.title")}>
      {(stream) => <ReplayScreen stream={stream} />}
    </StreamLoader>
  );
}
