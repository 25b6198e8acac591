import { act, renderHook } from "@testing-library/react-native";

import { useImageRetry } from "@/components/ui/useImageRetry";

jest.useFakeTimers();

function renderFailingImage(failureCount) {
  const hook = renderHook(useImageRetry, { initialProps: "first.jpg" });
  for (let index = 0; index < failureCount; index += 1) {
    act(hook.result.current.handleError);
    act(() => jest.runOnlyPendingTimers());
  }
  return hook;
}

test("an image is retried once for each failure", () => {
  const { result } = renderFailingImage(1);

  act(() => jest.runOnlyPendingTimers());

  expect(result.current.retryCount).toBe(1);
});

test("an image that keeps failing is retried 30 times", () => {
  expect(renderFailingImage(40).result.current.retryCount).toBe(30);
});

test("a new URL resets the backoff", () => {
  const { result, rerender } = renderFailingImage(3);

  rerender("second.jpg");

  expect(result.current.retryCount).toBe(0);
});
