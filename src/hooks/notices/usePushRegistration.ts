import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import type { PushToken } from "@domain/notices/pushToken";

import { useServices } from "@/context/ServicesContext";
import { useSession } from "@/context/SessionContext";
import { useIsAppActive } from "@/hooks/useIsAppActive";
import { useIsOnline } from "@/hooks/useIsOnline";
import { registerPush, unregisterPush } from "@/services/notices/pushRegistration";
import { isExpectedError } from "@/utils/errors";

import { usePushPermission } from "./usePushPermission";

const REGISTER_RETRY_COUNT = 2;

/** Registers each device token once per session. A failure is retried on resume or reconnection. */
export function usePushRegistration(): void {
  const services = useServices();
  const session = useSession();
  const { status } = usePushPermission();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const submittedToken = useRef<string>(undefined);

  const { mutate } = useMutation({
    mutationFn: (pushToken: PushToken) => registerPush(services, session, pushToken),
    retry: (failureCount, error) => !isExpectedError(error) && failureCount < REGISTER_RETRY_COUNT,
    onError() {
      submittedToken.current = undefined;
    },
  });

  useEffect(() => {
    if (status !== "granted" || !isOnline || !isAppActive) return;
    function submitToken(pushToken: PushToken | null) {
      if (!pushToken || pushToken.token === submittedToken.current) return;
      submittedToken.current = pushToken.token;
      mutate(pushToken);
    }
    void services.adapters.push.getToken().then(submitToken);
    return services.adapters.push.subscribeToTokenChanges(submitToken);
  }, [status, isOnline, isAppActive, services, mutate]);
}

/** Returns the function to await before signing out. */
export function useUnregisterPush(): () => Promise<void> {
  const services = useServices();
  const session = useSession();
  return () => unregisterPush(services, session);
}
