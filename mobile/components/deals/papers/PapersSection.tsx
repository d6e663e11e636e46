import { CITES_CHECKLIST_URL } from "@hatchport/domain";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/core";
import { useDealContext } from "@/hooks/deals/useDealContext";

import { ActionButton } from "../actions/ActionButton";
import { ExternalLink } from "../detail/ExternalLink";
import { DealSection } from "../detail/DealSection";
import { PaperRow } from "./PaperRow";

/** The shared checklist of a cross-border deal. */
export function PapersSection(): ReactElement | null {
  const { t } = useTranslation();
  const { deal, availableActions } = useDealContext();
  if (deal.papers.length === 0 && !availableActions.includes("addPaper")) return null;
  return (
    <DealSection icon={FileText} title={t("record.sections.papers")}>
      {deal.papers.map((paper) => (
        <PaperRow key={paper.id} paper={paper} />
      ))}
      <ActionButton action="addPaper" />
      <View className="-mb-2">
        <Text variant="caption" color="muted">
          {t("deals.papers.hint")}
        </Text>
        <ExternalLink label={t("deals.papers.checklist")} url={CITES_CHECKLIST_URL} />
      </View>
    </DealSection>
  );
}
