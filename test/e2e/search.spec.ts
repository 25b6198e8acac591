import { range } from "es-toolkit";

import { allowConsoleError, expect, getButton, getField, getText, test } from "../support/browser";
import {
  createToolsAround,
  getToolButton,
  openSearch,
  scrollUntilVisible,
} from "../support/discovery";
import { createMember } from "../support/members";
import { reserveNeighborhood } from "../support/neighborhoods";
import { createTool } from "../support/tools";

const COUNT_URL = /:runAggregationQuery/;

async function createToolInAnotherZip(server, name) {
  const neighborhood = await reserveNeighborhood(server.db);
  await createTool(server, await createMember({ ...server, neighborhood }), { name });
  return neighborhood.zip;
}

test("check 7: a search from another zip code shows the tool's zip code and pin", async ({
  server,
  openApp,
}) => {
  await createToolsAround(server, [{ name: "Leaf Rake", distanceKm: 0.5 }]);
  const zip = await createToolInAnotherZip(server, "Orbital Sander");

  const page = await openSearch(server, openApp, "sand");

  const result = getToolButton(page, "Orbital Sander").filter({ hasText: zip });
  await expect(result).toContainText(/\d km/);
  await expect(result.getByLabel("Pickup point of Orbital Sander")).toBeVisible();
});

test("the zip filter keeps only that zip code's matches", async ({ server, openApp }) => {
  await createToolsAround(server, [{ name: "Near Spokeshave", distanceKm: 0.5 }]);
  const zip = await createToolInAnotherZip(server, "Far Spokeshave");
  const page = await openSearch(server, openApp, "SPOKESHAVES");
  await expect(getText(page, "2 matches")).toBeVisible();

  await getButton(page, "Filter by zip code").click();
  await getField(page, "Zip code").fill(zip);

  await expect(getText(page, `1 match in ${zip}`)).toBeVisible();
  await expect(getToolButton(page, "Far Spokeshave")).toBeVisible();
});

test("a typo offers a spelling, which becomes a recent search", async ({ server, openApp }) => {
  await createToolsAround(server, [{ name: "Dethatcher", distanceKm: 1 }]);
  const page = await openSearch(server, openApp, "dethacher");

  await expect(getButton(page, "Did you mean “dethatcher”?")).toBeVisible();
  await expect(getButton(page, "Tell me when one is listed")).toBeHidden();
  await getButton(page, "Did you mean “dethatcher”?").click();
  await expect(getToolButton(page, "Dethatcher")).toBeVisible();

  await getButton(page, "Clear search").click();
  await expect(getButton(page, "dethatcher")).toBeVisible();
});

test("a slow answer does not replace a newer one", async ({ server, openApp }) => {
  await createToolsAround(server, [
    { name: "Gimlet", distanceKm: 1 },
    { name: "Drawknife", distanceKm: 1 },
  ]);
  const page = await openSearch(server, openApp, "");
  let delayedRoute;
  await page.route(COUNT_URL, (route) => {
    if (delayedRoute || !route.request().postData().includes("gimlet")) return route.continue();
    delayedRoute = route;
  });
  await getField(page, "Search tools").fill("gimlet");
  await expect.poll(() => delayedRoute !== undefined).toBe(true);
  await getField(page, "Search tools").fill("drawknife");
  await expect(getToolButton(page, "Drawknife")).toBeVisible();

  await delayedRoute.continue();
  await (await delayedRoute.request().response()).finished();

  await expect(getToolButton(page, "Drawknife")).toBeVisible();
  await expect(getToolButton(page, "Gimlet")).toBeHidden();
});

test("a failed search says so, and can be tried again", async ({ server, openApp }) => {
  await createToolsAround(server, [{ name: "Scythe", distanceKm: 1 }]);
  const page = await openSearch(server, openApp, "");
  allowConsoleError(page, /status of 500|Non-fatal crash/);
  await page.route(COUNT_URL, (route) => route.fulfill({ status: 500, json: {} }));
  await getField(page, "Search tools").fill("scythe");
  await expect(getText(page, "That didn't load")).toBeVisible();

  await page.unroute(COUNT_URL);
  await getButton(page, "Try again").click();

  await expect(getToolButton(page, "Scythe")).toBeVisible();
});

test("fifty mini-maps take no gestures, and each recycled row shows its own pin", async ({
  server,
  openApp,
}) => {
  await createToolsAround(
    server,
    range(1, 52).map((rank) => ({
      name: `Adze ${rank}`,
      distanceKm: rank / 10,
      bearing: rank * 70,
    })),
  );
  const page = await openSearch(server, openApp, "adze");
  await expect(getText(page, "Nearest 50 matches")).toBeVisible();

  for (const [name, deltaY] of [
    ["Adze 50", 2000],
    ["Adze 1", -2000],
  ]) {
    const row = getToolButton(page, name);
    await scrollUntilVisible(page, row, deltaY);
    await expect(row.getByLabel(`Pickup point of ${name}`, { exact: true })).toBeInViewport();
    expect(await page.getByLabel(/^Pickup map for/).count()).toBeLessThan(25);
  }

  await page.getByLabel("Pickup map for Adze 1", { exact: true }).click({ force: true });
  await expect(getButton(page, "List a tool to unlock")).toBeVisible();
});
