import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/core";

/** Replaces a file input when the entry point provided no `MediaStore`. */
export function FilesUnavailableNotice(): ReactElement {
  const { t } = useTranslation();
  return <Notice tone="neutral" icon={ImageOff} message={t("errors.filesUnavailable")} />;
}
