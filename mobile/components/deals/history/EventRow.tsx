import type { DealEvent } from "@hatchport/domain";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon, IconDisc, Text } from "@/components/core";
import { StoredFileRow } from "@/components/media/StoredFileRow";
import { OfferTermsView } from "@/components/offers/OfferTermsView";
import { useActorName } from "@/hooks/deals/useActorName";
import { useDealDetailContext } from "@/hooks/deals/useDealDetailContext";
import { useLanguage } from "@/hooks/useLanguage";
import { formatInstant } from "@/utils/dateFormat";
import { getDealEventDetails } from "@/utils/dealEventDetails";

import { DetailList } from "../DetailList";
import { EVENT_APPEARANCES } from "./eventAppearance";

/** One step of the log. A tap shows what the step recorded. */
export function EventRow({ event, isLast }: { event: DealEvent; isLast: boolean }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const actorName = useActorName(event.actorId);
  const { details, files } = getDealEventDetails(event, useDealDetailContext());
  const [isExpanded, setIsExpanded] = useState(false);
  const { icon, tone } = EVENT_APPEARANCES[event.type];
  const heading = (
    <View className="flex-1">
      <Text variant="strong">{t(`dealEvents.${event.type}`)}</Text>
      <Text variant="caption" color="muted">
        {formatInstant(event.at, "dateTime", language)} · {actorName}
      </Text>
    </View>
  );
  return (
    <View testID="deal-event" className="flex-row gap-3">
      <View className="items-center">
        <IconDisc icon={icon} tone={tone} size={32} />
        {!isLast && <View className="my-1 w-0.5 flex-1 rounded-full bg-line" />}
      </View>
      <View className="flex-1 gap-2 pb-3">
        {details.length > 0 ? (
          <Pressable
            role="button"
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            className="min-h-11 flex-row gap-1 active:opacity-60"
          >
            {heading}
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="muted" size={18} />
          </Pressable>
        ) : (
          <View className="min-h-11 flex-row">{heading}</View>
        )}
        {isExpanded && (
          <>
            {"lines" in event.payload ? (
              <OfferTermsView terms={event.payload} isCurrent={false} />
            ) : (
              <DetailList details={details} />
            )}
            {files.map(({ url }) => (
              <StoredFileRow key={url} url={url} title={t("media.file")} />
            ))}
          </>
        )}
      </View>
    </View>
  );
}
