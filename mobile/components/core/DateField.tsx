import { toCalendarDate } from "@hatchport/domain";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { useLanguage } from "@/hooks/useLanguage";
import { formatInstant } from "@/utils/dateFormat";

import { Button } from "./Button";
import type { FieldProps } from "./FieldFrame";
import { PickerBox } from "./PickerBox";
import { Sheet } from "./Sheet";

export interface DateFieldProps extends FieldProps {
  mode?: "date" | "time";
  /** `YYYY-MM-DD` for a date, `HH:mm` for a time, or empty. */
  value: string;
  onChange(value: string): void;
}

const VALUE_FORMATS = { date: "YYYY-MM-DD", time: "HH:mm" };

export function DateField({ mode = "date", value, onChange, ...fieldProps }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  // The date under the iOS wheel, while its sheet is open.
  const [pendingDate, setPendingDate] = useState<Date>();
  const localText = mode === "date" ? value : `${toCalendarDate(new Date())}T${value}`;
  const selectedDate = value ? dayjs(localText).toDate() : undefined;

  function commitDate(date: Date | undefined): void {
    if (date) onChange(dayjs(date).format(VALUE_FORMATS[mode]));
    setPendingDate(undefined);
  }

  function openPicker(): void {
    const initialDate = selectedDate ?? new Date();
    if (Platform.OS !== "android") return setPendingDate(initialDate);
    DateTimePickerAndroid.open({
      mode,
      value: initialDate,
      onChange: (event, date) => commitDate(event.type === "set" ? date : undefined),
    });
  }

  return (
    <>
      <PickerBox
        {...fieldProps}
        valueText={selectedDate && formatInstant(selectedDate.getTime(), mode, language)}
        icon={mode === "date" ? Calendar : Clock}
        onPress={openPicker}
      />
      {pendingDate && (
        <Sheet
          isOpen
          title={fieldProps.label}
          onClose={() => setPendingDate(undefined)}
          footer={<Button label={t("common.done")} onPress={() => commitDate(pendingDate)} />}
        >
          <DateTimePicker
            mode={mode}
            display="spinner"
            locale={language}
            value={pendingDate}
            onChange={(_event, date) => setPendingDate(date ?? pendingDate)}
          />
        </Sheet>
      )}
    </>
  );
}
