import type { ReactElement } from "react";
import { Platform, Switch } from "react-native";

import { usePalette } from "@/hooks/usePalette";

import { ListRow, type ListRowProps } from "./ListRow";

interface SwitchRowProps extends Pick<ListRowProps, "title" | "hint" | "icon" | "isDisabled"> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  const thumbColor = palette["on-primary"];
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // The native switch ignores `aria-label`.
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={rowProps.isDisabled}
          trackColor={{ false: palette["line-strong"], true: palette.primary }}
          thumbColor={thumbColor}
          {...Platform.select({ web: { activeThumbColor: thumbColor, style: { height: 26 } } })}
        />
      }
    />
  );
}
