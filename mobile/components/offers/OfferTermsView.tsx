import { getLinesTotal, type OfferTerms } from "@hatchport/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DetailPanel, LabeledValue, InlineAction, Notice } from "@/components/core";
import { DealTranslationToggle } from "@/components/deals/DealTranslationToggle";
import { LabeledText } from "@/components/deals/LabeledText";
import { useDealContext } from "@/hooks/deals/useDealContext";
import { useDealTranslation } from "@/hooks/deals/useDealTranslation";
import { useLanguage } from "@/hooks/useLanguage";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";
import { formatCalendarDate } from "@/utils/dateFormat";

import { OfferChanges } from "./OfferChanges";
import { OfferLineRow } from "./OfferLineRow";
import { TotalRow } from "./TotalRow";

const COMPACT_LINE_COUNT = 3;
const LINES_PER_PAGE = 50;

interface OfferTermsViewProps {
  terms: OfferTerms;
  /** The terms to compare with. */
  previousTerms?: OfferTerms;
  /** Whether these are the deal's current terms, to which its stock warnings apply. */
  isCurrent: boolean;
}

/** The lines, total and conditions of an offer, in the reader's language. */
export function OfferTermsView({ terms, previousTerms, isCurrent }: OfferTermsViewProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatMoney = useMoneyFormat();
  const { deal } = useDealContext();
  const { lines, deposit, shippingTerms, note } = terms;
  const freeTextLines = [...lines, ...(previousTerms?.lines ?? [])].filter((line) => !line.itemId);
  const translation = useDealTranslation([
    note,
    shippingTerms,
    ...freeTextLines.map((line) => line.description),
  ]);
  const [visibleCount, setVisibleCount] = useState(COMPACT_LINE_COUNT);
  const unavailableItemIds = isCurrent ? deal.unavailableItemIds : [];
  return (
    <View className="gap-3">
      <View className="gap-2 border-b border-line pb-3">
        {lines.slice(0, visibleCount).map((line, index) => (
          <OfferLineRow
            key={index}
            line={line}
            description={translation.getText(line.description)}
            currency={deal.currency}
            isUnavailable={unavailableItemIds.some((itemId) => itemId === line.itemId)}
          />
        ))}
        {lines.length > visibleCount && (
          <InlineAction
            label={t("deals.showMore", { size: lines.length - visibleCount })}
            onPress={() => setVisibleCount(visibleCount + LINES_PER_PAGE)}
          />
        )}
      </View>
      <TotalRow totalMinor={getLinesTotal(lines)} currency={deal.currency} />
      {previousTerms && (
        <OfferChanges
          previous={previousTerms}
          next={terms}
          currency={deal.currency}
          translation={translation}
        />
      )}
      {Boolean(deposit || shippingTerms || note) && (
        <DetailPanel>
          {deposit && (
            <>
              <LabeledValue
                label={t("dealFields.deposit")}
                value={formatMoney(deposit.amountMinor, deal.currency)}
              />
              <LabeledValue
                label={t("dealFields.balanceDueOn")}
                value={formatCalendarDate(deposit.balanceDueOn, language)}
              />
            </>
          )}
          <LabeledText label={t("dealFields.shippingTerms")} text={translation.getText(shippingTerms)} />
          <LabeledText label={t("dealFields.note")} text={translation.getText(note)} />
        </DetailPanel>
      )}
      <DealTranslationToggle translation={translation} />
      {unavailableItemIds.length > 0 && <Notice tone="warning" message={t("errors.offerUnavailable")} />}
    </View>
  );
}
