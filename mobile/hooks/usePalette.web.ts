import { CSS_VARIABLE_PALETTE, type Palette } from "@/constants/tokens";

/**
 * Returns CSS variables, which follow the colour scheme without a render. `useColorScheme` is unreliable here:
 * Chromium fires no `change` event on a media query that any component has read since the scheme changed.
 */
export function usePalette(): Palette {
  return CSS_VARIABLE_PALETTE;
}
