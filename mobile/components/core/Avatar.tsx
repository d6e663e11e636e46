import { getCountryFlag, type TraderSummary } from "@hatchport/domain";
import { clsx } from "clsx";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import type { ReactElement } from "react";
import { View } from "react-native";

import { IconDisc } from "./Icon";
import { Text } from "./Text";
import { TONES, type Tone } from "./tones";

const AVATAR_TONES: Tone[] = ["accent", "success", "warning", "info"];

function getInitials(displayName: string): string {
  const words = displayName.trim().split(/\s+/).slice(0, 2);
  return words
    .map(([firstCharacter]) => firstCharacter)
    .join("")
    .toUpperCase();
}

function getAvatarTone(displayName: string): Tone {
  const checksum = [...displayName].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length];
}

interface AvatarProps {
  /** Null stands for a deleted account. */
  trader: TraderSummary | null;
  size?: number;
}

/** A trader's initials with the flag of their country. */
export function Avatar({ trader, size = 44 }: AvatarProps): ReactElement {
  if (!trader || trader.isDeleted) return <IconDisc icon={UserRoundX} tone="neutral" size={size} />;
  const { fillClass, color } = TONES[getAvatarTone(trader.displayName)];
  return (
    <View
      aria-hidden
      className={clsx("items-center justify-center rounded-full", fillClass)}
      style={{ width: size, height: size }}
    >
      <Text
        variant="strong"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(trader.displayName)}
      </Text>
      <Text
        allowFontScaling={false}
        className="absolute -bottom-0.5 -right-0.5"
        style={{ fontSize: size * 0.3, lineHeight: size * 0.36 }}
      >
        {getCountryFlag(trader.country)}
      </Text>
    </View>
  );
}
