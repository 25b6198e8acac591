import { Stack } from "../navigation/stack";
import { SearchScreen } from "./search";

export type DiscoveryRoutes = {
  Search: undefined;
};

export const discoveryScreens = (
  <Stack.Screen name="Search" component={SearchScreen} options={{ title: "Search" }} />
);
