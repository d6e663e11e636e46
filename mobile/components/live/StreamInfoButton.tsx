import type { Stream } from "@hatchport/domain";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Sheet, Text, TranslationToggle } from "@/components/core";
import { useStreamTitle } from "@/hooks/live/useStreamTitle";

import { HostRow } from "./HostRow";

/** Makes a header open a sheet with the whole title, its original and the host. */
export function StreamInfoButton({
  stream,
  children,
}: {
  stream: Stream;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const title = useStreamTitle(stream);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <Pressable
        role="button"
        testID="stream-info"
        accessibilityHint={t("live.about")}
        onPress={() => setIsOpen(true)}
        className="min-h-11 flex-1 flex-row items-center gap-2 active:opacity-70"
      >
        {children}
      </Pressable>
      <Sheet title={t("live.about")} isOpen={isOpen} onClose={closeSheet}>
        <View className="gap-2 rounded-input bg-field p-3">
          <Text variant="heading">{title.text}</Text>
          <TranslationToggle state={title} />
        </View>
        <View className="-mx-4">
          <HostRow stream={stream} onNavigate={closeSheet} />
        </View>
      </Sheet>
    </>
  );
}
