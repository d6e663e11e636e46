import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { ColorName } from "@/constants/tokens";
import { usePalette } from "@/hooks/usePalette";

import { TONES, type Tone } from "./tones";

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export function Icon({ icon: Glyph, color = "secondary", size = 20 }: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Glyph color={palette[color]} size={size} />
    </View>
  );
}

interface IconDiscProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted circle. */
export function IconDisc({ icon, tone = "accent", size = 40 }: IconDiscProps): ReactElement {
  return (
    <View
      className={clsx("items-center justify-center rounded-full", TONES[tone].fillClass)}
      style={{ width: size, height: size }}
    >
      <Icon icon={icon} color={TONES[tone].color} size={size / 2} />
    </View>
  );
}
