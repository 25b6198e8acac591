import fc from "fast-check";

import { getDestinationPoint, getDistanceKm } from "@domain/common/geo";
import { generatePublicPoint, isHomeMove } from "@domain/members/home";

const HOME = { lat: 45.48, lng: -122.64 };
const PUBLIC_POINT = getDestinationPoint(HOME, 0.3, 0);

const getPointNorthOfHome = (distanceKm) => getDestinationPoint(HOME, distanceKm, 0);
const createAccount = ({ lat, lng }) => ({ homeLat: lat, homeLng: lng, publicPoint: PUBLIC_POINT });

it("generates a public point 200 to 400 m from any home", () => {
  const homeArbitrary = fc.record({
    lat: fc.double({ min: -15, max: 72, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  const randomArbitrary = fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true });
  fc.assert(
    fc.property(homeArbitrary, randomArbitrary, (home, random) => {
      const publicPoint = generatePublicPoint(home, () => random);
      const distanceMeters = Math.round(getDistanceKm(home, publicPoint) * 1000);
      expect(distanceMeters).toBeGreaterThanOrEqual(200);
      expect(distanceMeters).toBeLessThanOrEqual(400);
    }),
  );
});

it.each([
  ["a 100 m correction", 0, -0.1, false],
  ["a 200 m move", 0, -0.2, true],
  ["corrections that drift away from the public point", -0.2, -0.3, true],
  ["corrections that reach the public point", 0.2, 0.3, true],
])("classifies %s", (_, previousKm, nextKm, expected) => {
  const account = createAccount(getPointNorthOfHome(previousKm));
  expect(isHomeMove(account, getPointNorthOfHome(nextKm))).toBe(expected);
});
