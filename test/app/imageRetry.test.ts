import { act, renderHook } from "@testing-library/react-native";

import { useImageRetry } from "@/components/ui/useImageRetry";

jest.useFakeTimers();

test("an image is retried once for each failure", () => {
  const { result } = renderHook(useImageRetry);

  act(result.current.handleError);
  act(() => jest.runOnlyPendingTimers());
  act(() => jest.runOnlyPendingTimers());

  expect(result.current.retryCount).toBe(1);
});
