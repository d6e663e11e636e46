import type { Stream } from "@hatchport/domain";
import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

interface CaptionAreaProps {
  stage: Pick<Stream, "layout" | "stageUserIds"> | undefined;
  children: ReactNode;
}

/** Stacks captions at the bottom of the stage, or in thirds above the guests' small tiles. */
export function CaptionArea({ stage, children }: CaptionAreaProps): ReactElement {
  const hasGuestRow = stage?.layout === "thirds" && stage.stageUserIds.length > 1;
  return (
    <View
      className={clsx(
        "pointer-events-none absolute inset-x-3 gap-1 pb-2",
        hasGuestRow ? "bottom-1/3" : "bottom-0",
      )}
    >
      {children}
    </View>
  );
}
