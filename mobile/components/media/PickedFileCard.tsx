import { BYTES_PER_MEGABYTE, FILE_EXTENSIONS, isPhotoType } from "@hatchport/domain";
import FileText from "lucide-react-native/icons/file-text";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Card, IconButton, IconDisc, Text } from "@/components/core";
import { useLanguage } from "@/hooks/useLanguage";
import type { PickedFile } from "@/types/pickedFile";

import { MediaImage } from "./MediaImage";
import { PhotoViewer } from "./PhotoViewer";

const MIN_DISPLAYED_MEGABYTES = 0.1;

interface PickedFileCardProps {
  file: PickedFile;
  onRemove(): void;
}

export function PickedFileCard({ file, onRemove }: PickedFileCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const isPhoto = isPhotoType(file.mime);
  const name = file.name ?? t("media.photo");
  const megabytes = Math.max(MIN_DISPLAYED_MEGABYTES, file.byteCount / BYTES_PER_MEGABYTE);
  return (
    <Card>
      {isPhoto && (
        <Pressable
          role="button"
          aria-label={t("media.viewPhoto")}
          onPress={() => setIsViewerOpen(true)}
          className="active:opacity-80"
        >
          <MediaImage url={file.uri} className="h-40" />
        </Pressable>
      )}
      <View className="flex-row items-center gap-3 py-2.5 pl-4 pr-1.5">
        {!isPhoto && <IconDisc icon={FileText} />}
        <View className="flex-1">
          <Text variant="strong" numberOfLines={1} ellipsizeMode="middle">
            {name}
          </Text>
          <Text variant="caption" color="muted">
            {t("media.fileSummary", {
              type: FILE_EXTENSIONS[file.mime].toUpperCase(),
              megabytes: megabytes.toLocaleString(language, { maximumFractionDigits: 1 }),
            })}
          </Text>
        </View>
        <IconButton icon={Trash2} label={t("common.remove")} color="secondary" onPress={onRemove} />
      </View>
      {isViewerOpen && <PhotoViewer urls={[file.uri]} label={name} onClose={() => setIsViewerOpen(false)} />}
    </Card>
  );
}
