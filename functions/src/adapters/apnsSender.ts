import type { ApnsClient } from "apns2";

import type { PushSender } from "./pushSender";

const INVALID_TOKEN_REASONS = ["Unregistered", "ExpiredToken", "BadDeviceToken"];

export interface ApnsSettings {
  teamId: string;
  keyId: string;
  /** The contents of the `.p8` key file. */
  signingKey: string;
  bundleId: string;
  /** "development" serves builds that are signed with a development profile. */
  environment: "production" | "development";
}

export function createApnsSender(settings: ApnsSettings): PushSender {
  // One client keeps the connection and the provider token, which APNs refuses to see renewed often.
  let client: ApnsClient | undefined;

  return {
    async send({ token, title, body, data }) {
      const apns = await import("apns2");
      client ??= new apns.ApnsClient({
        team: settings.teamId,
        keyId: settings.keyId,
        signingKey: settings.signingKey,
        defaultTopic: settings.bundleId,
        host: apns.Host[settings.environment],
      });
      const notification = new apns.Notification(token, {
        alert: { title, body },
        sound: "default",
        threadId: data.link,
        // On iOS, expo-notifications passes only the payload's `body` object to JavaScript.
        data: { body: data },
      });

      try {
        await client.send(notification);
        return "sent";
      } catch (error) {
        if (error instanceof apns.ApnsError && INVALID_TOKEN_REASONS.includes(error.reason)) {
          return "invalidToken";
        }
        throw error;
      }
    },
  };
}
