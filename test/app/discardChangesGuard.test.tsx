import {
  createNavigationContainerRef,
  NavigationContainer,
  StackActions,
} from "@react-navigation/native";
import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { DiscardChangesGuard } from "@/app/navigation/DiscardChangesGuard";
import { Stack } from "@/app/navigation/stack";
import { extendStackRouter } from "@/app/navigation/stackRouter";

const navigationRef = createNavigationContainerRef();
const EmptyScreen = () => null;
const ChangedForm = () => <DiscardChangesGuard hasChanges />;

describe("returning to the tabs from a screen above a changed form", () => {
  beforeEach(() => {
    const routes = [
      { name: "Tabs" },
      { name: "Rate", params: { loanId: "1" } },
      { name: "Outbox" },
    ];
    render(
      <NavigationContainer ref={navigationRef} initialState={{ routes }}>
        <Stack.Navigator UNSTABLE_router={extendStackRouter}>
          <Stack.Screen name="Tabs" component={EmptyScreen} />
          <Stack.Screen name="Rate" component={ChangedForm} />
          <Stack.Screen name="Outbox" component={EmptyScreen} />
        </Stack.Navigator>
      </NavigationContainer>,
    );
    act(() => navigationRef.dispatch(StackActions.popTo("Tabs")));
  });

  test.each([
    ["Keep editing", "Rate"],
    ["Discard", "Tabs"],
  ])("%s ends on %s", (label, expectedRouteName) => {
    fireEvent.press(screen.getByRole("button", { name: label }));

    expect(navigationRef.getCurrentRoute().name).toBe(expectedRouteName);
  });
});
