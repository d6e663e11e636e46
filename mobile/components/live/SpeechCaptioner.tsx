import type { Stream } from "@hatchport/domain";
import CaptionsOff from "lucide-react-native/icons/captions-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useOpenSettings } from "@/hooks/live/useOpenSettings";
import { useSpeechCaptions } from "@/hooks/live/useSpeechCaptions";
import { usePorts } from "@/hooks/useAppContext";

import { CollapsibleBanner } from "./CollapsibleBanner";

/** Captions the user's speech while it is mounted, and tells them when that fails. */
export function SpeechCaptioner({ stream }: { stream: Stream }): ReactElement | null {
  const { t } = useTranslation();
  const { AlternativeInput } = usePorts().speechRecognizer;
  const { failure, retry, sendText } = useSpeechCaptions(stream);
  const openSettings = useOpenSettings();
  if (!failure) return null;

  const permissionActions = [
    { label: t("common.retry"), onPress: retry },
    { label: t("common.openSettings"), onPress: openSettings, isPrimary: true },
  ];
  return (
    <CollapsibleBanner
      icon={CaptionsOff}
      message={t(`live.captions.failures.${failure}`)}
      actions={failure === "denied" ? permissionActions : []}
    >
      {AlternativeInput && <AlternativeInput onSubmit={sendText} />}
    </CollapsibleBanner>
  );
}
