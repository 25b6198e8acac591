import fc from "fast-check";

import { formatDistance, getDestinationPoint, getDistanceKm } from "@domain/common/geo";

function createNumberArbitrary(min, max) {
  return fc.double({ min, max, noNaN: true });
}

test("getDestinationPoint lies at the given distance", () => {
  const originArbitrary = fc.record({
    lat: createNumberArbitrary(-80, 80),
    lng: createNumberArbitrary(-180, 180),
  });
  fc.assert(
    fc.property(
      originArbitrary,
      createNumberArbitrary(0, 500),
      createNumberArbitrary(0, 360),
      (origin, distanceKm, bearing) => {
        const destination = getDestinationPoint(origin, distanceKm, bearing);
        expect(getDistanceKm(origin, destination)).toBeCloseTo(distanceKm, 5);
      },
    ),
  );
});

test.each([
  [0, "km", "0.1 km"],
  [0.44, "km", "0.4 km"],
  [5, "mi", "3.1 mi"],
  [3921.4, "km", "3,921 km"],
])("formatDistance words %s km in %s", (distanceKm, unit, expectedText) => {
  expect(formatDistance(distanceKm, unit)).toBe(expectedText);
});
