import "react-native-gesture-handler/jestSetup";
// NativeWind skips this registration of React Native's components under Jest.
import "react-native-css-interop/dist/runtime/components";
import "@/global.css";

import { configure } from "@testing-library/react-native";

configure({ asyncUtilTimeout: 10_000 });
// React's development build captures a stack for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 15;

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-maps", () => jest.requireActual("./nativeMapMock"));
jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));
jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { executionEnvironment: "bare", expoConfig: { scheme: "overfence", version: "1.2.3" } },
}));
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  randomUUID: jest.requireActual("node:crypto").randomUUID,
}));

Object.assign(globalThis, { HermesInternal: { enablePromiseRejectionTracker: jest.fn() } });
Object.assign(globalThis.expo.modules, {
  // jest-expo mocks only the native modules that exist on iOS.
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: { setNotificationChannelAsync: async () => null },
  // Its mocks of these replace `addListener` with one that returns no subscription.
  ExpoNetwork: {},
  ExpoPushTokenManager: {},
});
