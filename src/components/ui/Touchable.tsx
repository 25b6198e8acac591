import { Pressable, type PressableProps } from "react-native";

/** A button with a 44-point target that dims while pressed. */
export function Touchable({ className = "", ...props }: PressableProps) {
  return (
    <Pressable
      role="button"
      className={`min-h-11 min-w-11 active:opacity-70 ${className}`}
      {...props}
    />
  );
}
