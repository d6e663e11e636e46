import { getCountryName, LANGUAGES, matchLanguage, type User } from "@hatchport/domain";
import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import Languages from "lucide-react-native/icons/languages";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Avatar, Icon, Text, TONES, type Tone } from "@/components/core";
import { BrandGradient } from "@/components/shell/BrandGradient";
import { useLanguage } from "@/hooks/useLanguage";

function TraitPill({ icon, label, tone }: { icon: LucideIcon; label: string; tone: Tone }): ReactElement {
  const { fillClass, color } = TONES[tone];
  return (
    <View className={clsx("shrink flex-row items-center gap-1.5 rounded-full px-3 py-1.5", fillClass)}>
      <Icon icon={icon} color={color} size={14} />
      <Text variant="label" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** A trader's avatar, name, country and language. */
export function TraderHero({ trader }: { trader: User }): ReactElement {
  const language = useLanguage();
  return (
    <View>
      <View className="h-20">
        <BrandGradient />
      </View>
      <View className="-mt-12 items-center gap-2 px-gutter">
        <View className="rounded-full bg-canvas p-1">
          <Avatar trader={trader} size={88} />
        </View>
        <Text role="heading" variant="title" className="max-w-full text-center">
          {trader.displayName}
        </Text>
        <View className="flex-row flex-wrap justify-center gap-2">
          <TraitPill icon={MapPin} tone="accent" label={getCountryName(trader.country, language)} />
          <TraitPill
            icon={Languages}
            tone="info"
            label={LANGUAGES[matchLanguage([trader.language])].nativeName}
          />
        </View>
      </View>
    </View>
  );
}
