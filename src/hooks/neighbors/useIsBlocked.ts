import { useCurrentMember } from "@/hooks/useCurrentMember";

/** Whether the signed-in member has blocked `memberId`. The reverse is private to that member. */
export function useIsBlocked(memberId: string): boolean {
  return useCurrentMember().account.blockedIds.includes(memberId);
}
