import { NavigationContext } from "@react-navigation/native";
import { act, renderHook } from "@testing-library/react-native";
import { range } from "es-toolkit";

import { usePagedQuery } from "@/hooks/usePagedQuery";

jest.mock("@/context/useLiveQuery", () => ({
  useLiveQuery: ({ items }) => ({ data: items, status: "ready" }),
}));

const PAGE_SIZE = 5;

function renderPagedQuery({ isFocused }) {
  const navigation = { isFocused: () => isFocused };
  const createQuery = (maxCount) => ({ key: `items#${maxCount}`, items: range(maxCount) });
  return renderHook(() => usePagedQuery(createQuery, PAGE_SIZE), {
    wrapper: ({ children }) => <NavigationContext value={navigation}>{children}</NavigationContext>,
  });
}

test("a list on the focused screen loads another page", () => {
  const { result } = renderPagedQuery({ isFocused: true });

  act(() => result.current.loadMore());

  expect(result.current.data).toHaveLength(2 * PAGE_SIZE);
});

test("a list on a hidden screen loads no further page", () => {
  const { result } = renderPagedQuery({ isFocused: false });

  act(() => result.current.loadMore());

  expect(result.current.data).toHaveLength(PAGE_SIZE);
});
