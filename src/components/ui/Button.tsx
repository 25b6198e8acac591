import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { classes: "bg-primary", color: "on-primary" },
  secondary: { classes: "bg-primary-soft", color: "primary-strong" },
  outline: { classes: "border border-outline/60 bg-surface", color: "foreground" },
  text: { classes: "", color: "primary-strong" },
  danger: { classes: "bg-danger", color: "on-danger" },
  dangerText: { classes: "", color: "danger" },
} as const;

/** A disabled button stays legible, since its label often says what is missing. */
function getDisabledStyle(variant: keyof typeof VARIANTS) {
  const hasBackground = VARIANTS[variant].classes !== "";
  return { classes: hasBackground ? "bg-subtle" : "", color: "muted" } as const;
}

const SIZE_CLASSES = { large: "min-h-14 px-5", small: "px-3" };

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZE_CLASSES;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers where it is ambiguous, as in a list row. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "large",
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className = "",
}: ButtonProps) {
  const { classes, color } = isDisabled ? getDisabledStyle(variant) : VARIANTS[variant];
  const isLarge = size === "large";
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-xl py-2 ${SIZE_CLASSES[size]} ${classes} ${className}`}
    >
      {isLoading ? (
        <Spinner color={color} />
      ) : (
        <>
          {icon && <Icon isInline name={icon} size={isLarge ? 20 : 18} color={color} />}
          <Text
            variant={isLarge ? "bodyStrong" : "label"}
            color={color}
            className="shrink text-center"
          >
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}
