import { useColorScheme } from "react-native";

import { PALETTES, type Palette } from "@/constants/tokens";

/** Returns the colour values, for the few props that cannot take a class. */
export function usePalette(): Palette {
  return useColorScheme() === "dark" ? PALETTES.dark : PALETTES.light;
}
