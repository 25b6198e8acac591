import type { Credentials } from "@domain/members/credentials";

import { useServices } from "@/context/ServicesContext";
import { signIn } from "@/services/account/auth";

export function useSignIn() {
  const { firebase } = useServices();
  return (credentials: Credentials) => signIn(firebase.auth, credentials);
}
