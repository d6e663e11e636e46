import { clsx } from "clsx";
import type { ReactElement } from "react";

import { MediaImage } from "@/components/media/MediaImage";

/** Its size is fixed, so that the list does not shift when the photo loads. */
export function PhotoBubble({ url, isOwn }: { url: string; isOwn: boolean }): ReactElement {
  return (
    <MediaImage
      url={url}
      className={clsx(
        "h-48 w-64 rounded-dialog border border-line",
        isOwn ? "rounded-br-md" : "rounded-bl-md",
      )}
    />
  );
}
