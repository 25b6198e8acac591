import type { ApnsClient } from "apns2";
import { retry } from "es-toolkit";

import type { PushSender } from "./pushSender";

const INVALID_TOKEN_REASONS = ["Unregistered", "ExpiredToken", "BadDeviceToken"];
/** The client renews the provider token or the connection for its next request. */
const STALE_SESSION_REASONS = ["ExpiredProviderToken", "IdleTimeout"];
const RETRYABLE_STATUS_CODES = [429, 500, 503];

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
  // APNs rejects provider tokens that are renewed more than once in 20 minutes.
  let cachedClient: ApnsClient | undefined;

  return {
    async send({ token, title, body, data, expiresAt }) {
      const apns = await import("apns2");
      const client = (cachedClient ??= new apns.ApnsClient({
        team: settings.teamId,
        keyId: settings.keyId,
        signingKey: settings.signingKey,
        defaultTopic: settings.bundleId,
        host: apns.Host[settings.environment],
      }));
      const notification = new apns.Notification(token, {
        alert: { title, body },
        sound: "default",
        threadId: data.link,
        // A retry replaces the first attempt's alert, in case that one did arrive.
        collapseId: data.noticeId,
        expiration: expiresAt,
        // On iOS, expo-notifications passes only the payload's `body` object to JavaScript.
        data: { body: data },
      });

      try {
        await retry(() => client.send(notification), {
          retries: 1,
          // APNs may have closed the connection while the function's instance was idle.
          shouldRetry: (error) =>
            !(error instanceof apns.ApnsError) || STALE_SESSION_REASONS.includes(error.reason),
        });
        return "sent";
      } catch (error) {
        if (!(error instanceof apns.ApnsError)) throw error;
        if (INVALID_TOKEN_REASONS.includes(error.reason)) return "invalidToken";
        if (RETRYABLE_STATUS_CODES.includes(error.statusCode)) return "unavailable";
        throw error;
      }
    },
  };
}
