import * as Location from "expo-location";

import { location } from "@platform/location";

jest.mock("expo-location");

const position = { coords: { latitude: 45.48, longitude: -122.64 } };
const expectedPoint = { lat: 45.48, lng: -122.64 };

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: "granted", granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue(position);
});

test("reads the permission without prompting", async () => {
  expect(await location.getPermission()).toBe("granted");
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test("reports a denied prompt", async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: "denied" });

  expect(await location.requestPermission()).toBe("denied");
});

test("returns the current position", async () => {
  expect(await location.getPosition()).toEqual(expectedPoint);
});

test("reuses a recent position", async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(position);

  expect(await location.getPosition()).toEqual(expectedPoint);
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test("returns null without permission", async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: "denied", granted: false });

  expect(await location.getPosition()).toBeNull();
});

test("returns null when location services are off", async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error("Location services are disabled"));

  expect(await location.getPosition()).toBeNull();
});

test("returns null after 10 seconds without a position", async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const result = location.getPosition();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toBeNull();
});
