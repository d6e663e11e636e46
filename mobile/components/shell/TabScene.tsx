import { useIsFocused } from "@react-navigation/native";
import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

/** Removes an unfocused tab from the browser's keyboard order. The navigator only stacks it behind. */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  return <View className={clsx("flex-1", !isFocused && "web:invisible")}>{children}</View>;
}
