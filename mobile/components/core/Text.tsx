import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

/**
 * The bold families have no Japanese or Chinese, and a browser needs the weight to choose a bold fallback.
 * It is web-only, because a `fontWeight` makes Android replace a font loaded at run time with its own.
 */
const BOLD_FALLBACK = "web:font-bold web:[font-synthesis:none]";

const VARIANT_CLASSES = {
  display: `font-display text-[30px] leading-[42px] ${BOLD_FALLBACK}`,
  title: `font-display text-[22px] leading-[30px] ${BOLD_FALLBACK}`,
  heading: `font-strong text-[17px] leading-[23px] ${BOLD_FALLBACK}`,
  body: "font-sans text-[16px] leading-[22px]",
  strong: `font-strong text-[15px] leading-[21px] ${BOLD_FALLBACK}`,
  detail: "font-sans text-[15px] leading-[21px]",
  label: `font-strong text-[13px] leading-[18px] ${BOLD_FALLBACK}`,
  caption: "font-sans text-[13px] leading-[18px]",
};

const COLOR_CLASSES = {
  ink: "text-ink",
  secondary: "text-secondary",
  muted: "text-muted",
  accent: "text-accent",
  success: "text-success",
  warning: "text-warning",
  danger: "text-danger",
  info: "text-info",
  "on-brand": "text-on-brand",
  "on-primary": "text-on-primary",
  "on-stage": "text-on-stage",
  "on-stage-muted": "text-on-stage-muted",
};

export type TextVariant = keyof typeof VARIANT_CLASSES;
export type TextColor = keyof typeof COLOR_CLASSES;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
}

export function Text({ variant = "body", color = "ink", className, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      lineBreakStrategyIOS="standard"
      className={clsx(VARIANT_CLASSES[variant], COLOR_CLASSES[color], className)}
      {...props}
    />
  );
}
