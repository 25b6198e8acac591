import { act, renderHook } from "@testing-library/react-native";

import { useImageRetry } from "@/components/ui/useImageRetry";
import { useIsOnline } from "@/hooks/useIsOnline";

jest.mock("@/hooks/useIsOnline", () => ({ useIsOnline: jest.fn() }));
jest.useFakeTimers();

function renderFailedImage({ isOnline }) {
  useIsOnline.mockReturnValue(isOnline);
  const hook = renderHook(useImageRetry);
  act(hook.result.current.handleError);
  act(() => jest.runOnlyPendingTimers());
  return hook;
}

test("a failed image is retried while online", () => {
  const { result } = renderFailedImage({ isOnline: true });

  expect(result.current.retryCount).toBe(1);
});

test("an image that failed offline is retried only after reconnecting", () => {
  const { result, rerender } = renderFailedImage({ isOnline: false });
  expect(result.current.retryCount).toBe(0);

  useIsOnline.mockReturnValue(true);
  rerender();
  act(() => jest.runOnlyPendingTimers());

  expect(result.current.retryCount).toBe(1);
});
