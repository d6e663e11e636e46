import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { Text } from "./Text";

/** A rounded surface without padding. */
export function Card({ className, ...props }: ViewProps): ReactElement {
  return (
    <View
      className={clsx("overflow-hidden rounded-card border border-line bg-surface", className)}
      {...props}
    />
  );
}

/** A titled group on a screen. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-2">
      <Text role="heading" variant="strong" color="secondary" className="px-1">
        {title}
      </Text>
      {children}
    </View>
  );
}
