import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { useState } from "react";

import { useAuthState } from "@/hooks/useCurrentMember";

import { accountScreens } from "../account/routes";
import { authScreensByStatus, legalScreens } from "../auth/routes";
import { chatScreens } from "../chat/routes";
import { discoveryScreens } from "../discovery/routes";
import { loanScreens } from "../loans/routes";
import { neighborScreens } from "../neighbors/routes";
import { OutboxScreen } from "../system/outbox";
import { StartupScreen } from "../system/startup";
import { toolScreens } from "../tools/routes";
import { MainTabs } from "./MainTabs";
import { Stack, type RootRoutes } from "./stack";
import { StackHeader } from "./StackHeader";
import { extendStackRouter } from "./stackRouter";
import { useDeferredLinking } from "./useDeferredLinking";
import { useNavigationTheme } from "./useNavigationTheme";

const memberScreens = (
  <>
    <Stack.Screen name="Tabs" component={MainTabs} options={{ headerShown: false }} />
    <Stack.Screen name="Outbox" component={OutboxScreen} options={{ title: "Unsent items" }} />
    {discoveryScreens}
    {toolScreens}
    {loanScreens}
    {chatScreens}
    {neighborScreens}
    {accountScreens}
  </>
);

export function RootNavigator() {
  const theme = useNavigationTheme();
  const authState = useAuthState();
  const navigationRef = useNavigationContainerRef<RootRoutes>();
  const linking = useDeferredLinking(navigationRef, authState.status === "active");

  // While a profile loads after sign-in, the form stays mounted and keeps what was typed.
  const [status, setStatus] = useState(authState.status);
  if (authState.status !== "loading" && authState.status !== status) setStatus(authState.status);

  if (authState.status === "loading") {
    const isSigningIn = status === "signedOut" || status === "needsProfile";
    if (!isSigningIn || authState.query.status === "error") {
      return <StartupScreen query={authState.query} />;
    }
  }
  if (status === "loading") return null;

  return (
    <NavigationContainer ref={navigationRef} theme={theme} linking={linking}>
      <Stack.Navigator
        UNSTABLE_router={extendStackRouter}
        screenOptions={{ header: (props) => <StackHeader {...props} /> }}
      >
        {status === "active" ? memberScreens : authScreensByStatus[status]}
        <Stack.Group navigationKey={status}>{legalScreens}</Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
