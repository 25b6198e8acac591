import { useQuery } from "@tanstack/react-query";

import { useAdapters } from "@/hooks/useAdapters";
import { useIsAppActive } from "@/hooks/useIsAppActive";

/** The status is read again on each return to the app, since system settings can change it. */
export function usePushPermission() {
  const { push } = useAdapters();
  const { data: status, refetch } = useQuery({
    queryKey: ["pushPermission"],
    queryFn: push.getPermission,
    enabled: useIsAppActive(),
  });

  async function requestPermission() {
    await push.requestPermission();
    await refetch();
  }

  return { status, requestPermission };
}
