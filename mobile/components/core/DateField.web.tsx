import { clsx } from "clsx";
import type { ReactElement } from "react";

import type { DateFieldProps } from "./DateField";
import { FieldFrame, getFieldBoxClass } from "./FieldFrame";

/** The community date picker has no web version, so this uses the browser's own. */
export function DateField({ mode = "date", value, onChange, ...fieldProps }: DateFieldProps): ReactElement {
  return (
    <FieldFrame {...fieldProps}>
      <input
        type={mode}
        aria-label={fieldProps.label}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        className={clsx(
          getFieldBoxClass(Boolean(fieldProps.error)),
          "w-full px-4 font-sans text-[16px] text-ink outline-none [color-scheme:light_dark] focus-within:border-secondary",
        )}
      />
    </FieldFrame>
  );
}
