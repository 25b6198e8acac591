import AsyncStorage from "@react-native-async-storage/async-storage";
import { Mutex, noop, withTimeout } from "es-toolkit";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { NetworkMonitor, PermissionStatus, PushClient, PushToken } from "@/types/adapters";

import { subscribeToTaps } from "./taps";

const ANDROID_CHANNEL_ID = "default";
/** Without a connection, iOS neither resolves nor rejects a token request. */
const TOKEN_TIMEOUT_MS = 15_000;
/** Set until the token is deleted, which on Android needs a connection. */
const PENDING_UNREGISTER_KEY = "push:pendingUnregister";

function convertToken({ data }: Notifications.DevicePushToken): PushToken {
  return { platform: Platform.OS === "ios" ? "ios" : "android", token: String(data) };
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: "Loans, messages and SOS",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPermission(): Promise<PermissionStatus> {
  // Android 13 and later report the status "denied" before the first prompt.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

async function requestPermission(): Promise<PermissionStatus> {
  // Android shows no prompt until a channel exists.
  await createAndroidChannel();
  return (await Notifications.requestPermissionsAsync()).granted ? "granted" : "denied";
}

/** Sets no notification handler, so the system shows nothing while the app is in the foreground. */
export function createPushClient(network: NetworkMonitor): PushClient {
  const unregisterMutex = new Mutex();
  let currentToken: string | undefined;

  async function finishUnregister(): Promise<void> {
    await unregisterMutex.acquire();
    try {
      if (!(await AsyncStorage.getItem(PENDING_UNREGISTER_KEY))) return;
      await Notifications.unregisterForNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
      await AsyncStorage.removeItem(PENDING_UNREGISTER_KEY);
    } finally {
      unregisterMutex.release();
    }
  }

  /** After a failure, the next connection, launch or `getToken` call tries again. */
  function tryUnregister(): void {
    finishUnregister().catch(noop);
  }

  async function fetchToken(): Promise<PushToken | null> {
    await finishUnregister();
    if ((await getPermission()) !== "granted") return null;
    await createAndroidChannel();
    return convertToken(await Notifications.getDevicePushTokenAsync());
  }

  tryUnregister();
  network.subscribe((isConnected) => {
    if (isConnected) tryUnregister();
  });

  return {
    getPermission,
    requestPermission,
    subscribeToTaps,
    getToken: () => withTimeout(fetchToken, TOKEN_TIMEOUT_MS).catch(() => null),

    subscribeToTokenChanges(listener) {
      // The event also fires for every token request, whether or not the token changed.
      const subscription = Notifications.addPushTokenListener((deviceToken) => {
        const pushToken = convertToken(deviceToken);
        if (pushToken.token === currentToken) return;
        currentToken = pushToken.token;
        listener(pushToken);
      });
      return () => subscription.remove();
    },

    async unregister() {
      currentToken = undefined;
      await AsyncStorage.setItem(PENDING_UNREGISTER_KEY, "true");
      await Notifications.dismissAllNotificationsAsync();
      tryUnregister();
    },
  };
}
