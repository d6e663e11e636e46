import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { usePalette } from "@/hooks/usePalette";

/** Fills its parent with the coral gradient. */
export function BrandGradient(): ReactElement {
  const palette = usePalette();
  return (
    <LinearGradient
      colors={[palette.brand, palette["brand-light"]]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
