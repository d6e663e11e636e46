import Camera from "lucide-react-native/icons/camera";
import ImageIcon from "lucide-react-native/icons/image";
import ImageOff from "lucide-react-native/icons/image-off";
import Link from "lucide-react-native/icons/link";
import Tag from "lucide-react-native/icons/tag";
import Turtle from "lucide-react-native/icons/turtle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MenuSheet, type MenuAction } from "@/components/core";
import { useHasMediaStore } from "@/hooks/media/useUploads";
import { useIsOnline } from "@/hooks/useIsOnline";
import { showToast } from "@/hooks/useOverlays";
import type { FileSource } from "@/types/pickedFile";

interface AttachMenuProps {
  isOpen: boolean;
  onClose(): void;
  onSendPhotos(source: FileSource): void;
  onShareItem(): void;
  onPasteLink(): void;
  onMakeOffer(): void;
}

export function AttachMenu({
  onSendPhotos,
  onShareItem,
  onPasteLink,
  onMakeOffer,
  ...sheetProps
}: AttachMenuProps): ReactElement {
  const { t } = useTranslation();
  const hasMediaStore = useHasMediaStore();
  const isOnline = useIsOnline();
  const photoActions: MenuAction[] = [
    { icon: ImageIcon, title: t("media.photo"), onPress: () => onSendPhotos("library") },
    { icon: Camera, title: t("media.camera"), onPress: () => onSendPhotos("camera") },
  ];
  const unavailablePhotoAction: MenuAction = {
    icon: ImageOff,
    tone: "neutral",
    title: t("media.photo"),
    hint: t("errors.filesUnavailable"),
    onPress: () => showToast({ message: t("errors.filesUnavailable"), isError: true }),
  };
  const actions: MenuAction[] = [
    ...(hasMediaStore ? photoActions : [unavailablePhotoAction]),
    { icon: Turtle, title: t("attachments.shareItem"), onPress: onShareItem },
    { icon: Link, title: t("attachments.pasteLink"), onPress: onPasteLink },
    {
      icon: Tag,
      title: t("attachments.makeOffer"),
      hint: isOnline ? undefined : t("common.offline"),
      isDisabled: !isOnline,
      onPress: onMakeOffer,
    },
  ];
  return <MenuSheet {...sheetProps} title={t("attachments.attach")} actions={actions} />;
}
