import { useState, type ReactElement } from "react";

import { IconButton } from "@/components/core";

import { StageBanner, type StageBannerProps } from "./StageBanner";

/** A banner for a state that can last. Dismissing it leaves its icon, which opens it again. */
export function CollapsibleBanner(props: Omit<StageBannerProps, "onDismiss">): ReactElement {
  const [isCollapsed, setIsCollapsed] = useState(false);
  if (!isCollapsed) return <StageBanner {...props} onDismiss={() => setIsCollapsed(true)} />;
  return (
    <IconButton
      icon={props.icon}
      label={props.message}
      color="warning"
      onPress={() => setIsCollapsed(false)}
      className="m-1 self-end bg-warning-fill"
    />
  );
}
