/** @jest-environment ./test/support/networkedNativeEnvironment.js */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { Linking, StyleSheet } from "react-native";

import {
  closeFirebase,
  findElement,
  launchApp,
  loadViewerData,
  runSteps,
  switchMember,
} from "../screens/nativeScenes";
import { getScenePath, SCENE_GROUPS } from "../screens/scenes";

const ARRANGE_TIMEOUT_MS = 180_000;

/** Jest lays nothing out, so long texts add nothing here, and it cannot shape the network. */
const NATIVE_GROUPS = SCENE_GROUPS.filter(
  ({ viewer, network }) => viewer !== "longest" && !network,
);

const consoleError = jest.spyOn(console, "error");
const consoleWarn = jest.spyOn(console, "warn");

/** Describes what a browser would draw correctly and a phone would not, within a host tree. */
function findNativeFaults({ type, props, children }) {
  const texts = (children ?? []).filter((child) => typeof child === "string");
  const elements = (children ?? []).filter((child) => typeof child !== "string");
  const { fontFamily, color } = StyleSheet.flatten(props.style) ?? {};
  const faults = elements.flatMap(findNativeFaults);
  if (props.className) faults.push(`${type} drops className "${props.className}"`);
  for (const text of texts) {
    if (type !== "Text") faults.push(`"${text}" is a child of ${type}`);
    else if (!fontFamily || !color) faults.push(`"${text}" has no fontFamily or no color`);
  }
  return faults;
}

function getFocusedRouteNames() {
  return screen.UNSAFE_root.findAll(
    ({ props }) => props.route && props.navigation?.isFocused(),
  ).map(({ props }) => props.route.name);
}

beforeEach(() => {
  // Snapshots arrive from the emulator at any time, so no `act` call can enclose them.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  consoleError.mockClear();
  consoleWarn.mockClear();
});

afterAll(closeFirebase);

describe.each(NATIVE_GROUPS)("the $name screens", (group) => {
  const scenes = Object.entries(group.scenes).filter(([, scene]) => !scene.isBrowserOnly);
  let links;

  beforeAll(async () => {
    const data = await loadViewerData(group.viewer);
    links = data.links;
    await AsyncStorage.clear();
    await switchMember(data.member);
  }, ARRANGE_TIMEOUT_MS);

  test.each(scenes)("%s renders with native styles", async (_name, scene) => {
    launchApp(getScenePath(scene, links));
    await runSteps(scene.steps);
    await findElement(scene.expected);
    await waitFor(() => expect(screen.queryAllByLabelText("Loading").length).toBe(0));

    expect(getFocusedRouteNames()).toContain(scene.route);
    expect([screen.toJSON()].flat().flatMap(findNativeFaults)).toEqual([]);
    expect([...consoleError.mock.calls, ...consoleWarn.mock.calls]).toEqual([]);
  });
});

describe("a visitor's link to a loan opens above the tabs after sign-in", () => {
  let member, links;

  beforeEach(async () => {
    ({ member, links } = await loadViewerData("everyday"));
    await AsyncStorage.clear();
    await switchMember(null);
  }, ARRANGE_TIMEOUT_MS);

  async function expectLoanAfterSignIn() {
    await runSteps(["Sign in", ["Email", member.email], ["Password", member.password], "Sign in"]);
    expect(await findElement("Record return")).toBeOnTheScreen();
    await runSteps(["Back"]);
    expect(await findElement("Quick actions")).toBeOnTheScreen();
  }

  test("when it launched the app", async () => {
    launchApp(links.activeLoan);

    await expectLoanAfterSignIn();
  });

  test("when the app was already open", async () => {
    launchApp("/");
    await findElement("Sign in");
    const [, handleLink] = jest.mocked(Linking.addEventListener).mock.lastCall;
    handleLink({ url: `overfence:/${links.activeLoan}` });

    await expectLoanAfterSignIn();
  });
});
