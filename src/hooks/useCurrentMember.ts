import { use } from "react";

import type { Account } from "@domain/members/account";
import type { Member } from "@domain/members/member";

import { MemberContext, type AuthState } from "@/context/MemberContext";

export function useAuthState(): AuthState {
  return use(MemberContext);
}

export function useCurrentMember(): { member: Member; account: Account } {
  const authState = useAuthState();
  if (authState.status !== "active") {
    throw new Error(`useCurrentMember requires the status "active", got "${authState.status}".`);
  }
  return authState;
}
