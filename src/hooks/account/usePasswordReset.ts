import type { ResetConfirmation } from "@domain/members/credentials";

import { useServices } from "@/context/ServicesContext";

export function usePasswordReset() {
  const { api } = useServices();
  return {
    requestResetCode: (email: string) => api.callFunction("requestResetCode", { email }),
    confirmReset: (confirmation: ResetConfirmation) =>
      api.callFunction("confirmReset", confirmation),
  };
}
