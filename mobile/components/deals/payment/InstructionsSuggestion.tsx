import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Card, Text } from "@/components/core";
import { useLatestPaymentInstructions } from "@/hooks/deals/useLatestPaymentInstructions";
import { useLanguage } from "@/hooks/useLanguage";
import { formatInstant } from "@/utils/dateFormat";
import { getTraderName } from "@/utils/traderName";

interface InstructionsSuggestionProps {
  currency: string;
  onApply(text: string): void;
}

/** Offers the seller's latest payment instructions in `currency`. It renders nothing without any. */
export function InstructionsSuggestion({
  currency,
  onApply,
}: InstructionsSuggestionProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const instructions = useLatestPaymentInstructions(currency);
  if (!instructions) return null;
  const { text, buyer, savedAt } = instructions;
  return (
    <Card className="gap-3 p-4">
      <View className="gap-1">
        <Text variant="label" color="secondary">
          {t("deals.paymentInstructions.lastUsed", { currency })}
        </Text>
        <Text testID="suggested-instructions" variant="detail">
          {text}
        </Text>
        <Text variant="caption" color="muted">
          {`${getTraderName(buyer, t)} · ${formatInstant(savedAt, "date", language)}`}
        </Text>
      </View>
      <Button variant="outlined" label={t("deals.paymentInstructions.reuse")} onPress={() => onApply(text)} />
    </Card>
  );
}
