import type { NavigatorScreenParams } from "@react-navigation/native";
import { useNavigation } from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
  type NativeStackScreenProps,
} from "@react-navigation/native-stack";

import type { AccountRoutes } from "../account/routes";
import type { AuthRoutes } from "../auth/routes";
import type { ChatRoutes } from "../chat/routes";
import type { DiscoveryRoutes } from "../discovery/routes";
import type { LoanRoutes } from "../loans/routes";
import type { NeighborRoutes } from "../neighbors/routes";
import type { GarageParams, ToolRoutes } from "../tools/routes";

export type TabRoutes = {
  Home: undefined;
  Garage: GarageParams | undefined;
  Requests: { direction?: "incoming" | "outgoing" } | undefined;
  Profile: undefined;
};

type SystemRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Outbox: undefined;
};

export type RootRoutes = SystemRoutes &
  AuthRoutes &
  AccountRoutes &
  ChatRoutes &
  DiscoveryRoutes &
  LoanRoutes &
  NeighborRoutes &
  ToolRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

export const Stack = createNativeStackNavigator<RootRoutes>();

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RootRoutes>>();
}
