import { Pressable, type PressableProps } from "react-native";

/** A button with a 44-point target that dims while pressed or disabled. */
export function Touchable({ className = "", disabled, ...props }: PressableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={`min-h-11 min-w-11 active:opacity-70 ${disabled ? "opacity-50" : ""} ${className}`}
      {...props}
    />
  );
}
