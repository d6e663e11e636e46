import type { DealAction } from "@hatchport/domain";
import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Ban from "lucide-react-native/icons/ban";
import Calendar from "lucide-react-native/icons/calendar";
import Check from "lucide-react-native/icons/check";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import Landmark from "lucide-react-native/icons/landmark";
import MapPin from "lucide-react-native/icons/map-pin";
import Thermometer from "lucide-react-native/icons/thermometer";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Truck from "lucide-react-native/icons/truck";
import Undo2 from "lucide-react-native/icons/undo-2";
import X from "lucide-react-native/icons/x";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton, MenuSheet, type MenuAction } from "@/components/core";
import { useDealContext } from "@/hooks/deals/useDealContext";
import { useIsOnline } from "@/hooks/useIsOnline";

import { getMenuActions } from "./actionPlacement";

/** Any other action that reaches the menu is a confirmation, and shows a check mark. */
const APPEARANCES: Partial<Record<DealAction, Pick<MenuAction, "icon" | "tone">>> = {
  setPaymentInstructions: { icon: Landmark },
  setDeliveryDetails: { icon: MapPin },
  rejectProof: { icon: X },
  proposeShipDate: { icon: Calendar },
  holdForWeather: { icon: Thermometer },
  liftWeatherHold: { icon: Thermometer },
  correctTracking: { icon: Truck },
  reportProblem: { icon: TriangleAlert },
  withdrawProblem: { icon: Undo2 },
  cancelDeal: { icon: Ban, tone: "danger" },
  requestCancel: { icon: Ban, tone: "danger" },
  archiveDeal: { icon: Archive, tone: "neutral" },
  unarchiveDeal: { icon: ArchiveRestore, tone: "neutral" },
};

/** The available actions that are not in the footer. */
export function DealMenu(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { availableActions, startAction } = useDealContext();
  const [isOpen, setIsOpen] = useState(false);
  const actions = getMenuActions(availableActions).map((action): MenuAction => ({
    icon: Check,
    ...APPEARANCES[action],
    title: t(`deals.actions.${action}`),
    hint: isOnline ? undefined : t("common.offline"),
    isDisabled: !isOnline,
    onPress: () => startAction(action),
  }));
  return (
    <>
      {actions.length > 0 && (
        <IconButton icon={EllipsisVertical} label={t("common.more")} onPress={() => setIsOpen(true)} />
      )}
      <MenuSheet
        title={t("deals.title")}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={actions}
      />
    </>
  );
}
