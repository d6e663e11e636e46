import { toCalendarDate } from "@hatchport/domain";
import dayjs from "dayjs";
import { useMemo, useState, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip, DateField, InlineAction, SelectField, type SelectOption } from "@/components/core";
import type { ItemFormControl } from "@/hooks/inventory/useItemForm";
import { useLanguage } from "@/hooks/useLanguage";
import { formatCalendarDate } from "@/utils/dateFormat";

const PRECISIONS = ["day", "month", "year"] as const;
const DATE_LENGTHS = { day: 10, month: 7, year: 4 };
const OPTION_COUNTS = { day: 0, month: 30 * 12, year: 100 };

type Precision = (typeof PRECISIONS)[number];

/** Lists past months or years, newest first, with `value` among them even if it is older. */
function buildOptions(precision: Precision, value: string, language: string): SelectOption<string>[] {
  const dates = Array.from({ length: OPTION_COUNTS[precision] }, (_, index) =>
    toCalendarDate(dayjs().subtract(index, precision).toDate()).slice(0, DATE_LENGTHS[precision]),
  );
  if (value && !dates.includes(value)) dates.push(value);
  return dates.map((date) => ({ value: date, label: formatCalendarDate(date, language), keywords: date }));
}

/** A date that the breeder may know only to the month or the year. */
export function HatchDateField({ control }: { control: ItemFormControl }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { field, fieldState } = useController({ control, name: "hatchDate" });
  // The last chosen date, so that a return to a finer precision restores its day.
  const [chosenDate, setChosenDate] = useState(field.value);
  const [precision, setPrecision] = useState<Precision>(
    PRECISIONS.find((candidate) => DATE_LENGTHS[candidate] === field.value.length) ?? "day",
  );
  const options = useMemo(
    () => buildOptions(precision, field.value, language),
    [precision, field.value, language],
  );

  function chooseDate(date: string): void {
    setChosenDate(date);
    field.onChange(date);
  }

  function changePrecision(nextPrecision: Precision): void {
    const length = DATE_LENGTHS[nextPrecision];
    setPrecision(nextPrecision);
    field.onChange(chosenDate.length >= length ? chosenDate.slice(0, length) : "");
  }

  const inputProps = {
    label: t("inventory.fields.hatchDate"),
    value: field.value,
    onChange: chooseDate,
    error: fieldState.error?.message,
  };
  return (
    <View className="gap-1">
      {precision === "day" ? (
        <DateField {...inputProps} />
      ) : (
        <SelectField options={options} {...inputProps} />
      )}
      <View className="flex-row flex-wrap items-center gap-x-2">
        {PRECISIONS.map((candidate) => (
          <Chip
            key={candidate}
            label={t(`inventory.editor.precision.${candidate}`)}
            isSelected={candidate === precision}
            onPress={() => changePrecision(candidate)}
          />
        ))}
        {field.value !== "" && (
          <View className="ml-auto">
            <InlineAction label={t("common.clear")} onPress={() => chooseDate("")} />
          </View>
        )}
      </View>
    </View>
  );
}
