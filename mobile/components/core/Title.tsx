import { clsx } from "clsx";
import type { ReactElement } from "react";

import { Text, type TextProps } from "./Text";

interface TitleProps extends Omit<TextProps, "variant"> {
  children: string;
  /** A text with more characters is set in the smaller `heading` type. */
  maxLargeLength: number;
}

/** A heading whose length the app does not control, because it holds a name. */
export function Title({ maxLargeLength, className, ...props }: TitleProps): ReactElement {
  const variant = props.children.length > maxLargeLength ? "heading" : "title";
  return <Text role="heading" variant={variant} className={clsx("min-w-0", className)} {...props} />;
}
