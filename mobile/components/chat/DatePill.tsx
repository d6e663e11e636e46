import dayjs from "dayjs";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StatusPill } from "@/components/core";
import { useLanguage } from "@/hooks/useLanguage";
import { formatInstant } from "@/utils/dateFormat";

function useDayLabel(instant: number): string {
  const { t } = useTranslation();
  const language = useLanguage();
  if (dayjs().isSame(instant, "day")) return t("common.today");
  if (dayjs().subtract(1, "day").isSame(instant, "day")) return t("common.yesterday");
  return formatInstant(instant, "date", language);
}

export const DatePill = memo(function DatePill({ instant }: { instant: number }): ReactElement {
  return <StatusPill tone="accent" label={useDayLabel(instant)} className="my-3 self-center" />;
});
