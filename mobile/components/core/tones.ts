import type { TextColor } from "./Text";

/** A pale fill with the dark text colour that is legible on it. */
export const TONES = {
  neutral: { fillClass: "bg-field", color: "secondary" },
  accent: { fillClass: "bg-peach", color: "accent" },
  success: { fillClass: "bg-success-fill", color: "success" },
  warning: { fillClass: "bg-warning-fill", color: "warning" },
  danger: { fillClass: "bg-danger-fill", color: "danger" },
  info: { fillClass: "bg-info-fill", color: "info" },
} satisfies Record<string, { fillClass: string; color: TextColor }>;

export type Tone = keyof typeof TONES;
