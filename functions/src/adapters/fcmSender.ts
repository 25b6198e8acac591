import type { PushSender } from "./pushSender";

/** The Admin SDK's code for FCM's UNREGISTERED reply. */
const UNREGISTERED_CODE = "messaging/registration-token-not-registered";

/** Sends through FCM's HTTP v1 API, with the credentials of the default Firebase app. */
export const fcmSender: PushSender = {
  async send({ token, title, body, data }) {
    const { FirebaseMessagingError, getMessaging } = await import("firebase-admin/messaging");
    try {
      await getMessaging().send({
        token,
        notification: { title, body },
        data,
        android: { priority: "high", notification: { channelId: "default", tag: data.noticeId } },
      });
      return "sent";
    } catch (error) {
      // INVALID_ARGUMENT can also mean a bad payload, so it does not invalidate the token.
      if (error instanceof FirebaseMessagingError && error.code === UNREGISTERED_CODE) {
        return "invalidToken";
      }
      throw error;
    }
  },
};
