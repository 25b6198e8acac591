import { createEvent } from "ics";

test("ics creates an event in a runtime without Web Crypto", () => {
  Object.defineProperty(globalThis, "crypto", { value: undefined, writable: true });
  jest.requireActual("@platform/polyfills");

  const { value } = createEvent({ title: "Pickup", start: [2030, 6, 5], duration: { hours: 1 } });

  expect(value).toContain("SUMMARY:Pickup");
});
