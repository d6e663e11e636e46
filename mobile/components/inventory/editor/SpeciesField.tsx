import { normalizeSearchText } from "@hatchport/domain";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip, ChipRow, FormTextField } from "@/components/core";
import { useSpeciesNames } from "@/hooks/inventory/useInventory";
import type { ItemFormControl } from "@/hooks/inventory/useItemForm";

const MAX_SUGGESTIONS = 8;

/** Suggests the species already in the inventory, so that one spelling is used and the filter stays short. */
export function SpeciesField({ control }: { control: ItemFormControl }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: "species" });
  const typedText = normalizeSearchText(field.value);
  const suggestions = useSpeciesNames()
    .filter((name) => name !== field.value && normalizeSearchText(name).includes(typedText))
    .slice(0, MAX_SUGGESTIONS);
  return (
    <View className="gap-1">
      <FormTextField
        control={control}
        name="species"
        label={t("inventory.fields.species")}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <View className="-mx-gutter">
          <ChipRow>
            {suggestions.map((name) => (
              <Chip
                key={name}
                role="button"
                label={name}
                isSelected={false}
                onPress={() => field.onChange(name)}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </View>
  );
}
