import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/core";
import { useDealContext } from "@/hooks/deals/useDealContext";
import { useLanguage } from "@/hooks/useLanguage";
import { formatInstant } from "@/utils/dateFormat";

import type { InstructionsField } from "./InstructionsBlock";

/** Warns the party who is about to pay or ship that the other party changed the destination. */
export function InstructionsChangeNotice({ field }: { field: InstructionsField }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const instructions = useDealContext().deal[field];
  if (!instructions?.previousText) return null;
  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title={t(`dealEvents.${field}Changed`)}
      message={t(`deals.${field}.changed`, {
        date: formatInstant(instructions.savedAt, "dateTime", language),
      })}
    />
  );
}
