import { NavigationContainer } from "@react-navigation/native";
import { fireEvent, render, screen } from "@testing-library/react-native";

import { PhotoGrid } from "@/components/photos/PhotoGrid";

const PHOTO = { id: "a.jpg", isLocal: true, uri: "file:///a.jpg" };

function renderGrid(draftOverrides, props = {}) {
  const draft = { photos: [], isRestored: true, ...draftOverrides };
  render(<PhotoGrid draft={draft} sources={["camera"]} {...props} />, {
    wrapper: NavigationContainer,
  });
}

test("a denied camera offers to open the system settings", async () => {
  const openSettings = jest.fn();
  renderGrid({ isCameraDenied: true, openSettings });

  fireEvent.press(await screen.findByRole("button", { name: "Open Settings" }));

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test("an uploading photo shows its progress", async () => {
  const getUploadState = () => ({ status: "uploading", progress: 0.4 });
  renderGrid({ photos: [PHOTO] }, { getUploadState });

  expect(await screen.findByRole("progressbar")).toHaveAccessibilityValue({ now: 40 });
});

test("pressing a photo opens the viewer", async () => {
  renderGrid({ photos: [PHOTO] });

  fireEvent.press(await screen.findByRole("button", { name: "Photo 1" }));

  expect(await screen.findByRole("button", { name: "Close" })).toBeOnTheScreen();
});
