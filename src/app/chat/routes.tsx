import { Stack } from "../navigation/stack";

export type ChatRoutes = {
  Chat: { collection: "loans" | "threads"; conversationId: string };
  Messages: undefined;
  Notifications: undefined;
};

export const chatScreens = <Stack.Group>{null}</Stack.Group>;
