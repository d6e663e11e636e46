import VideoOff from "lucide-react-native/icons/video-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MissingScreen } from "@/components/core";

/** The screen of a build whose entry point hands in no `StageTransport`. */
export function StreamingUnavailable({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const notFound = { icon: VideoOff, title: t("live.unavailable.title"), hint: t("live.unavailable.hint") };
  return <MissingScreen screenTitle={title} state={{ data: null }} notFound={notFound} />;
}
