import { useEffect, useState } from "react";

/** The delay grows linearly, so that a photo still loads soon after minutes offline. */
const RETRY_DELAY_STEP_MS = 2000;

/**
 * Reloads a failed image with backoff, which expo-image does not do.
 * Pass `retryCount` as the image's `key`, and `handleError` as its `onError`.
 */
export function useImageRetry() {
  const [retryCount, setRetryCount] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) return;
    function retryLoad() {
      setHasFailed(false);
      setRetryCount(retryCount + 1);
    }
    const timer = setTimeout(retryLoad, RETRY_DELAY_STEP_MS * (retryCount + 1));
    return () => clearTimeout(timer);
  }, [hasFailed, retryCount]);

  return { retryCount, handleError: () => setHasFailed(true) };
}
