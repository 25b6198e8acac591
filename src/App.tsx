import "./global.css";

import { Poppins_400Regular } from "@expo-google-fonts/poppins/400Regular";
import { Poppins_500Medium } from "@expo-google-fonts/poppins/500Medium";
import { Poppins_600SemiBold } from "@expo-google-fonts/poppins/600SemiBold";
import { Poppins_700Bold } from "@expo-google-fonts/poppins/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { RootNavigator } from "./app/navigation/RootNavigator";
import { RecoveryScreen } from "./app/system/recovery";
import { ToastHost } from "./components/ui/ToastHost";
import { MemberProvider } from "./context/MemberContext";
import { ServicesProvider } from "./context/ServicesContext";
import { SessionProvider } from "./context/SessionContext";
import type { FirebaseClient } from "./lib/firebase";
import type { Settings } from "./lib/settings";
import { createServices } from "./services/core/services";
import type { Adapters } from "./types/adapters";

const FONTS = {
  Poppins_400Regular,
  Poppins_500Medium,
  Poppins_600SemiBold,
  Poppins_700Bold,
  ...Ionicons.font,
};

interface AppProps {
  settings: Settings;
  firebase: FirebaseClient;
  adapters: Adapters;
}

export function App(props: AppProps) {
  const [services] = useState(() =>
    createServices({ ...props, keyValueStore: AsyncStorage, createId: randomUUID }),
  );
  const [hasRestarted, setHasRestarted] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(FONTS);

  return (
    <ServicesProvider services={services}>
      <SessionProvider>
        {(areFontsLoaded || fontError) && (
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <StatusBar style="auto" />
                <ErrorBoundary
                  FallbackComponent={RecoveryScreen}
                  onError={(error) => services.reportError(error, true)}
                  onReset={() => setHasRestarted(true)}
                >
                  <MemberProvider>
                    <RootNavigator shouldOpenLaunchLink={!hasRestarted} />
                  </MemberProvider>
                </ErrorBoundary>
                <ToastHost />
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        )}
      </SessionProvider>
    </ServicesProvider>
  );
}
