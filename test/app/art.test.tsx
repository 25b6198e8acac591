import { render, screen } from "@testing-library/react-native";
import LottieView from "lottie-react-native";
import { useReducedMotion } from "react-native-reanimated";

import { Celebration } from "@/components/art/Celebration";
import { Illustration } from "@/components/art/Illustration";

jest.mock("react-native-reanimated", () => ({ useReducedMotion: jest.fn() }));

test("a celebration plays once by default", () => {
  jest.mocked(useReducedMotion).mockReturnValue(false);

  render(<Celebration name="toolListed" size={104} />);

  expect(screen.UNSAFE_getByType(LottieView).props).toMatchObject({ autoPlay: true, loop: false });
});

test("a celebration does not play when reduced motion is enabled", () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);

  render(<Celebration name="handoffComplete" size={72} />);

  expect(screen.UNSAFE_getByType(LottieView).props.autoPlay).toBe(false);
});

test("an illustration is hidden from screen readers", () => {
  render(<Illustration name="discover" width={200} />);

  expect(screen.root).toHaveProp("aria-hidden", true);
});
