import { useLiveQuery } from "@/context/useLiveQuery";
import { createMemberQuery } from "@/services/account/memberQueries";

/** `data` is null when no member has `memberId`. A deleted member keeps a tombstone. */
export function useMember(memberId: string) {
  return useLiveQuery(createMemberQuery(memberId));
}
