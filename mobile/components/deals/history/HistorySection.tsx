import type { DealEvent } from "@hatchport/domain";
import Clock from "lucide-react-native/icons/clock";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { InlineAction, Notice } from "@/components/core";
import { ExportRecordButton } from "@/components/record/ExportRecordButton";
import { useDealContext } from "@/hooks/deals/useDealContext";
import { useIsOnline } from "@/hooks/useIsOnline";

import { DealLogView } from "../DealLogView";
import { DealSection } from "../detail/DealSection";
import { EventRow } from "./EventRow";
import { Fingerprint } from "./Fingerprint";

const INITIAL_EVENT_COUNT = 6;
const EVENTS_PER_PAGE = 50;

function EventLog({ events }: { events: DealEvent[] }): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_EVENT_COUNT);
  const visibleEvents = events.slice(-visibleCount).reverse();
  return (
    <View>
      {visibleEvents.map((event, index) => (
        <EventRow key={event.id} event={event} isLast={index === visibleEvents.length - 1} />
      ))}
      {events.length > visibleCount && (
        <InlineAction
          label={t("deals.showMore", { size: events.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + EVENTS_PER_PAGE)}
        />
      )}
    </View>
  );
}

/** The time-stamped log, newest first, with its fingerprint and its export. */
export function HistorySection(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { deal, events } = useDealContext();
  const isIncomplete = events.data !== undefined && events.data.length < deal.eventCount;
  return (
    <DealSection icon={Clock} title={t("deals.history.title")}>
      {isIncomplete && !isOnline && <Notice tone="neutral" message={t("deals.history.incomplete")} />}
      <DealLogView>{(data) => <EventLog events={data} />}</DealLogView>
      <Fingerprint deal={deal} events={events.data} />
      <ExportRecordButton deal={deal} />
    </DealSection>
  );
}
