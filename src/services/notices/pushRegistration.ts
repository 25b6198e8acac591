import { noop, withTimeout } from "es-toolkit";

import { pushTokenSchema, type PushToken } from "@domain/notices/pushToken";

import type { Services } from "../core/services";
import type { Session } from "../core/session";

const STORAGE_KEY = "pushToken";
const UNREGISTER_TIMEOUT_MS = 3000;

export async function registerPush(services: Services, session: Session, pushToken: PushToken) {
  await session.storage.write(STORAGE_KEY, pushToken);
  await services.api.runCommand("registerPushToken", pushToken, services.createId());
}

/**
 * Never rejects. When the server is unreachable, the device still stops accepting pushes, and the
 * server drops the token once it is reported invalid or another member registers it.
 */
export async function unregisterPush(services: Services, session: Session): Promise<void> {
  const { adapters, api, createId, reportError } = services;
  const pushToken = session.storage.read(STORAGE_KEY, pushTokenSchema);
  await adapters.push.unregister().catch(reportError);
  if (!pushToken) return;
  await withTimeout(
    () => api.runCommand("unregisterPushToken", pushToken, createId()),
    UNREGISTER_TIMEOUT_MS,
  ).catch(noop);
}
