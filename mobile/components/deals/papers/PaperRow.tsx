import { getPaperStatus, toCalendarDate, type Paper, type PaperStatus } from "@hatchport/domain";
import type { LucideIcon } from "lucide-react-native";
import Circle from "lucide-react-native/icons/circle";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text, type TextColor } from "@/components/core";
import { StoredFileRow } from "@/components/media/StoredFileRow";
import { useDealContext } from "@/hooks/deals/useDealContext";
import { useDealDetailContext } from "@/hooks/deals/useDealDetailContext";
import { useDealTranslation } from "@/hooks/deals/useDealTranslation";
import { getPaperDetails, getPaperName } from "@/utils/dealDetails";

import { EditButton } from "../actions/EditButton";
import { DealTranslationToggle } from "../DealTranslationToggle";

const APPEARANCES: Record<PaperStatus, { icon: LucideIcon; color: TextColor }> = {
  open: { icon: Circle, color: "warning" },
  provided: { icon: CircleCheck, color: "success" },
  expired: { icon: CircleAlert, color: "danger" },
};

export function PaperRow({ paper }: { paper: Paper }): ReactElement {
  const { t } = useTranslation();
  const { shipment } = useDealContext().deal;
  const translation = useDealTranslation([paper.title]);
  const details = getPaperDetails(paper, useDealDetailContext());
  const name = translation.getText(getPaperName(paper, t));
  // After shipping, what matters is whether the paper was valid on the ship date.
  const status = getPaperStatus(paper, shipment?.shippedOn ?? toCalendarDate(new Date()));
  const { icon, color } = APPEARANCES[status];
  return (
    <View testID="paper" className="gap-2 border-b border-line pb-3">
      <View className="flex-row gap-2.5">
        <Icon icon={icon} color={color} />
        <View className="flex-1">
          <Text variant="strong">{name}</Text>
          <Text variant="label" color={color}>
            {t(`deals.papers.status.${status}`)}
          </Text>
          {details.map(({ label, value }) => (
            <Text key={label} selectable variant="caption" color="muted">
              {label}: {value}
            </Text>
          ))}
          <DealTranslationToggle translation={translation} />
        </View>
        <EditButton action="updatePaper" target={{ paper }} subject={name} className="-mt-2.5" />
      </View>
      {paper.file && <StoredFileRow url={paper.file.url} title={t("media.file")} />}
    </View>
  );
}
