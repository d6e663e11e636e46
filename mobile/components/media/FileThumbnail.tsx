import FileText from "lucide-react-native/icons/file-text";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/core";

import { MediaImage } from "./MediaImage";

export function FileThumbnail({ url, isPhoto }: { url: string; isPhoto: boolean }): ReactElement {
  if (isPhoto) return <MediaImage url={url} className="h-12 w-12 rounded-lg" />;
  return (
    <View className="h-12 w-12 items-center justify-center rounded-lg bg-peach">
      <Icon icon={FileText} color="accent" size={24} />
    </View>
  );
}
