import type { PermissionControls, Unsubscribe } from "./common";

/** An APNs device token on iOS, and an FCM registration token on Android. */
export interface PushToken {
  platform: "ios" | "android";
  token: string;
}

export interface PushTap {
  link: string;
  noticeId: string;
  recipientId: string;
}

export interface PushClient extends PermissionControls {
  /** Never prompts or rejects: null means no permission, or that the push service is unreachable. */
  getToken: () => Promise<PushToken | null>;
  subscribeToTokenChanges: (listener: (token: PushToken) => void) => Unsubscribe;
  /**
   * Stops delivery to this device until the next `getToken`, and dismisses the pushes on display.
   * Resolves promptly without a connection.
   */
  unregister: () => Promise<void>;
  /** Delivers each tap once, including one from before the subscription, as on a cold start. */
  subscribeToTaps: (listener: (tap: PushTap) => void) => Unsubscribe;
}
