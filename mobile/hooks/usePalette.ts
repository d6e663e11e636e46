import { useSyncExternalStore } from "react";
import { Appearance } from "react-native";

import { PALETTES, type Palette } from "@/constants/tokens";

function subscribeToAppearance(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

function getPalette(): Palette {
  return Appearance.getColorScheme() === "dark" ? PALETTES.dark : PALETTES.light;
}

/** Returns the colour values, for the few props that cannot take a class. */
export function usePalette(): Palette {
  // On the web, `useColorScheme` misses a change between the first render and its subscription.
  return useSyncExternalStore(subscribeToAppearance, getPalette);
}
