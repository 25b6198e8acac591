import { Stack } from "../navigation/stack";

export type DiscoveryRoutes = {
  Search: { text?: string } | undefined;
};

export const discoveryScreens = <Stack.Group>{null}</Stack.Group>;
