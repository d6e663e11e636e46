import { AppError } from "@hatchport/domain";
import { openSettings } from "expo-linking";
import Camera from "lucide-react-native/icons/camera";
import { useTranslation } from "react-i18next";

import { pickFiles } from "@/services/media/pickFiles";
import type { FileSource, PickedFile } from "@/types/pickedFile";

import { requestConfirmation } from "../useOverlays";
import { useSessionMutation, type Mutation } from "../useSessionMutation";

interface FilePickerOptions {
  maxCount: number;
  /** Called with at least one file. */
  onPick(files: PickedFile[]): void | Promise<void>;
  hasInlineError?: boolean;
}

/** Opens a picker. The usable files go to `onPick`, and a refused one becomes the mutation's error. */
export function useFilePicker({ maxCount, onPick, hasInlineError }: FilePickerOptions): Mutation<FileSource> {
  const { t } = useTranslation();

  async function offerCameraSettings(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: Camera,
      title: t("media.cameraDenied.title"),
      message: t("media.cameraDenied.message"),
      confirmLabel: t("common.openSettings"),
    });
    if (isConfirmed) await openSettings();
  }

  return useSessionMutation(
    async (_session, source) => {
      try {
        const { files, error } = await pickFiles(source, maxCount);
        if (files.length > 0) await onPick(files);
        if (error) throw error;
      } catch (error) {
        if (!(error instanceof AppError && error.code === "photoCameraDenied")) throw error;
        await offerCameraSettings();
      }
    },
    { hasInlineError },
  );
}
