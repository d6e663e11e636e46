import Camera from "lucide-react-native/icons/camera";
import Expand from "lucide-react-native/icons/expand";
import ImagePlus from "lucide-react-native/icons/image-plus";
import Star from "lucide-react-native/icons/star";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FieldFrame, MenuSheet, type FieldProps } from "@/components/core";
import { useFilePicker } from "@/hooks/media/useFilePicker";
import { useHasMediaStore } from "@/hooks/media/useUploads";
import type { PhotoValue, PickedFile } from "@/types/pickedFile";

import { FilesUnavailableNotice } from "./FilesUnavailableNotice";
import { PhotoTile } from "./PhotoTile";
import { PhotoViewer } from "./PhotoViewer";
import { SourceButton } from "./SourceButton";

const CELL_CLASS = "aspect-square w-1/3 p-1";
const ADD_BUTTONS = [
  { source: "library", icon: ImagePlus, labelKey: "media.grid.add" },
  { source: "camera", icon: Camera, labelKey: "media.camera" },
] as const;

interface PhotoGridFieldProps<Photo extends PhotoValue> extends FieldProps {
  value: Photo[];
  onChange(photos: (Photo | PickedFile)[]): void;
  maxCount: number;
  /** Marks the first photo as the cover, and lets the user choose another. */
  hasCover?: boolean;
}

function getDisplayUrl(photo: PhotoValue): string {
  return typeof photo === "string" ? photo : photo.uri;
}

/** A form field for several photos, in three columns. */
export function PhotoGridField<Photo extends PhotoValue>({
  value: photos,
  onChange,
  maxCount,
  hasCover = false,
  ...fieldProps
}: PhotoGridFieldProps<Photo>): ReactElement {
  const { t } = useTranslation();
  const hasMediaStore = useHasMediaStore();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [overlay, setOverlay] = useState<"menu" | "viewer">();
  const picker = useFilePicker({
    maxCount: maxCount - photos.length,
    onPick: (files) => onChange([...photos, ...files]),
    hasInlineError: true,
  });
  const urls = photos.map(getDisplayUrl);
  const canAddPhotos = hasMediaStore && photos.length < maxCount;

  function omitPhoto(omittedIndex: number): Photo[] {
    return photos.filter((_photo, index) => index !== omittedIndex);
  }

  function selectPhoto(index: number): void {
    setSelectedIndex(index);
    setOverlay(hasCover && index > 0 ? "menu" : "viewer");
  }

  return (
    <FieldFrame
      {...fieldProps}
      hint={hasMediaStore ? fieldProps.hint : undefined}
      error={picker.error ?? fieldProps.error}
    >
      <View className="-m-1 flex-row flex-wrap">
        {urls.map((url, index) => (
          <View key={index} className={CELL_CLASS}>
            <PhotoTile
              url={url}
              position={index + 1}
              isCover={hasCover && index === 0}
              isDisabled={picker.isPending}
              onPress={() => selectPhoto(index)}
              onRemove={() => onChange(omitPhoto(index))}
            />
          </View>
        ))}
        {canAddPhotos &&
          ADD_BUTTONS.map(({ source, icon, labelKey }) => (
            <View key={source} className={CELL_CLASS}>
              <SourceButton
                picker={picker}
                source={source}
                icon={icon}
                label={t(labelKey)}
                className="border-2 border-dashed border-line-strong"
              />
            </View>
          ))}
      </View>
      {!hasMediaStore && <FilesUnavailableNotice />}
      <MenuSheet
        title={t("media.grid.photo", { position: selectedIndex + 1 })}
        isOpen={overlay === "menu"}
        onClose={() => setOverlay(undefined)}
        actions={[
          {
            icon: Star,
            title: t("media.grid.makeCover"),
            onPress: () => onChange([photos[selectedIndex], ...omitPhoto(selectedIndex)]),
          },
          { icon: Expand, title: t("media.viewPhoto"), onPress: () => setOverlay("viewer") },
        ]}
      />
      {overlay === "viewer" && (
        <PhotoViewer
          urls={urls}
          initialIndex={selectedIndex}
          label={fieldProps.label}
          onClose={() => setOverlay(undefined)}
        />
      )}
    </FieldFrame>
  );
}
