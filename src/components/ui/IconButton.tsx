import type { ColorToken } from "@/constants/theme";

import { Badge, formatBadgeCount } from "./Badge";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  unreadCount?: number;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  unreadCount = 0,
  isDisabled,
  className = "",
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={unreadCount > 0 ? `${label}, ${formatBadgeCount(unreadCount)} unread` : label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`items-center justify-center rounded-full ${isDisabled ? "opacity-40" : ""} ${className}`}
    >
      <Icon name={icon} size={24} color={color} />
      <Badge count={unreadCount} className="absolute right-0 top-0" />
    </Touchable>
  );
}
