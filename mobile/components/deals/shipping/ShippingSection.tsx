import { getTrackingUrl, type Shipment } from "@hatchport/domain";
import Copy from "lucide-react-native/icons/copy";
import Truck from "lucide-react-native/icons/truck";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DetailPanel, LabeledValue, IconButton } from "@/components/core";
import { useDealContext } from "@/hooks/deals/useDealContext";
import { useDealDetailContext } from "@/hooks/deals/useDealDetailContext";
import { useCopyText } from "@/hooks/useCopyText";
import { useLanguage } from "@/hooks/useLanguage";
import { formatCalendarDate } from "@/utils/dateFormat";
import { getShipmentDetails } from "@/utils/dealDetails";

import { ActionButton } from "../actions/ActionButton";
import { ExternalLink } from "../detail/ExternalLink";
import { InstructionsBlock } from "../detail/InstructionsBlock";
import { DealSection } from "../detail/DealSection";
import { DetailList } from "../DetailList";

function ShipmentBlock({ shipment }: { shipment: Shipment }): ReactElement {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const details = getShipmentDetails(shipment, useDealDetailContext());
  const trackingUrl = getTrackingUrl(shipment);
  return (
    <View testID="shipment">
      <DetailList details={details} />
      {shipment.method === "carrier" && (
        <View className="-mb-2 flex-row items-center">
          {trackingUrl ? <ExternalLink label={t("deals.shipping.track")} url={trackingUrl} /> : null}
          <IconButton
            icon={Copy}
            color="accent"
            label={`${t("common.copy")}: ${t("dealFields.tracking")}`}
            onPress={() => copyText(shipment.tracking)}
            className="ml-auto"
          />
        </View>
      )}
    </View>
  );
}

/** Where and when to ship, and then the shipment or hand-over. */
export function ShippingSection(): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { deal } = useDealContext();
  const { status, shipment, shipDate, deliveryDetails } = deal;
  const isAwaitingShipment =
    (status === "agreed" || status === "paid") && !deal.parties[deal.sellerId].isDeleted;
  if (!isAwaitingShipment && !shipment) return null;
  return (
    <DealSection icon={Truck} title={t("deals.shipping.title")}>
      {shipment && <ShipmentBlock shipment={shipment} />}
      {shipDate?.isConfirmed && (
        <DetailPanel>
          <LabeledValue
            label={t("dealFields.shipDate")}
            value={formatCalendarDate(shipDate.date, language)}
          />
        </DetailPanel>
      )}
      {(isAwaitingShipment || deliveryDetails) && <InstructionsBlock field="deliveryDetails" />}
      {status === "paid" && !shipDate && <ActionButton action="proposeShipDate" />}
    </DealSection>
  );
}
