import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type ReactElement } from "react";

import type { FieldProps } from "./FieldFrame";
import { PickerBox } from "./PickerBox";
import { SelectSheet, type SelectProps } from "./SelectSheet";

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: FieldProps & SelectProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find((option) => option.value === value);
  return (
    <>
      <PickerBox
        {...fieldProps}
        valueText={selected?.label}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        title={fieldProps.label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
