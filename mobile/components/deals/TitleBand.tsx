import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Icon, Text } from "@/components/core";

interface TitleBandProps {
  icon: LucideIcon;
  title: string;
  /** An inactive band is grey, for terms that no longer apply. */
  isActive: boolean;
  /** The status pill. */
  children?: ReactNode;
}

/** The head of an offer or deal card. */
export function TitleBand({ icon, title, isActive, children }: TitleBandProps): ReactElement {
  const color = isActive ? "on-primary" : "secondary";
  return (
    <View
      className={clsx(
        "flex-row flex-wrap items-center gap-2 px-3.5 py-2.5",
        isActive ? "bg-primary" : "bg-line",
      )}
    >
      <Icon icon={icon} color={color} size={18} />
      <Text variant="strong" color={color} className="grow">
        {title}
      </Text>
      {children}
    </View>
  );
}
