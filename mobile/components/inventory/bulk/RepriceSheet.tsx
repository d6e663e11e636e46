import {
  AppError,
  getItemTitle,
  getRepricedFields,
  parsePriceChange,
  type PriceChangeInput,
} from "@hatchport/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Chip, DetailPanel, DetailRow, ErrorNotice, Sheet, TextField } from "@/components/core";
import { AmountField, CurrencyField } from "@/components/money";
import { useRepriceItems } from "@/hooks/inventory/useItemActions";
import { useLanguage } from "@/hooks/useLanguage";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

import type { BulkSheetProps } from "./bulkActionProps";

const MODES = ["price", "discount"] as const;
const PREVIEW_COUNT = 3;

export function RepriceSheet({ items, onDone, onClose }: BulkSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormat();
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
      {change && (
        <DetailPanel>
          {items.slice(0, PREVIEW_COUNT).map((item) => {
            const { priceMinor, currency } = getRepricedFields(item, change);
            const price = priceMinor > 0 ? formatMoney(priceMinor, currency) : t("inventory.noPrice");
            return <DetailRow key={item.id} label={getItemTitle(item)} value={price} />;
          })}
        </DetailPanel>
      )}
      <ErrorNotice error={reprice.error} />
    </Sheet>
  );
}
