import { withTimeout } from "es-toolkit";
import * as Location from "expo-location";

import type { LocationProvider } from "@/types/adapters";
import type { GeoPoint } from "@domain/common/geo";

const POSITION_TIMEOUT_MS = 10_000;
const RECENT_POSITION: Location.LocationLastKnownOptions = {
  maxAge: 60_000,
  requiredAccuracy: 100,
};

async function readPosition(): Promise<GeoPoint | null> {
  const { granted } = await Location.getForegroundPermissionsAsync();
  if (!granted) return null;
  const { coords } =
    (await Location.getLastKnownPositionAsync(RECENT_POSITION)) ??
    (await Location.getCurrentPositionAsync({ mayShowUserSettingsDialog: false }));
  return { lat: coords.latitude, lng: coords.longitude };
}

export const location: LocationProvider = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  getPosition: () => withTimeout(readPosition, POSITION_TIMEOUT_MS).catch(() => null),
};
