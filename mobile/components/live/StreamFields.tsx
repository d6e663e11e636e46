import type { StreamFormOutput, StreamFormValues } from "@hatchport/domain";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Radio from "lucide-react-native/icons/radio";
import type { ReactElement } from "react";
import { Controller, useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip, DateField, FormTextField, SelectField } from "@/components/core";
import { LANGUAGE_OPTIONS } from "@/constants/languageOptions";

interface StreamFieldsProps {
  control: Control<StreamFormValues, unknown, StreamFormOutput>;
}

export function StreamFields({ control }: StreamFieldsProps): ReactElement {
  const { t } = useTranslation();
  const language = useController({ control, name: "sourceLang" }).field;
  const isScheduled = useController({ control, name: "isScheduled" }).field;
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t("live.form.title")}
        placeholder={t("live.form.titleExample")}
      />
      <SelectField
        label={t("live.form.language")}
        hint={t("live.form.languageHint")}
        options={LANGUAGE_OPTIONS}
        value={language.value}
        onChange={language.onChange}
      />
      <View role="radiogroup" aria-label={t("live.form.when")} className="flex-row flex-wrap gap-x-2">
        <Chip
          icon={Radio}
          label={t("live.form.now")}
          isSelected={!isScheduled.value}
          onPress={() => isScheduled.onChange(false)}
        />
        <Chip
          icon={CalendarClock}
          label={t("live.form.later")}
          isSelected={isScheduled.value}
          onPress={() => isScheduled.onChange(true)}
        />
      </View>
      {isScheduled.value &&
        (["date", "time"] as const).map((name) => (
          <Controller
            key={name}
            control={control}
            name={name}
            rules={{ deps: ["date", "time"] }}
            render={({ field, fieldState, formState }) => (
              <DateField
                mode={name}
                label={t(`live.form.${name}`)}
                value={field.value}
                onChange={field.onChange}
                error={formState.isSubmitted ? fieldState.error?.message : undefined}
              />
            )}
          />
        ))}
    </>
  );
}
