import Calendar from "lucide-react-native/icons/calendar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useDealContext } from "@/hooks/deals/useDealContext";
import { useLanguage } from "@/hooks/useLanguage";
import { formatCalendarDate } from "@/utils/dateFormat";

import { ActionButton } from "../actions/ActionButton";
import { StatementNotice } from "../detail/StatementNotice";

export function ShipDateProposalNotice(): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { shipDate, status, cancelRequest } = useDealContext().deal;
  if (!shipDate || shipDate.isConfirmed) return null;
  return (
    <StatementNotice
      tone="info"
      icon={Calendar}
      title={t("dealEvents.shipDateProposed")}
      subject={formatCalendarDate(shipDate.date, language)}
      authorId={shipDate.byUserId}
    >
      <ActionButton
        action="confirmShipDate"
        variant={status === "paid" && !cancelRequest ? "filled" : "outlined"}
        className="mt-2"
      />
    </StatementNotice>
  );
}
