import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { photoPicker } from "@platform/photoPicker";

jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", WEBP: "webp" },
}));

const release = jest.fn();

/** Decodes every photo to `decodedSize`. A saved URI names its source, size and format. */
function mockDecoder(decodedSize) {
  ImageManipulator.manipulate.mockImplementation((uri) => {
    const createContext = ({ width, height }) => ({
      release,
      resize: createContext,
      renderAsync: async () => ({
        width,
        height,
        release,
        saveAsync: async ({ format }) => ({ uri: `${uri}-${width}x${height}.${format}` }),
      }),
    });
    return createContext(decodedSize);
  });
}

function createResult(...assets) {
  return { canceled: false, assets };
}

beforeEach(() => {
  jest.clearAllMocks();
  mockDecoder({ width: 800, height: 600 });
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test("sizes a photo by its decoded pixels when the camera swaps width and height", async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue(
    createResult({ uri: "a", width: 1800, height: 1200 }),
  );
  mockDecoder({ width: 1200, height: 1800 });

  expect(await photoPicker.takePhoto()).toEqual({ status: "picked", uris: ["a-1067x1600.jpeg"] });
});

test.each([
  [4032, 3024, "1600x1200"],
  [640, 480, "640x480"],
  [8000, 2, "1600x1"],
])("saves a %i by %i photo as %s", async (width, height, expectedSize) => {
  ImagePicker.launchCameraAsync.mockResolvedValue(createResult({ uri: "a" }));
  mockDecoder({ width, height });

  expect((await photoPicker.takePhoto()).uris).toEqual([`a-${expectedSize}.jpeg`]);
});

test.each([
  ["image/heic", "jpeg"],
  ["image/png", "webp"],
])("saves %s as %s", async (mimeType, expectedFormat) => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(createResult({ uri: "a", mimeType }));

  expect((await photoPicker.pickFromLibrary(1)).uris).toEqual([`a-800x600.${expectedFormat}`]);
});

test("releases the context and both bitmaps", async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue(createResult({ uri: "a" }));
  await photoPicker.takePhoto();

  expect(release).toHaveBeenCalledTimes(3);
});

test("does not open the camera without permission", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoPicker.takePhoto()).toEqual({ status: "denied" });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test("reports a storage permission denied as the camera opens", async () => {
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: "ERR_USER_REJECTED_PERMISSIONS" });

  expect(await photoPicker.takePhoto()).toEqual({ status: "denied" });
});

test("reports a dismissed picker as cancelled", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickFromLibrary(5)).toEqual({ status: "cancelled" });
});

test("keeps to maxCount when the picker ignores its selection limit", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(
    createResult({ uri: "a" }, { uri: "b" }, { uri: "c" }),
  );

  expect((await photoPicker.pickFromLibrary(2)).uris).toEqual(["a-800x600.jpeg", "b-800x600.jpeg"]);
});

test("names a file that cannot be decoded", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(
    createResult({ uri: "a", fileName: "saw.dng" }),
  );
  ImageManipulator.manipulate.mockReturnValue({
    release,
    renderAsync: () => Promise.reject(new Error()),
  });

  await expect(photoPicker.pickFromLibrary(1)).rejects.toThrow("We couldn't open saw.dng.");
});

test("keeps the other files when one cannot be decoded", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(
    createResult({ uri: "a", fileName: "saw.dng" }, { uri: "b" }),
  );
  ImageManipulator.manipulate.mockReturnValueOnce({
    release,
    renderAsync: () => Promise.reject(new Error()),
  });

  expect(await photoPicker.pickFromLibrary(2)).toMatchObject({
    uris: ["b-800x600.jpeg"],
    error: { message: expect.stringContaining("saw.dng") },
  });
});

test("recovers the photo taken while the app was killed", async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(createResult({ uri: "a" }));

  expect(await photoPicker.getPendingPhotos()).toEqual(["a-800x600.jpeg"]);
});

test.each([null, { code: "ERR_FAILED", message: "Failed" }])(
  "recovers nothing from %j",
  async (result) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await photoPicker.getPendingPhotos()).toEqual([]);
  },
);
