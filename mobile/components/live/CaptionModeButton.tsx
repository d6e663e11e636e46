import Captions from "lucide-react-native/icons/captions";
import CaptionsOff from "lucide-react-native/icons/captions-off";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton, SelectSheet } from "@/components/core";

const CAPTION_MODES = ["translated", "original", "off"] as const;

export type CaptionMode = (typeof CAPTION_MODES)[number];

interface CaptionModeButtonProps {
  mode: CaptionMode;
  onChange(mode: CaptionMode): void;
}

export function CaptionModeButton({ mode, onChange }: CaptionModeButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={mode === "off" ? CaptionsOff : Captions}
        label={t("live.captions.title")}
        color="on-stage"
        onPress={() => setIsOpen(true)}
        className="bg-white/15"
      />
      <SelectSheet
        title={t("live.captions.title")}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={CAPTION_MODES.map((value) => ({ value, label: t(`live.captions.modes.${value}`) }))}
        value={mode}
        onChange={onChange}
      />
    </>
  );
}
