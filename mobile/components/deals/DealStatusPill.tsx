import type { DealStatus } from "@hatchport/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StatusPill, type Tone } from "@/components/core";

const STATUS_TONES: Record<DealStatus, Tone> = {
  negotiating: "warning",
  agreed: "info",
  paid: "info",
  shipped: "info",
  completed: "success",
  cancelled: "danger",
};

export function DealStatusPill({ status }: { status: DealStatus }): ReactElement {
  const { t } = useTranslation();
  return <StatusPill label={t(`dealStatus.${status}`)} tone={STATUS_TONES[status]} />;
}
