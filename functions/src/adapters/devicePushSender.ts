import { createApnsSender, type ApnsSettings } from "./apnsSender";
import { fcmSender } from "./fcmSender";
import type { PushSender } from "./pushSender";

/** The production `PushSender`: routes each push to the service of its platform. */
export function createDevicePushSender(apnsSettings: ApnsSettings): PushSender {
  const senders = { android: fcmSender, ios: createApnsSender(apnsSettings) };
  return { send: (push) => senders[push.platform].send(push) };
}
