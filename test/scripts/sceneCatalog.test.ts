import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { SCENE_GROUPS } from "../screens/scenes";

const APP_DIRECTORY = path.join(__dirname, "../../src/app");
const SCREEN_PATTERN = /<\w+\.Screen\s+name="(\w+)"/g;

function readRouteNames() {
  return readdirSync(APP_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith(".tsx"))
    .map((fileName) => readFileSync(path.join(APP_DIRECTORY, fileName), "utf8"))
    .flatMap((source) => [...source.matchAll(SCREEN_PATTERN)].map(([, name]) => name));
}

test("every route has a scene", () => {
  const scenes = SCENE_GROUPS.flatMap((group) => Object.values(group.scenes));
  const screenRouteNames = readRouteNames().filter((name) => name !== "Tabs");

  expect(new Set(scenes.flatMap(({ route }) => route ?? []))).toEqual(new Set(screenRouteNames));
});
