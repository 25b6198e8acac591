import type { FirebaseMessagingError } from "firebase-admin/messaging";

import type { PushSender } from "./pushSender";

/** The Admin SDK's codes for QUOTA_EXCEEDED (429), INTERNAL (500) and UNAVAILABLE (503). */
const RETRYABLE_CODES = [
  "messaging/message-rate-exceeded",
  "messaging/internal-error",
  "messaging/server-unavailable",
];

/** INVALID_ARGUMENT also reports a bad payload, and the SDK drops the details that say which. */
function isInvalidTokenError({ code, message }: FirebaseMessagingError): boolean {
  return (
    code === "messaging/registration-token-not-registered" ||
    (code === "messaging/invalid-argument" && message.includes("registration token"))
  );
}

/** Sends through FCM's HTTP v1 API, with the credentials of the default Firebase app. */
export const fcmSender: PushSender = {
  async send({ token, title, body, data, expiresAt }) {
    const messaging = await import("firebase-admin/messaging");
    try {
      await messaging.getMessaging().send({
        token,
        notification: { title, body },
        data,
        android: {
          priority: "high",
          ttl: Math.max(0, expiresAt.getTime() - Date.now()),
          notification: { channelId: "default", tag: data.noticeId },
        },
      });
      return "sent";
    } catch (error) {
      if (!(error instanceof messaging.FirebaseMessagingError)) throw error;
      if (isInvalidTokenError(error)) return "invalidToken";
      if (RETRYABLE_CODES.includes(error.code)) return "unavailable";
      throw error;
    }
  },
};
