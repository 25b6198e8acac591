import { getDestinationPoint } from "@domain/common/geo";

import { expect, getButton, getField } from "./browser";
import { createMember } from "./members";
import { uploadPhoto } from "./photos";
import { createTool } from "./tools";

/** Lists one owner's tools, each at its `distanceKm` and `bearing` from the neighborhood's center. */
export async function createToolsAround(server, placements) {
  const owner = await createMember(server);
  const photoUrls = [await uploadPhoto(server, owner)];
  const tools = [];
  for (const { distanceKm, bearing = 0, ...fields } of placements) {
    const pickup = getDestinationPoint(server.neighborhood.center, distanceKm, bearing);
    tools.push(await createTool(server, owner, { pickup, photoUrls, ...fields }));
  }
  return { owner, tools };
}

export async function openSearch(server, openApp, text) {
  const page = await openApp(await createMember(server));
  await getButton(page, "Search tools").click();
  await getField(page, "Search tools").fill(text);
  return page;
}

/** A card, row or pin whose accessible name starts with `namePrefix`. */
export function getToolButton(page, namePrefix) {
  return page.getByRole("button", { name: new RegExp(`^${namePrefix}\\b`) });
}

/** Scrolls the list in the lower half of the screen until `locator` is in view. */
export async function scrollUntilVisible(page, locator, deltaY = 800) {
  await page.mouse.move(200, 600);
  await expect(async () => {
    await page.mouse.wheel(0, deltaY);
    await expect(locator).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50], timeout: 30_000 });
}
