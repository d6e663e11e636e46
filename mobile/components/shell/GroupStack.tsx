import { Stack } from "expo-router";
import type { ReactElement, ReactNode } from "react";

import { usePalette } from "@/hooks/usePalette";

/** A stack whose screens draw their own header. */
export function GroupStack({ children }: { children?: ReactNode }): ReactElement {
  const contentStyle = { backgroundColor: usePalette().surface };
  return <Stack screenOptions={{ headerShown: false, contentStyle }}>{children}</Stack>;
}
