import type { LucideIcon } from "lucide-react-native";
import CircleX from "lucide-react-native/icons/circle-x";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Truck from "lucide-react-native/icons/truck";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconDisc, Notice, Text } from "@/components/core";
import { useAffectedDealCounts } from "@/hooks/account/useAccountDeletion";

interface ConsequenceRowProps {
  icon: LucideIcon;
  text: string;
  dealCount?: number;
}

function ConsequenceRow({ icon, text, dealCount = 0 }: ConsequenceRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-start gap-3">
      <IconDisc icon={icon} tone={dealCount > 0 ? "warning" : "neutral"} size={36} />
      <View className="min-h-9 flex-1 justify-center">
        <Text variant="detail" color="secondary">
          {text}
        </Text>
        {dealCount > 0 && (
          <Text variant="label" color="warning">
            {t("deleteAccount.affectedDeals", { dealCount })}
          </Text>
        )}
      </View>
    </View>
  );
}

/** Spells out what deleting the account removes, and what other traders keep. */
export function DeletionConsequences(): ReactElement {
  const { t } = useTranslation();
  const { unpaidCount, paidCount } = useAffectedDealCounts();
  return (
    <>
      <Notice
        tone="danger"
        icon={TriangleAlert}
        title={t("deleteAccount.irreversible")}
        message={t("deleteAccount.removed")}
      />
      <ConsequenceRow icon={CircleX} text={t("deleteAccount.unpaidDeals")} dealCount={unpaidCount} />
      <ConsequenceRow icon={Truck} text={t("deleteAccount.paidDeals")} dealCount={paidCount} />
      <ConsequenceRow
        icon={MessagesSquare}
        text={t("deleteAccount.kept", { name: t("common.deletedUser") })}
      />
    </>
  );
}
