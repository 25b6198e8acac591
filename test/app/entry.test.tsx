import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { colorScheme } from "nativewind";
import { AppRegistry } from "react-native";

import { PLACEHOLDER_SETTINGS } from "../../scripts/native/placeholderSettings";

let Root;

beforeAll(() => {
  jest.useFakeTimers();
  globalThis.fetch = () => Promise.reject(new TypeError("Network request failed"));
  Object.assign(process.env, PLACEHOLDER_SETTINGS);
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  jest.requireActual("../../index");
  const [, getRoot] = registerComponent.mock.lastCall;
  Root = getRoot();
});

beforeEach(() => colorScheme.set("light"));

test("the production entry opens offline on Welcome with its native styles", async () => {
  render(<Root />);

  expect(await screen.findByRole("button", { name: "Next" })).toHaveStyle({
    minHeight: 56,
    borderRadius: 12,
    backgroundColor: "rgba(75, 208, 127, 1)",
  });
  expect(screen.getByText("Next")).toHaveStyle({ fontFamily: "Poppins_600SemiBold" });
});

test("native colors follow the color scheme", async () => {
  render(<Root />);
  const label = await screen.findByText("Skip");
  expect(label).toHaveStyle({ color: "rgba(21, 122, 67, 1)" });

  act(() => colorScheme.set("dark"));

  expect(label).toHaveStyle({ color: "rgba(111, 224, 156, 1)" });
});

test("a visitor can navigate to Sign in", async () => {
  render(<Root />);
  fireEvent.press(await screen.findByText("Sign in"));

  expect(await screen.findByLabelText("Password")).toBeOnTheScreen();
});
