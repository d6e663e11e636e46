import type { Stream } from "@hatchport/domain";
import Pin from "lucide-react-native/icons/pin";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ItemPickerSheet } from "@/components/inventory/ItemPickerSheet";
import { useStreamCommand } from "@/hooks/live/useStreams";

import { ToolButton } from "./ToolButton";

export function PinTool({ stream }: { stream: Stream }): ReactElement {
  const { t } = useTranslation();
  const command = useStreamCommand(stream.id);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ToolButton icon={Pin} label={t("live.pin.action")} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ItemPickerSheet
          ownerId={stream.hostId}
          maxCount={1}
          onPick={([item]) => command.mutate({ type: "pinItem", itemId: item.id })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
