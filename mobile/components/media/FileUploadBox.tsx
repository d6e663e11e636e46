import { clsx } from "clsx";
import Camera from "lucide-react-native/icons/camera";
import FileText from "lucide-react-native/icons/file-text";
import ImageIcon from "lucide-react-native/icons/image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FieldFrame, Text, type FieldProps } from "@/components/core";
import { useFilePicker } from "@/hooks/media/useFilePicker";
import { useHasMediaStore } from "@/hooks/media/useUploads";
import type { PickedFile } from "@/types/pickedFile";

import { FilesUnavailableNotice } from "./FilesUnavailableNotice";
import { PickedFileCard } from "./PickedFileCard";
import { SourceButton } from "./SourceButton";

interface FileUploadBoxProps extends FieldProps {
  value?: PickedFile;
  onChange(file: PickedFile | undefined): void;
}

/** A form field for one photo or PDF: a dashed box that becomes a preview. */
export function FileUploadBox({ value, onChange, ...fieldProps }: FileUploadBoxProps): ReactElement {
  const { t } = useTranslation();
  const hasMediaStore = useHasMediaStore();
  const picker = useFilePicker({ maxCount: 1, onPick: ([file]) => onChange(file), hasInlineError: true });
  const error = picker.error ?? fieldProps.error;
  return (
    <FieldFrame {...fieldProps} error={error}>
      {!hasMediaStore && <FilesUnavailableNotice />}
      {value && <PickedFileCard file={value} onRemove={() => onChange(undefined)} />}
      {hasMediaStore && !value && (
        <View
          className={clsx(
            "gap-1 rounded-card border-2 border-dashed bg-canvas px-3 pb-4 pt-3",
            error ? "border-danger" : "border-line-strong",
          )}
        >
          <View className="flex-row">
            <SourceButton picker={picker} source="camera" icon={Camera} label={t("media.camera")} />
            <SourceButton picker={picker} source="library" icon={ImageIcon} label={t("media.photo")} />
            <SourceButton picker={picker} source="documents" icon={FileText} label={t("media.file")} />
          </View>
          <Text variant="caption" color="muted" className="text-center">
            {t("media.acceptedFiles")}
          </Text>
        </View>
      )}
    </FieldFrame>
  );
}
