import { useSession } from "@/context/SessionContext";
import { createNeighborsQuery } from "@/services/tools/toolQueries";

import { usePagedQuery } from "../usePagedQuery";

export function useNeighbors() {
  const { uid } = useSession();
  return usePagedQuery((maxCount) => createNeighborsQuery(uid, maxCount));
}
