import { AppError } from "@hatchport/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Chip, Sheet, Text, TextField } from "@/components/core";
import { AmountField } from "@/components/money";
import type { OfferLineValues } from "@/hooks/offers/offerFormSchema";
import {
  getRunningTotal,
  parseBulkPricing,
  repriceLines,
  type BulkPricingMode,
} from "@/hooks/offers/offerPricing";
import { useLanguage } from "@/hooks/useLanguage";

import { TotalRow } from "../TotalRow";

const MODES: BulkPricingMode[] = ["discount", "price"];

interface BulkPricingSheetProps {
  lines: OfferLineValues[];
  currency: string;
  onApply(lines: OfferLineValues[]): void;
  onClose(): void;
}

/** Sets one price or one discount for all lines, and previews the total. */
export function BulkPricingSheet({ lines, currency, onApply, onClose }: BulkPricingSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [mode, setMode] = useState<BulkPricingMode>("discount");
  const [text, setText] = useState("");
  const [isSubmitted, setIsSubmitted] = useState(false);
  const pricing = parseBulkPricing(mode, text, currency, language);
  const isInvalid = pricing instanceof AppError;
  const repricedLines = isInvalid ? lines : repriceLines(lines, pricing, currency, language);
  const inputProps = {
    value: text,
    onChangeText: setText,
    error: isInvalid && isSubmitted ? pricing : undefined,
  };

  function applyPricing(): void {
    setIsSubmitted(true);
    if (isInvalid) return;
    onApply(repricedLines);
    onClose();
  }

  const footer = (
    <>
      <TotalRow totalMinor={getRunningTotal(repricedLines, currency, language)} currency={currency} />
      <Button label={t("offers.bulk.apply")} onPress={applyPricing} />
    </>
  );
  return (
    <Sheet isOpen title={t("offers.bulk.title")} onClose={onClose} footer={footer}>
      <View role="radiogroup" aria-label={t("offers.bulk.title")} className="flex-row gap-2">
        {MODES.map((value) => (
          <Chip
            key={value}
            label={t(`offers.bulk.${value}`)}
            isSelected={mode === value}
            onPress={() => setMode(value)}
          />
        ))}
      </View>
      {mode === "price" ? (
        <AmountField label={t("record.unitPrice")} currency={currency} {...inputProps} />
      ) : (
        <TextField label={`${t("offers.bulk.discount")} (%)`} inputMode="decimal" {...inputProps} />
      )}
      <Text variant="caption" color="muted">
        {t("offers.bulk.hint")}
      </Text>
    </Sheet>
  );
}
