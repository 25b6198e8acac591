import { useServices } from "@/context/ServicesContext";
import { reauthenticate } from "@/services/account/auth";
import { showToast } from "@/utils/toast";

import { useCommand } from "../useCommand";
import { useSignOut } from "./useSignOut";

export function useDeleteAccount() {
  const { firebase } = useServices();
  const { mutateAsync: deleteAccount } = useCommand("deleteAccount");
  const { signOut } = useSignOut();

  return async (password: string) => {
    await reauthenticate(firebase.auth, password);
    await deleteAccount({});
    showToast("Your account was deleted", { body: "Thanks for being a good neighbor." });
    signOut();
  };
}
