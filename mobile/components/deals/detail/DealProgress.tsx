import type { Deal, DealStatus } from "@hatchport/domain";
import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import Banknote from "lucide-react-native/icons/banknote";
import Check from "lucide-react-native/icons/check";
import Handshake from "lucide-react-native/icons/handshake";
import Tag from "lucide-react-native/icons/tag";
import Truck from "lucide-react-native/icons/truck";
import X from "lucide-react-native/icons/x";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, IconDisc } from "@/components/core";

const DISC_SIZE = 36;

const STEPS: { status: DealStatus; icon: LucideIcon }[] = [
  { status: "negotiating", icon: Tag },
  { status: "agreed", icon: Handshake },
  { status: "paid", icon: Banknote },
  { status: "shipped", icon: Truck },
  { status: "completed", icon: Check },
];

/** One disc for each status. A cancelled deal shows a cross at the step that it did not reach. */
export function DealProgress({ deal }: { deal: Deal }): ReactElement {
  const { t } = useTranslation();
  const { cancellation } = deal;
  const reachedIndex = STEPS.findIndex(({ status }) => status === (cancellation?.fromStatus ?? deal.status));

  function renderDisc(icon: LucideIcon, index: number): ReactElement {
    if (cancellation && index === reachedIndex + 1)
      return <IconDisc icon={X} tone="danger" size={DISC_SIZE} />;
    if (index > reachedIndex) return <IconDisc icon={icon} tone="neutral" size={DISC_SIZE} />;
    if (cancellation || index < reachedIndex) return <IconDisc icon={icon} size={DISC_SIZE} />;
    return (
      <View className="h-12 w-12 items-center justify-center rounded-full border-4 border-peach bg-primary">
        <Icon icon={icon} color="on-primary" />
      </View>
    );
  }

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("dealFields.status")}
      aria-valuemin={1}
      aria-valuemax={STEPS.length}
      aria-valuenow={reachedIndex + 1}
      aria-valuetext={t(`dealStatus.${deal.status}`)}
      className="flex-row items-center gap-1"
    >
      {STEPS.map(({ status, icon }, index) => (
        <Fragment key={status}>
          {index > 0 && (
            <View
              className={clsx("h-0.5 flex-1 rounded-full", index <= reachedIndex ? "bg-brand" : "bg-line")}
            />
          )}
          {renderDisc(icon, index)}
        </Fragment>
      ))}
    </View>
  );
}
