import type { ReactElement } from "react";
import { View } from "react-native";

import { StatusPill } from "@/components/core";

export function TagList({ tags = [] }: { tags?: string[] }): ReactElement | null {
  if (tags.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5 pt-0.5">
      {tags.map((tag) => (
        <StatusPill key={tag} label={tag} tone="accent" className="max-w-full" />
      ))}
    </View>
  );
}
