import { useEffect, useState } from "react";

import { useIsOnline } from "@/hooks/useIsOnline";

const RETRY_BASE_DELAY_MS = 2000;

/**
 * Reloads a failed image with exponential backoff while online, which expo-image does not do.
 * Pass `retryCount` as the image's `key`, and `handleError` as its `onError`.
 */
export function useImageRetry() {
  const isOnline = useIsOnline();
  const [retryCount, setRetryCount] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed || !isOnline) return;
    function retryLoad() {
      setHasFailed(false);
      setRetryCount(retryCount + 1);
    }
    const timer = setTimeout(retryLoad, RETRY_BASE_DELAY_MS * 2 ** retryCount);
    return () => clearTimeout(timer);
  }, [hasFailed, isOnline, retryCount]);

  return { retryCount, handleError: () => setHasFailed(true) };
}
