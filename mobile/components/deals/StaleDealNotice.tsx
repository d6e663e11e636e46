import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/core";
import { useDealContext } from "@/hooks/deals/useDealContext";
import { useDeal } from "@/hooks/deals/useDeals";
import { useIsOnline } from "@/hooks/useIsOnline";

/** Warns while a read of the current deal or its log fails, because a change or a note may then be missing. */
export function StaleDealNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { deal, events } = useDealContext();
  const error = useDeal(deal.id).error ?? events.error;
  return isOnline && error ? <Notice tone="warning" message={t("common.stale")} /> : null;
}
