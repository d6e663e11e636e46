import Percent from "lucide-react-native/icons/percent";
import { useState, type ReactElement } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/core";
import type { OfferForm, OfferLineArray } from "@/hooks/offers/useOfferForm";

import { BulkPricingSheet } from "./BulkPricingSheet";
import { LineFields } from "./LineFields";

const INITIAL_LINE_COUNT = 4;
const LINES_PER_PAGE = 25;

interface LineListProps {
  form: OfferForm;
  lines: OfferLineArray;
  currency: string;
}

/** The editable lines. Inventory lines are mounted a page at a time, because there can be 200. */
export function LineList({ form, lines, currency }: LineListProps): ReactElement | null {
  const { t } = useTranslation();
  const [pageEndIndex, setPageEndIndex] = useState(INITIAL_LINE_COUNT);
  const [isPricingOpen, setIsPricingOpen] = useState(false);
  const { errors } = useFormState({ control: form.control, name: "terms.lines" });
  const firstInvalidIndex = lines.fields.findIndex(
    (line, index) => line.itemId && errors.terms?.lines?.[index],
  );
  if (firstInvalidIndex >= pageEndIndex) setPageEndIndex(firstInvalidIndex + 1);
  if (lines.fields.length === 0) return null;

  const visibleEntries = [...lines.fields.entries()].filter(
    ([index, line]) => index < pageEndIndex || !line.itemId,
  );
  const hiddenCount = lines.fields.length - visibleEntries.length;
  return (
    <View className="gap-3">
      {lines.fields.filter((line) => !line.isCost).length > 1 && (
        <Button
          variant="outlined"
          icon={Percent}
          label={t("offers.bulk.title")}
          onPress={() => setIsPricingOpen(true)}
        />
      )}
      {visibleEntries.map(([index, line]) => (
        <LineFields
          key={line.id}
          control={form.control}
          line={line}
          index={index}
          currency={currency}
          onRemove={lines.remove}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={t("deals.showMore", { size: hiddenCount })}
          onPress={() => setPageEndIndex(pageEndIndex + LINES_PER_PAGE)}
        />
      )}
      {isPricingOpen && (
        <BulkPricingSheet
          lines={form.getValues("terms.lines")}
          currency={currency}
          onApply={lines.replace}
          onClose={() => setIsPricingOpen(false)}
        />
      )}
    </View>
  );
}
