import { clsx } from "clsx";
import { Image, type ImageContentFit } from "expo-image";
import ImageIcon from "lucide-react-native/icons/image";
import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/core";
import { usePhotoSource } from "@/hooks/media/useMediaFile";

interface MediaImageProps {
  /** A store URL, a web address or the URI of a picked file. */
  url: string | undefined;
  /** Read by screen readers. Leave it out when the text beside the photo says the same. */
  label?: string;
  /** Must give the view a size. */
  className?: string;
  contentFit?: ImageContentFit;
}

/** A photo, or a placeholder while it loads and when there is none. */
export function MediaImage({ url, label, className, contentFit = "cover" }: MediaImageProps): ReactElement {
  const { uri, failure, reportError } = usePhotoSource(url);
  return (
    <View
      accessible={Boolean(label)}
      aria-hidden={!label}
      role="img"
      aria-label={label}
      className={clsx("items-center justify-center overflow-hidden bg-field", className)}
    >
      {uri ? (
        <Image
          accessibilityLabel=""
          source={{ uri }}
          recyclingKey={url}
          // Only web addresses use the disk cache, which outlasts the signed-in account.
          cachePolicy={uri.startsWith("http") ? "memory-disk" : "memory"}
          contentFit={contentFit}
          onError={reportError}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon icon={failure ? ImageOff : ImageIcon} color="muted" size={24} />
      )}
    </View>
  );
}
