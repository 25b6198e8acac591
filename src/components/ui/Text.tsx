import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

const VARIANT_CLASSES = {
  display: "font-display text-3xl leading-10",
  title: "font-display text-2xl",
  bar: "font-heading text-xl",
  heading: "font-heading text-lg",
  bodyStrong: "font-heading text-base",
  body: "font-body text-base",
  label: "font-label text-sm",
  small: "font-body text-sm",
  captionStrong: "font-label text-xs leading-[18px]",
  caption: "font-body text-xs leading-[18px]",
};

const COLOR_CLASSES = {
  foreground: "text-foreground",
  muted: "text-muted",
  "primary-strong": "text-primary-strong",
  warning: "text-warning",
  danger: "text-danger",
  info: "text-info",
  "on-primary": "text-on-primary",
  "on-danger": "text-on-danger",
  "on-scrim": "text-on-scrim",
};

type TextVariant = keyof typeof VARIANT_CLASSES;

export const MAX_FONT_SCALE = 2;
/** For a control that must fit on one line, or an icon beside text. */
export const COMPACT_MAX_FONT_SCALE = 1.5;

/** Headings scale less than body text, as the system's own text styles do. */
const HEADING_MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  title: 1.5,
  bar: 1.7,
  heading: 1.8,
};

export type TextColor = keyof typeof COLOR_CLASSES;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
}

export function Text({
  variant = "body",
  color = "foreground",
  className = "",
  ...props
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={HEADING_MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`}
      {...props}
    />
  );
}
