import type { LucideIcon } from "lucide-react-native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type ReactElement } from "react";

import { Chip, SelectSheet, type SelectProps } from "@/components/core";

interface SelectChipProps<Value extends string> extends SelectProps<Value> {
  title: string;
  icon?: LucideIcon;
  onOpen?(): void;
}

/** A chip that opens a list of options. It shows `title` while the first option, the default, is chosen. */
export function SelectChip<Value extends string>({
  title,
  icon,
  onOpen,
  options,
  value = options[0].value,
  onChange,
}: SelectChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const isActive = value !== options[0].value;
  const valueLabel = options.find((option) => option.value === value)?.label ?? value;

  function openOptions(): void {
    onOpen?.();
    setIsOpen(true);
  }

  return (
    <>
      <Chip
        role="button"
        icon={icon}
        trailingIcon={ChevronDown}
        label={isActive ? valueLabel : title}
        isSelected={isActive}
        onPress={openOptions}
      />
      {isOpen && (
        <SelectSheet
          isOpen
          title={title}
          onClose={() => setIsOpen(false)}
          options={options}
          value={value}
          onChange={onChange}
        />
      )}
    </>
  );
}
