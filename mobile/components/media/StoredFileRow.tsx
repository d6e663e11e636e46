import { FILE_EXTENSIONS, isPhotoType } from "@hatchport/domain";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon, Spinner, Text } from "@/components/core";
import { useMediaFile, useOpenStoredFile } from "@/hooks/media/useMediaFile";

import { FileThumbnail } from "./FileThumbnail";
import { PhotoViewer } from "./PhotoViewer";

interface StoredFileRowProps {
  url: string;
  title: string;
  hint?: string;
}

/** A file of the store. A photo opens in the viewer, and a PDF outside the app. */
export function StoredFileRow({ url, title, hint }: StoredFileRowProps): ReactElement {
  const { t } = useTranslation();
  const { file, hasFailed } = useMediaFile(url);
  const openFile = useOpenStoredFile();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const isPhoto = isPhotoType(file?.mime);
  const isLoading = !file && !hasFailed;
  const typeName = file ? FILE_EXTENSIONS[file.mime].toUpperCase() : t("common.loading");
  const detailLines = hasFailed ? [hint, t("media.fileNotLoaded")].filter(Boolean) : [hint ?? typeName];
  return (
    <>
      <Pressable
        role="button"
        disabled={isLoading}
        onPress={() => (isPhoto ? setIsViewerOpen(true) : openFile.mutate(url))}
        className="flex-row items-center gap-3 rounded-input border border-line bg-surface p-2 active:bg-field"
      >
        <FileThumbnail url={url} isPhoto={isPhoto} />
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          {detailLines.map((line) => (
            <Text key={line} variant="caption" color="muted">
              {line}
            </Text>
          ))}
        </View>
        {isLoading ? <Spinner /> : <Icon icon={ChevronRight} color="muted" />}
      </Pressable>
      {isViewerOpen && <PhotoViewer urls={[url]} label={title} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}
