import { useSession } from "@/context/SessionContext";
import { useLiveQuery } from "@/context/useLiveQuery";
import { createAccountQuery } from "@/services/core/currentMember";
import type { QueryResult } from "@/types/data";

export function useBlockedIds(): QueryResult<string[]> {
  const query = useLiveQuery(createAccountQuery(useSession().uid));
  return { ...query, data: query.data?.blockedIds };
}
