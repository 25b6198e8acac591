import { addMinutes } from "date-fns/addMinutes";
import fc from "fast-check";
import { geohashForLocation } from "geofire-common";

import { HOME_GEOHASH_LENGTH } from "@domain/members/account";
import { sosCommands } from "@domain/sos/commands";
import { getHomeCellCenter } from "@domain/sos/homeCell";
import { formatTimeLeft } from "@domain/sos/timeLeft";

test("two homes have the same cell center exactly when they have the same geohash", () => {
  const getGeohash = ({ lat, lng }) => geohashForLocation([lat, lng], HOME_GEOHASH_LENGTH);
  const generateDegrees = (max) =>
    fc.integer({ min: -max * 1e6, max: max * 1e6 }).map((microdegrees) => microdegrees / 1e6);
  const points = fc.record({ lat: generateDegrees(80), lng: generateDegrees(179) });
  const offsets = fc.record({ lat: generateDegrees(0.001), lng: generateDegrees(0.001) });

  fc.assert(
    fc.property(points, offsets, (first, offset) => {
      const second = { lat: first.lat + offset.lat, lng: first.lng + offset.lng };
      const [firstCenter, secondCenter] = [first, second].map(getHomeCellCenter);
      expect(JSON.stringify(firstCenter) === JSON.stringify(secondCenter)).toBe(
        getGeohash(first) === getGeohash(second),
      );
    }),
  );
});

test.each([
  [0.5, "1 min"],
  [59, "59 min"],
  [60, "1 hr"],
  [239, "4 hr"],
  [1440, "24 hr"],
])("%d minutes left reads as %s", (minuteCount, expected) => {
  const now = new Date("2030-06-01T17:00:00Z");
  expect(formatTimeLeft(addMinutes(now, minuteCount), now)).toBe(expected);
});

test.each([
  ["a blank title", { title: "  " }, "Say what you need."],
  ["a title of 81 characters", { title: "a".repeat(81) }, "Keep this to 80 characters or fewer."],
  [
    "details of 501 characters",
    { details: "a".repeat(501) },
    "Keep this to 500 characters or fewer.",
  ],
  ["0 hours", { hours: 0 }, "Choose 1 to 24 hours."],
  ["1.5 hours", { hours: 1.5 }, "Choose 1 to 24 hours."],
  ["25 hours", { hours: 25 }, "Choose 1 to 24 hours."],
])("sendSos rejects %s", (_description, overrides, expectedMessage) => {
  const { error } = sosCommands.sendSos.input.safeParse({
    title: "Ladder",
    hours: 1,
    ...overrides,
  });
  expect(error.issues[0].message).toBe(expectedMessage);
});
