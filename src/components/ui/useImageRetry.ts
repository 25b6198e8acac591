import { useEffect, useState } from "react";

/** The delay grows linearly, so that a photo still loads soon after minutes offline. */
const RETRY_DELAY_STEP_MS = 2000;
const MAX_RETRY_COUNT = 30;

/**
 * Reloads the failed image at `url` with backoff, which expo-image does not do.
 * Pass `retryCount` as the image's `key`, and `handleError` as its `onError`.
 */
export function useImageRetry(url: string) {
  const firstAttempt = { url, retryCount: 0, hasFailed: false };
  const [lastAttempt, setLastAttempt] = useState(firstAttempt);
  // A recycled list row keeps its state when its `url` changes.
  const { retryCount, hasFailed } = lastAttempt.url === url ? lastAttempt : firstAttempt;

  useEffect(() => {
    if (!hasFailed || retryCount >= MAX_RETRY_COUNT) return;
    const retryLoad = () => setLastAttempt({ url, retryCount: retryCount + 1, hasFailed: false });
    const timer = setTimeout(retryLoad, RETRY_DELAY_STEP_MS * (retryCount + 1));
    return () => clearTimeout(timer);
  }, [url, hasFailed, retryCount]);

  return { retryCount, handleError: () => setLastAttempt({ url, retryCount, hasFailed: true }) };
}
