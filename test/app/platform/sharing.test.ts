import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { captureRef } from "react-native-view-shot";

import { sharing } from "@platform/sharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

const calendarFile = { fileName: "loan.ics", mimeType: "text/calendar", content: "first" };

test("shares text through the system sheet", async () => {
  jest.spyOn(Share, "share").mockResolvedValue({ action: Share.dismissedAction });
  await sharing.shareText("Join me");

  expect(Share.share).toHaveBeenCalledWith({ message: "Join me" });
});

test.each(["/tmp/card.png", "file:///tmp/card.png"])(
  "shares the capture %s as a file URL",
  async (location) => {
    captureRef.mockResolvedValue(location);
    await sharing.shareViewAsImage({ current: {} });

    expect(shareAsync).toHaveBeenLastCalledWith("file:///tmp/card.png", { mimeType: "image/png" });
  },
);

test("replaces an earlier file of the same name", async () => {
  await sharing.shareTextFile(calendarFile);
  await sharing.shareTextFile({ ...calendarFile, content: "second" });

  expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe("second");
});

test("removes path separators from a file name", async () => {
  await sharing.shareTextFile({ ...calendarFile, fileName: "Wet/dry vacuum.ics" });

  expect(new File(shareAsync.mock.lastCall[0]).name).toBe("Wet-dry-vacuum.ics");
});
