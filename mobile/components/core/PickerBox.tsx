import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { FieldFrame, getFieldBoxClass, type FieldProps } from "./FieldFrame";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface PickerBoxProps extends FieldProps {
  valueText: string | undefined;
  icon: LucideIcon;
  onPress(): void;
}

/** A field that shows a chosen value and opens a picker. */
export function PickerBox({ valueText, icon, onPress, ...fieldProps }: PickerBoxProps): ReactElement {
  const { t } = useTranslation();
  const text = valueText ?? t("common.choose");
  return (
    <FieldFrame {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={onPress}
        className={clsx(getFieldBoxClass(Boolean(fieldProps.error)), "gap-2 px-4 active:opacity-70")}
      >
        <Text color={valueText ? "ink" : "muted"} numberOfLines={1} className="flex-1">
          {text}
        </Text>
        <Icon icon={icon} color="muted" />
      </Pressable>
    </FieldFrame>
  );
}
