import { AppError, parsePriceChange, type PriceChangeInput } from "@hatchport/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Chip, ErrorNotice, Sheet, TextField } from "@/components/core";
import { AmountField, CurrencyField } from "@/components/money";
import { useRepriceItems } from "@/hooks/inventory/useItemActions";
import { useLanguage } from "@/hooks/useLanguage";

import type { BulkSheetProps } from "./bulkActionProps";
import { RepricePreview } from "./RepricePreview";

const MODES = ["price", "discount"] as const;

export function RepriceSheet({ items, onDone, onClose }: BulkSheetProps): ReactElement {
  const { t } = useTranslation();
  const reprice = useRepriceItems();
  const [input, setInput] = useState<PriceChangeInput>({
    mode: "price",
    text: "",
    currency: items[0].currency,
  });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = parsePriceChange(input, useLanguage());
  const change = result instanceof AppError ? undefined : result;
  const textProps = {
    value: input.text,
    onChangeText: (text: string) => setInput({ ...input, text }),
    error: isSubmitted && result instanceof AppError ? result : undefined,
  };

  function submitChange(): void {
    setIsSubmitted(true);
    if (change) reprice.mutate({ items, change }, { onSuccess: onDone });
  }

  return (
    <Sheet
      isOpen
      title={t("inventory.reprice.title", { size: items.length })}
      onClose={onClose}
      hasUnsavedInput={input.text !== ""}
      footer={
        <Button
          requiresConnection
          label={t("common.save")}
          isLoading={reprice.isPending}
          onPress={submitChange}
        />
      }
    >
      <View role="radiogroup" className="flex-row flex-wrap gap-x-2">
        {MODES.map((mode) => (
          <Chip
            key={mode}
            label={t(`inventory.reprice.${mode}`)}
            isSelected={mode === input.mode}
            onPress={() => setInput({ ...input, mode })}
          />
        ))}
      </View>
      {input.mode === "price" ? (
        <View className="flex-row gap-3">
          <AmountField
            label={t("inventory.fields.price")}
            currency={input.currency}
            trailing={null}
            className="flex-1"
            {...textProps}
          />
          <CurrencyField
            value={input.currency}
            onChange={(currency) => setInput({ ...input, currency })}
            className="w-28"
          />
        </View>
      ) : (
        <TextField label={t("inventory.reprice.percent")} inputMode="decimal" {...textProps} />
      )}
      {change && <RepricePreview items={items} change={change} />}
      <ErrorNotice error={reprice.error} />
    </Sheet>
  );
}
