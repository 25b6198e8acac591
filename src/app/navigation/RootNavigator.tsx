import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { useState } from "react";
import { Linking } from "react-native";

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

interface RootNavigatorProps {
  /** False after a render error, since the link that launched the app may lead back to it. */
  shouldOpenLaunchLink: boolean;
}

export function RootNavigator({ shouldOpenLaunchLink }: RootNavigatorProps) {
  const theme = useNavigationTheme();
  const authState = useAuthState();
  const navigationRef = useNavigationContainerRef<RootRoutes>();
  const linking = useDeferredLinking(navigationRef, authState.status === "active");
  // React Navigation's default drops a link that takes over 150 ms to read, as on a slow start.
  const getInitialURL = () => (shouldOpenLaunchLink ? Linking.getInitialURL() : null);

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
    <NavigationContainer ref={navigationRef} theme={theme} linking={{ ...linking, getInitialURL }}>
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
