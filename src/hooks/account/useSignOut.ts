import { useMutation } from "@tanstack/react-query";

import { useServices } from "@/context/ServicesContext";
import { useSession } from "@/context/SessionContext";
import { endSession } from "@/services/core/session";
import { showErrorToast } from "@/utils/toast";

import { useUnregisterPush } from "../notices/usePushRegistration";

export function useSignOut() {
  const services = useServices();
  const session = useSession();
  const unregisterPush = useUnregisterPush();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      await unregisterPush();
      await endSession(services, session);
    },
    onError: showErrorToast,
  });
  return { signOut: () => mutate(), isSigningOut: isPending };
}
