import { useQuery } from "@tanstack/react-query";

import { geoPointSchema, getDistanceKm, type GeoPoint } from "@domain/common/geo";
import { getHomePoint } from "@domain/members/account";
import type { Preferences } from "@domain/members/preferences";

import { useAdapters } from "../useAdapters";
import { useCurrentMember } from "../useCurrentMember";
import { useIsAppActive } from "../useIsAppActive";
import { usePreferences } from "../usePreferences";
import { useStoredState } from "../useStoredState";

export interface Origin {
  kind: Preferences["distanceOrigin"];
  point: GeoPoint;
}

/** A smaller change is GPS noise, and would only repeat the queries. */
const MIN_MOVE_KM = 0.05;
const POSITION_STALE_MS = 60_000;

/** The point that distances are measured from. It never waits for the device's position. */
export function useOrigin() {
  const { location } = useAdapters();
  const { member, account } = useCurrentMember();
  const isDevicePreferred = usePreferences().preferences.distanceOrigin === "device";
  const isAppActive = useIsAppActive();
  const [storedPosition, storePosition] = useStoredState("devicePosition", geoPointSchema);

  const { data: position, refetch: refreshPosition } = useQuery({
    queryKey: [member.id, "devicePosition"],
    enabled: isDevicePreferred && isAppActive,
    initialData: storedPosition,
    initialDataUpdatedAt: 0,
    staleTime: POSITION_STALE_MS,
    async queryFn({ client, queryKey }): Promise<GeoPoint | null> {
      const current = await location.getPosition();
      const previous = client.getQueryData<GeoPoint | null>(queryKey);
      if (current && previous && getDistanceKm(previous, current) < MIN_MOVE_KM) return previous;
      storePosition(current ?? undefined);
      return current;
    },
  });

  const origin: Origin =
    isDevicePreferred && position
      ? { kind: "device", point: position }
      : { kind: "home", point: getHomePoint(account) };
  return { origin, refreshPosition };
}
