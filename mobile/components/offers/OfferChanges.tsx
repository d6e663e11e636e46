import { diffOffers, getLinesTotal, type DealLine, type OfferTerms } from "@hatchport/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { InlineAction, Text } from "@/components/core";
import type { DealTranslation } from "@/hooks/deals/useDealTranslation";
import { useLanguage } from "@/hooks/useLanguage";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";
import { formatCalendarDate } from "@/utils/dateFormat";

const COMPACT_CHANGE_COUNT = 4;

/** `before` is empty for something that was added, and `after` for something that was removed. */
interface Change {
  subject: string;
  before?: string;
  after?: string;
}

interface OfferChangesProps {
  previous: OfferTerms;
  next: OfferTerms;
  currency: string;
  translation: DealTranslation;
}

/** Lists the conditions before the lines, so that a long list of lines never hides them. */
function useChanges({ previous, next, currency, translation }: OfferChangesProps): Change[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatMoney = useMoneyFormat();
  const diff = diffOffers(previous, next);

  function describeTerm(subject: string, formatTerm: (terms: OfferTerms) => string | undefined): Change {
    return { subject, before: formatTerm(previous), after: formatTerm(next) };
  }

  function formatDeposit({ deposit }: OfferTerms): string | undefined {
    if (!deposit) return undefined;
    return `${formatMoney(deposit.amountMinor, currency)} · ${formatCalendarDate(deposit.balanceDueOn, language)}`;
  }

  function describeLine(description: string, lines: { previous?: DealLine; next?: DealLine }): Change {
    const [before, after] = [lines.previous, lines.next].map(
      (line) => line && `${line.quantity} × ${formatMoney(line.unitPriceMinor, currency)}`,
    );
    return { subject: translation.getText(description), before, after };
  }

  return [
    diff.totalChangeMinor !== 0 &&
      describeTerm(t("dealFields.total"), ({ lines }) => formatMoney(getLinesTotal(lines), currency)),
    diff.hasDepositChanged && describeTerm(t("dealFields.deposit"), formatDeposit),
    diff.hasShippingTermsChanged &&
      describeTerm(t("dealFields.shippingTerms"), ({ shippingTerms }) => translation.getText(shippingTerms)),
    ...diff.removedLines.map((line) => describeLine(line.description, { previous: line })),
    ...diff.addedLines.map((line) => describeLine(line.description, { next: line })),
    ...diff.changedLines.map((lines) => describeLine(lines.next.description, lines)),
  ].filter((change) => change !== false);
}

/** What a counter-offer changed. */
export function OfferChanges(props: OfferChangesProps): ReactElement | null {
  const { t } = useTranslation();
  const changes = useChanges(props);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleChanges = isExpanded ? changes : changes.slice(0, COMPACT_CHANGE_COUNT);
  if (changes.length === 0) return null;
  return (
    <View testID="offer-changes" className="gap-2 rounded-input bg-info-fill p-3">
      <Text variant="label" color="info">
        {t("offers.changes.title")}
      </Text>
      {visibleChanges.map(({ subject, before, after }, index) => (
        <View key={index}>
          <Text variant="caption">{subject}</Text>
          {before ? (
            <View className="flex-row flex-wrap gap-x-1">
              <Text variant="caption" color="secondary" className="line-through">
                {before}
              </Text>
              <Text variant="label">→ {after || t("offers.changes.removed")}</Text>
            </View>
          ) : (
            <Text variant="label">
              {t("offers.changes.added")} · {after}
            </Text>
          )}
        </View>
      ))}
      {visibleChanges.length < changes.length && (
        <InlineAction
          color="info"
          label={t("deals.showMore", { size: changes.length - visibleChanges.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
