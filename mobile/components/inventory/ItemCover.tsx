import type { ItemFields } from "@hatchport/domain";
import { clsx } from "clsx";
import Turtle from "lucide-react-native/icons/turtle";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/core";
import { MediaImage } from "@/components/media/MediaImage";

/** The first photo of an item, or a tinted tile when it has none. */
export function ItemCover({ item, className }: { item: ItemFields; className: string }): ReactElement {
  if (item.photos.length > 0) {
    return <MediaImage url={item.photos[0]} className={className} />;
  }
  return (
    <View className={clsx("items-center justify-center bg-peach", className)}>
      <Icon icon={Turtle} color="accent" size={36} />
    </View>
  );
}
