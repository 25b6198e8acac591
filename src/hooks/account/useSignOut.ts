import { useMutation } from "@tanstack/react-query";

import { useServices } from "@/context/ServicesContext";
import { useSession } from "@/context/SessionContext";
import { endSession } from "@/services/core/session";
import { showErrorToast } from "@/utils/toast";

export function useSignOut() {
  const services = useServices();
  const session = useSession();
  return useMutation({
    async mutationFn() {
      await endSession(services, session);
    },
    onError: showErrorToast,
  });
}
