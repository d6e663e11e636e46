import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StageBanner } from "./StageBanner";

interface FailedReadBannerProps {
  icon: LucideIcon;
  /** Names the data that is missing. */
  subject: string;
}

/** Reports a failed listener. It has no action, because the listener retries by itself. */
export function FailedReadBanner({ icon, subject }: FailedReadBannerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StageBanner
      icon={icon}
      message={`${subject} · ${t("common.loadFailed.title")}`}
      hint={t("common.loadFailed.hint")}
    />
  );
}
