import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { View } from "react-native";

import { Badge, formatBadgeCount } from "@/components/ui/Badge";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useAttentionLoans, usePrefetchHandoffLoans } from "@/hooks/loans/useLoans";

import { QuickActions } from "./QuickActions";
import type { TabRoutes } from "./stack";

const TAB_ICONS = {
  Home: "home",
  Garage: "construct",
  Requests: "file-tray-full",
  Profile: "person",
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const attentionCount = useAttentionLoans().length;
  usePrefetchHandoffLoans();

  function renderTab(name: keyof TabRoutes, badgeCount = 0) {
    const isSelected = state.routeNames[state.index] === name;
    const color = isSelected ? "primary-strong" : "muted";
    return (
      <Touchable
        role="tab"
        aria-selected={isSelected}
        aria-label={
          badgeCount > 0 ? `${name}, ${formatBadgeCount(badgeCount)} waiting for you` : name
        }
        onPress={() => navigation.navigate(name)}
        className="min-h-16 flex-1 items-center justify-center gap-0.5"
      >
        <Icon
          name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size={24}
          color={color}
        />
        <Text
          variant="captionStrong"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          adjustsFontSizeToFit
        >
          {name}
        </Text>
        <Badge count={badgeCount} className="absolute left-1/2 top-0.5 ml-1" />
      </Touchable>
    );
  }

  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="flex-row">
        {renderTab("Home")}
        {renderTab("Garage")}
        <View className="w-16" />
        {renderTab("Requests", attentionCount)}
        {renderTab("Profile")}
      </View>
      <QuickActions />
    </View>
  );
}
