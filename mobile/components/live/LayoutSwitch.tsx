import { stageLayoutSchema, type Stream } from "@hatchport/domain";
import { clsx } from "clsx";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import LayoutPanelTop from "lucide-react-native/icons/layout-panel-top";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/core";
import { useStreamCommand } from "@/hooks/live/useStreams";

const LAYOUT_ICONS = { thirds: LayoutPanelTop, grid: LayoutGrid };

export function LayoutSwitch({ stream }: { stream: Stream }): ReactElement {
  const { t } = useTranslation();
  const command = useStreamCommand(stream.id);
  return (
    <View role="radiogroup" aria-label={t("live.layout.title")} className="flex-row rounded-full bg-white/15">
      {stageLayoutSchema.options.map((layout) => {
        const isSelected = layout === stream.layout;
        return (
          <Pressable
            key={layout}
            role="radio"
            aria-label={t(`live.layout.${layout}`)}
            aria-checked={isSelected}
            onPress={() => command.mutate({ type: "setLayout", layout })}
            className={clsx(
              "h-11 w-11 items-center justify-center rounded-full active:opacity-60",
              isSelected && "bg-on-stage",
            )}
          >
            <Icon icon={LAYOUT_ICONS[layout]} color={isSelected ? "stage" : "on-stage"} />
          </Pressable>
        );
      })}
    </View>
  );
}
