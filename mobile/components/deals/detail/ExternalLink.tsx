import ExternalLinkIcon from "lucide-react-native/icons/external-link";
import type { ReactElement } from "react";
import { Linking, Pressable } from "react-native";

import { Icon, Text } from "@/components/core";

/** Uses React Native's `Linking`, because in a browser expo-linking would replace the app with the page. */
export function ExternalLink({ label, url }: { label: string; url: string }): ReactElement {
  return (
    <Pressable
      role="link"
      onPress={() => Linking.openURL(url)}
      className="min-h-11 shrink flex-row items-center gap-1.5 active:opacity-60"
    >
      <Text variant="strong" color="accent" className="shrink">
        {label}
      </Text>
      <Icon icon={ExternalLinkIcon} color="accent" size={16} />
    </Pressable>
  );
}
