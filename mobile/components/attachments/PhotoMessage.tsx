import type { Message } from "@hatchport/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { PhotoViewer } from "@/components/media/PhotoViewer";
import { useProfile } from "@/hooks/useAppContext";

import { PhotoBubble } from "./PhotoBubble";

export function PhotoMessage({ message }: { message: Message }): ReactElement | null {
  const { t } = useTranslation();
  const isOwn = message.senderId === useProfile().id;
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const url = message.attachmentUrl;
  if (!url) return null;
  return (
    <>
      <Pressable
        role="button"
        aria-label={t("media.viewPhoto")}
        onPress={() => setIsViewerOpen(true)}
        className="active:opacity-80"
      >
        <PhotoBubble url={url} isOwn={isOwn} />
      </Pressable>
      {isViewerOpen && (
        <PhotoViewer urls={[url]} label={t("media.photo")} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}
