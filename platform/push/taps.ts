import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Notifications from "expo-notifications";
import { z } from "zod";

import type { PushTap, Unsubscribe } from "@/types/adapters";

/** Android delivers the launch intent again when it restores the app from Recents. */
const LAUNCH_TAP_ID_KEY = "push:launchTapId";

const pushTapSchema = z.object({ link: z.string(), noticeId: z.string(), recipientId: z.string() });

export function subscribeToTaps(listener: (tap: PushTap) => void): Unsubscribe {
  // The tap that launched the app can arrive both as the last response and as an event.
  const deliveredIds = new Set<string>();
  let isSubscribed = true;

  function getTapId({ notification }: Notifications.NotificationResponse): string {
    // Pushes that replace each other share an identifier, but not a date.
    return `${notification.request.identifier}:${notification.date}`;
  }

  function deliverTap(response: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const tap = pushTapSchema.safeParse(response.notification.request.content.data).data;
    if (!tap || deliveredIds.has(getTapId(response))) return;
    deliveredIds.add(getTapId(response));
    listener(tap);
  }

  async function deliverLaunchTap(): Promise<void> {
    const previousId = await AsyncStorage.getItem(LAUNCH_TAP_ID_KEY);
    const response = Notifications.getLastNotificationResponse();
    if (!isSubscribed || !response || getTapId(response) === previousId) return;
    deliverTap(response);
    await AsyncStorage.setItem(LAUNCH_TAP_ID_KEY, getTapId(response));
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(deliverTap);
  void deliverLaunchTap();
  return () => {
    isSubscribed = false;
    subscription.remove();
  };
}
