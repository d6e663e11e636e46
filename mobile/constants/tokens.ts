const LIGHT_COLORS = {
  /** Gradients and decoration only: white text on these two fails WCAG contrast. */
  brand: "#FF6B4A",
  "brand-light": "#FF9A8B",
  "on-brand": "#3D1208",
  /** Filled buttons, own bubbles and selections. */
  primary: "#C8391B",
  "on-primary": "#FFFFFF",
  /** Links and tinted icons. */
  accent: "#B93215",
  surface: "#FFFFFF",
  canvas: "#F9FAFB",
  field: "#F3F4F6",
  warm: "#FFF5F5",
  peach: "#FFE0D8",
  ink: "#111111",
  secondary: "#4B5563",
  muted: "#636A77",
  line: "#E5E7EB",
  "line-strong": "#D1D5DB",
  success: "#166534",
  "success-fill": "#DCFCE7",
  warning: "#854D0E",
  "warning-fill": "#FEF3C7",
  danger: "#B91C1C",
  "danger-fill": "#FEE2E2",
  info: "#1E40AF",
  "info-fill": "#DBEAFE",
  /** Video and photo viewers are dark in both schemes. */
  stage: "#14100F",
  "stage-raised": "#2B2422",
  "on-stage": "#FFFFFF",
  "on-stage-muted": "#CFC5C1",
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Palette = Record<ColorName, string>;

const DARK_COLORS: Palette = {
  ...LIGHT_COLORS,
  brand: "#8F2A14",
  "brand-light": "#5E2219",
  "on-brand": "#FFF1EC",
  accent: "#FF9A8B",
  surface: "#211B19",
  canvas: "#171312",
  field: "#302826",
  warm: "#171312",
  peach: "#47261E",
  ink: "#F8F3F1",
  secondary: "#D3C9C5",
  muted: "#B0A5A1",
  line: "#3A312E",
  "line-strong": "#574B47",
  success: "#86EFAC",
  "success-fill": "#143322",
  warning: "#FCD34D",
  "warning-fill": "#3D2E0C",
  danger: "#FCA5A5",
  "danger-fill": "#451A1A",
  info: "#93C5FD",
  "info-fill": "#172A4D",
};

export const PALETTES: Record<"light" | "dark", Palette> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Each colour as a reference to the CSS variable that Tailwind sets from `PALETTES`. */
export const CSS_VARIABLE_PALETTE = Object.fromEntries(
  Object.keys(LIGHT_COLORS).map((name) => [name, `var(--color-${name})`]),
) as Palette;

/** One family per weight, because Android cannot select a weight within a font loaded at run time. */
export const FONT_FAMILIES = {
  sans: "Mulish_500Medium",
  strong: "Mulish_700Bold",
  display: "Baloo2_700Bold",
};

export const RADII = { input: 12, card: 16, dialog: 20, sheet: 24 };
export const GUTTER = 20;
export const MAX_COLUMN_WIDTH = 560;
