import type { ReactElement } from "react";
import { Platform, Pressable, Switch, View } from "react-native";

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
    <View>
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
      {/* Extends the touch target over the row's text. Screen readers and keyboards use the switch. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={rowProps.isDisabled}
        onPress={() => onChange(!value)}
        className="absolute inset-y-0 left-0 right-20"
      />
    </View>
  );
}
