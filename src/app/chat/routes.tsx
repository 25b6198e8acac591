import type { ConversationRef } from "@domain/chat/conversation";

import { Stack } from "../navigation/stack";
import { ChatScreen } from "./chat";
import { MessagesScreen } from "./messages";
import { NotificationsScreen } from "./notifications";

export type ChatRoutes = {
  Chat: ConversationRef;
  Messages: undefined;
  Notifications: undefined;
};

export const chatScreens = (
  <Stack.Group>
    <Stack.Screen name="Chat" component={ChatScreen} options={{ title: "Chat" }} />
    <Stack.Screen name="Messages" component={MessagesScreen} options={{ title: "Messages" }} />
    <Stack.Screen
      name="Notifications"
      component={NotificationsScreen}
      options={{ title: "Notifications" }}
    />
  </Stack.Group>
);
