import { CARRIER_NAMES, type TrackingFields } from "@hatchport/domain";
import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip, ChipRow, FormTextField } from "@/components/core";

/** The carrier and tracking number of the form in the enclosing `FormProvider`. */
export function TrackingInputs(): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<TrackingFields>();
  const carrier = useWatch({ control, name: "carrier" });
  return (
    <>
      <View className="gap-1">
        <FormTextField control={control} name="carrier" label={t("dealFields.carrier")} autoCorrect={false} />
        <View className="-mx-gutter">
          <ChipRow>
            {CARRIER_NAMES.map((name) => (
              <Chip
                key={name}
                role="button"
                label={name}
                isSelected={carrier === name}
                onPress={() => setValue("carrier", name, { shouldDirty: true, shouldValidate: true })}
              />
            ))}
          </ChipRow>
        </View>
      </View>
      <FormTextField
        control={control}
        name="tracking"
        label={t("dealFields.tracking")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
