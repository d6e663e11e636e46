import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Card, Icon, Text } from "@/components/core";

interface DealSectionProps {
  icon: LucideIcon;
  title: string;
  children: ReactNode;
}

export function DealSection({ icon, title, children }: DealSectionProps): ReactElement {
  return (
    <Card role="region" aria-label={title} className="gap-3 p-3.5">
      <View className="flex-row items-center gap-2">
        <Icon icon={icon} color="accent" />
        <Text role="heading" variant="heading" className="flex-1">
          {title}
        </Text>
      </View>
      {children}
    </Card>
  );
}
