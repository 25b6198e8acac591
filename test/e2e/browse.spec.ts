import { range, sortBy } from "es-toolkit";

import { getDestinationPoint } from "@domain/common/geo";

import { expect, getButton, getField, getText, setOffline, test } from "../support/browser";
import { createToolsAround, getToolButton, scrollUntilVisible } from "../support/discovery";
import { createMember } from "../support/members";
import { createTool } from "../support/tools";

test("Home lists tools nearest first and pages as it scrolls", async ({ server, openApp }) => {
  await createToolsAround(
    server,
    range(34, 0, -1).map((rank) => ({ name: `Clamp ${rank}`, distanceKm: rank / 10 })),
  );
  const page = await openApp(await createMember(server));

  await expect(getToolButton(page, "Clamp").first()).toHaveAccessibleName(
    /^Clamp 1, Available, 0.1 km/,
  );
  await scrollUntilVisible(page, getToolButton(page, "Clamp 34"));
});

test("a category chip filters the list", async ({ server, openApp }) => {
  await createToolsAround(server, [
    { name: "Leaf Rake", category: "garden", distanceKm: 2 },
    { name: "Hammer Drill", category: "power", distanceKm: 1 },
  ]);
  const page = await openApp(await createMember(server));
  await expect(getToolButton(page, "Hammer Drill")).toBeVisible();

  await page.getByRole("radio", { name: "Garden" }).click();

  await expect(getToolButton(page, "Hammer Drill")).toBeHidden();
  await expect(getToolButton(page, "Leaf Rake")).toBeVisible();
});

test("a member's own tools join Home, marked, once a neighbor lists one", async ({
  server,
  openApp,
}) => {
  const member = await createMember(server);
  await createTool(server, member, { name: "Mallet" });
  const page = await openApp(member);
  await expect(getText(page, "No tools nearby yet")).toBeVisible();

  await createToolsAround(server, [{ name: "Leaf Rake", distanceKm: 1 }]);

  await expect(getToolButton(page, "Mallet, Available, Yours")).toBeVisible();
});

test("an empty Home offers a wider radius, which is remembered", async ({ server, openApp }) => {
  await createToolsAround(server, [{ name: "Tiller", distanceKm: 8 }]);
  const member = await createMember(server);
  const page = await openApp(member);
  await expect(getText(page, "No tools nearby yet")).toBeVisible();

  await getButton(page, "Look within 10 km").click();
  await expect(getToolButton(page, "Tiller")).toBeVisible();

  const secondDevice = await openApp(member);
  await expect(getToolButton(secondDevice, "Tiller")).toBeVisible();
});

test("distance is from the device when permitted, until the member picks home", async ({
  server,
  openApp,
}) => {
  await createToolsAround(server, [{ name: "Tiller", distanceKm: 4 }]);
  const { lat, lng } = getDestinationPoint(server.neighborhood.center, 3, 0);
  const page = await openApp(await createMember(server), {
    permissions: ["geolocation"],
    geolocation: { latitude: lat, longitude: lng },
  });
  await expect(getToolButton(page, "Tiller, Available, 1 km")).toBeVisible();

  await getButton(page, "Within 5 km of your location. Change distance").click();
  await page.getByRole("radio", { name: "My home" }).click();
  await getButton(page, "Done").click();

  await expect(getToolButton(page, "Tiller, Available, 4 km")).toBeVisible();
});

test("fifteen tools on one point stay reachable on the map", async ({ server, openApp }) => {
  const { tools } = await createToolsAround(
    server,
    range(10, 25).map((number) => ({ name: `Clamp ${number}`, distanceKm: 2 })),
  );
  const page = await openApp(await createMember(server));
  await page.getByRole("tab", { name: "Map" }).click();

  await getButton(page, "15 tools").click();
  // Tools at the same distance are ordered by id.
  const lastToolButton = getToolButton(page, sortBy(tools, ["id"]).at(-1).name);
  await scrollUntilVisible(page, lastToolButton);
  await lastToolButton.click();

  await expect(getButton(page, "List a tool to unlock")).toBeVisible();
});

test("panning the map loads tools beyond the radius", async ({ server, openApp }) => {
  await createToolsAround(server, [{ name: "Tiller", distanceKm: 9, bearing: 90 }]);
  const page = await openApp(await createMember(server));
  await page.getByRole("tab", { name: "Map" }).click();
  await expect(getText(page, "No tools nearby yet")).toBeVisible();

  await page.mouse.move(340, 420);
  await page.mouse.down();
  await page.mouse.move(40, 420, { steps: 10 });
  // Ending with slow steps keeps the map from coasting past the tool.
  await page.mouse.move(30, 420, { steps: 20 });
  await page.mouse.up();

  await expect(getButton(page, "Tiller, 9 km")).toBeVisible();
});

test("a paused tool leaves the open search, map and list", async ({ server, openApp }) => {
  const { owner, tools } = await createToolsAround(server, [
    { name: "Froe", distanceKm: 2 },
    { name: "Tiller", distanceKm: 2, bearing: 180 },
  ]);
  const page = await openApp(await createMember(server));
  await page.getByRole("tab", { name: "Map" }).click();
  await expect(getButton(page, "Froe, 2 km")).toBeVisible();
  await getButton(page, "Search tools").click();
  await getField(page, "Search tools").fill("froe");
  await expect(getToolButton(page, "Froe, 2 km, zip")).toBeVisible();

  await server.runCommand(owner, "setToolPaused", { toolId: tools[0].id, paused: true });

  await expect(getText(page, "No matches for “froe”")).toBeVisible();
  await getButton(page, "Back").click();
  await expect(getButton(page, "Tiller, 2 km")).toBeVisible();
  await expect(getToolButton(page, "Froe")).toBeHidden();
  await page.getByRole("tab", { name: "List" }).click();
  await expect(getToolButton(page, "Tiller, Available")).toBeVisible();
  await expect(getToolButton(page, "Froe")).toBeHidden();
});

test("after an offline start, Home and Search show cached tools", async ({ server, openApp }) => {
  await createToolsAround(server, [{ name: "Tile Saw", distanceKm: 1 }]);
  const page = await openApp(await createMember(server));
  await expect(getToolButton(page, "Tile Saw")).toBeVisible();

  await setOffline(page, true);
  await page.reload();

  await expect(getToolButton(page, "Tile Saw")).toBeVisible();
  await getButton(page, "Search tools").click();
  await getField(page, "Search tools").fill("wet saws");
  await expect(getText(page, "searches only the tools saved on your phone")).toBeVisible();
  await expect(getToolButton(page, "Tile Saw")).toBeVisible();
});
