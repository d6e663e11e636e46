import { getCountryName, type Stream, type TraderSummary } from "@hatchport/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LoadableView, SearchField, Section, Spinner, Text } from "@/components/core";
import { useTraderSearch } from "@/hooks/account/useProfiles";
import { usePresentUsers } from "@/hooks/live/useAudience";
import { useLanguage } from "@/hooks/useLanguage";

import { PersonRow } from "./PersonRow";

interface InviteSectionProps {
  stream: Stream;
  /** Users whom the sheet already lists. */
  excludedIds: string[];
}

/** Offers the current viewers for an invitation, or any trader found by name. */
export function InviteSection({ stream, excludedIds }: InviteSectionProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [searchText, setSearchText] = useState("");
  const viewers = usePresentUsers(stream.id);
  const matches = useTraderSearch(searchText);
  const isSearching = searchText.trim() !== "";

  function renderCandidates(traders: (TraderSummary & { id: string })[]): ReactElement | ReactElement[] {
    const candidates = traders.filter(({ id }) => !excludedIds.includes(id));
    // A match who is listed above, such as the one just invited, still counts as found.
    if ((isSearching ? traders : candidates).length === 0) {
      return (
        <Text variant="detail" color="muted" className="p-4 text-center">
          {isSearching ? t("common.noMatches.title") : t("live.guests.noViewers")}
        </Text>
      );
    }
    return candidates.map((trader) => (
      <PersonRow
        key={trader.id}
        streamId={stream.id}
        trader={trader}
        hint={getCountryName(trader.country, language)}
        actions={[{ label: t("live.guests.invite"), command: { type: "invite", userId: trader.id } }]}
      />
    ));
  }

  return (
    <Section title={t("live.guests.inviteTitle")}>
      <SearchField label={t("newChat.search")} value={searchText} onChange={setSearchText} />
      <LoadableView<(TraderSummary & { id: string })[]>
        state={isSearching ? matches : viewers}
        skeleton={<Spinner />}
      >
        {renderCandidates}
      </LoadableView>
    </Section>
  );
}
