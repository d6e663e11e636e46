import { ITEM_SEXES } from "@hatchport/domain";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { FieldFrame, Icon, Text } from "@/components/core";
import type { ItemFormControl } from "@/hooks/inventory/useItemForm";

import { SEX_ICONS } from "../sexIcons";

export function SexField({ control }: { control: ItemFormControl }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: "sex" });
  const label = t("inventory.fields.sex");
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} className="flex-row gap-2">
        {ITEM_SEXES.map((sex) => {
          const isSelected = sex === field.value;
          const color = isSelected ? "accent" : "secondary";
          return (
            <Pressable
              key={sex}
              role="radio"
              aria-checked={isSelected}
              onPress={() => field.onChange(sex)}
              className={clsx(
                "flex-1 items-center gap-1 rounded-input border-2 px-1 py-3 active:opacity-70",
                isSelected ? "border-accent bg-warm" : "border-field bg-field",
              )}
            >
              <Icon icon={SEX_ICONS[sex]} color={color} size={24} />
              <Text variant="label" color={color} className="text-center">
                {t(`inventory.sex.${sex}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </FieldFrame>
  );
}
