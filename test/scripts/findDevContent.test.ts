import { PROJECT_ID } from "../../dev/runtime/environment";
import { TEST_PASSWORD } from "../../dev/testLogins";
import { findDevContent } from "../../scripts/native/findDevContent";

const emptyBundle = Buffer.alloc(0);

test.each(["dev/adapters/index.ts", "node_modules/leaflet/dist/leaflet.js"])(
  "reports the file %s",
  (path) => {
    expect(findDevContent(emptyBundle, [{ path, content: "" }])).toEqual([path]);
  },
);

test.each(["127.0.0.1", "connectAuthEmulator"])("reports %s in the app's source", (text) => {
  const sources = [{ path: "src/App.tsx", content: `use("${text}")` }];

  expect(findDevContent(emptyBundle, sources)).toEqual([`${text} in src/App.tsx`]);
});

test.each([PROJECT_ID, TEST_PASSWORD])("reports %s anywhere in the bundle", (value) => {
  expect(findDevContent(Buffer.from(`\0${value}\0`), [])).toEqual([value]);
});

test("accepts a library that mentions localhost", () => {
  const sources = [{ path: "node_modules/react-native/dev/server.js", content: "localhost" }];

  expect(findDevContent(emptyBundle, sources)).toEqual([]);
});
