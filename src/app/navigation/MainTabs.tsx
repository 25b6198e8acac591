import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { GarageScreen } from "../tabs/garage";
import { HomeScreen } from "../tabs/home";
import { ProfileScreen } from "../tabs/profile";
import { RequestsScreen } from "../tabs/requests";
import { SessionEffects } from "./SessionEffects";
import type { TabRoutes } from "./stack";
import { TabBar } from "./TabBar";
import { TabHeader } from "./TabHeader";

const Tabs = createBottomTabNavigator<TabRoutes>();

export function MainTabs() {
  return (
    <>
      <Tabs.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ header: () => <TabHeader /> }}
      >
        <Tabs.Screen name="Home" component={HomeScreen} />
        <Tabs.Screen name="Garage" component={GarageScreen} />
        <Tabs.Screen name="Requests" component={RequestsScreen} />
        <Tabs.Screen name="Profile" component={ProfileScreen} />
      </Tabs.Navigator>
      <SessionEffects />
    </>
  );
}
