import { memo } from "react";
import { View } from "react-native";

import { Wordmark } from "@/components/art/Wordmark";
import { IconButton } from "@/components/ui/IconButton";
import { useUnreadCounts } from "@/hooks/notices/useUnread";

import { HeaderFrame } from "./HeaderFrame";
import { useAppNavigation } from "./stack";

export const TabHeader = memo(function TabHeader() {
  const navigation = useAppNavigation();
  const { messageCount, noticeCount } = useUnreadCounts();
  return (
    <HeaderFrame className="justify-between pl-4 pr-1.5">
      <Wordmark />
      <View className="flex-row">
        <IconButton
          icon="chatbubble-ellipses-outline"
          label="Messages"
          unreadCount={messageCount}
          onPress={() => navigation.navigate("Messages")}
        />
        <IconButton
          icon="notifications-outline"
          label="Notifications"
          unreadCount={noticeCount}
          onPress={() => navigation.navigate("Notifications")}
        />
      </View>
    </HeaderFrame>
  );
});
