import Calendar from "lucide-react-native/icons/calendar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/core";
import { useDealContext } from "@/hooks/deals/useDealContext";
import { useLanguage } from "@/hooks/useLanguage";
import { formatCalendarDate } from "@/utils/dateFormat";

import { ActionButton } from "../actions/ActionButton";
import { StatementNotice } from "../detail/StatementNotice";

export function ShipDateProposalNotice(): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { shipDate } = useDealContext().deal;
  if (!shipDate || shipDate.isConfirmed) return null;
  return (
    <StatementNotice tone="info" icon={Calendar} title={t("dealEvents.shipDateProposed")} authorId={shipDate.byUserId}>
      <Text variant="heading">{formatCalendarDate(shipDate.date, language)}</Text>
      <ActionButton action="confirmShipDate" className="mt-1" />
    </StatementNotice>
  );
}
