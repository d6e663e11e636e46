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
  // On the web, `useColorScheme` subscribes anew at each render and can miss a change that causes one.
  return useSyncExternalStore(subscribeToAppearance, getPalette);
}
