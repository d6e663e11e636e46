import type { Stream } from "@hatchport/domain";
import CaptionsOff from "lucide-react-native/icons/captions-off";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/core";
import { useOpenSettings } from "@/hooks/live/useOpenSettings";
import { useSpeechCaptions } from "@/hooks/live/useSpeechCaptions";
import { usePorts } from "@/hooks/useAppContext";

import { StageBanner } from "./StageBanner";

/** Captions the user's speech while it is mounted, and tells them when that fails. */
export function SpeechCaptioner({ stream }: { stream: Stream }): ReactElement | null {
  const { t } = useTranslation();
  const { AlternativeInput } = usePorts().speechRecognizer;
  const { failure, retry, sendText } = useSpeechCaptions(stream);
  const openSettings = useOpenSettings();
  const [isCollapsed, setIsCollapsed] = useState(false);
  if (!failure) return null;

  const message = t(`live.captions.failures.${failure}`);
  if (isCollapsed) {
    return (
      <IconButton
        icon={CaptionsOff}
        label={message}
        color="warning"
        onPress={() => setIsCollapsed(false)}
        className="bg-warning-fill"
      />
    );
  }
  const permissionActions = [
    { label: t("common.retry"), onPress: retry },
    { label: t("common.openSettings"), onPress: openSettings, isPrimary: true },
  ];
  return (
    <StageBanner
      icon={CaptionsOff}
      message={message}
      actions={failure === "denied" ? permissionActions : []}
      onDismiss={() => setIsCollapsed(true)}
    >
      {AlternativeInput && <AlternativeInput onSubmit={sendText} />}
    </StageBanner>
  );
}
