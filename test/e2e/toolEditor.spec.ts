import { LIMITS } from "@domain/limits";

import {
  allowConsoleError,
  expect,
  getButton,
  getField,
  getText,
  setOffline,
  test,
} from "../support/browser";
import { createMember } from "../support/members";
import { uploadPhoto } from "../support/photos";
import { fillListing, readOwnTools } from "../support/toolEditor";
import { createTool } from "../support/tools";

const UPLOAD_URL = /\/media\?path=/;

let member;

test.beforeEach(async ({ server }) => {
  member = await createMember(server);
});

test("saving an empty form names each missing field", async ({ openApp }) => {
  const page = await openApp(member, { path: "/add-tool" });

  await getButton(page, "Save").click();

  await expect(getText(page, "Add at least 1 photo.")).toBeVisible();
  await expect(getText(page, "Enter the tool's name.")).toBeVisible();
  await expect(getText(page, "Choose a category.")).toBeVisible();
});

test("a listing started offline survives a restart and saves after reconnecting", async ({
  server,
  openApp,
}) => {
  const page = await openApp(member, { path: "/add-tool" });
  await page.getByRole("button", { name: "Parts and directions" }).click();
  await setOffline(page, true);
  await fillListing(page, "Leaf Blower");
  await getField(page, "Parts").fill("Battery, charger");
  await expect(getText(page, "Photos will upload when you reconnect.")).toBeVisible();

  await page.reload();
  await expect(getText(page, "Photos will upload when you reconnect.")).toBeVisible();
  await setOffline(page, false);
  await expect(getText(page, "Cover", { exact: true })).toBeVisible();
  await getButton(page, "Save").click();

  await expect
    .poll(() => readOwnTools(server, member))
    .toMatchObject([{ name: "Leaf Blower", category: "garden", parts: ["Battery", "charger"] }]);
});

test("a failed upload is retried 3 times and then offers a retry", async ({ openApp }) => {
  const page = await openApp(member, { path: "/add-tool" });
  let attemptCount = 0;
  allowConsoleError(page, /status of 503/);
  await page.route(UPLOAD_URL, (route) => {
    attemptCount += 1;
    return route.fulfill({ status: 503 });
  });

  await fillListing(page, "Leaf Blower");

  await expect(getText(page, "Photo not saved — retry")).toBeVisible();
  expect(attemptCount).toBe(1 + LIMITS.uploadRetryCount);

  await page.unroute(UPLOAD_URL);
  await getButton(page, "Retry").click();

  await expect(getText(page, "Cover", { exact: true })).toBeVisible();
  await expect(getField(page, "Name")).toHaveValue("Leaf Blower");
});

test("Save is disabled until the photo picker has returned", async ({ openApp }) => {
  const page = await openApp(member, { path: "/add-tool" });
  const fileChooser = page.waitForEvent("filechooser");

  await getButton(page, "Choose photos").click();
  await fileChooser;

  await expect(getButton(page, "Save")).toBeDisabled();
});

test("Save waits for an upload that is still running", async ({ server, openApp }) => {
  const page = await openApp(member, { path: "/add-tool" });
  let releaseUpload;
  const uploadRelease = new Promise((resolve) => (releaseUpload = resolve));
  await page.route(UPLOAD_URL, (route) => uploadRelease.then(() => route.continue()));
  await fillListing(page, "Shovel");

  await getButton(page, "Save").click();
  await expect(getButton(page, "Save")).toHaveAttribute("aria-busy", "true");
  const uploadResponse = page.waitForResponse(UPLOAD_URL);
  releaseUpload();

  const { url } = await (await uploadResponse).json();
  await expect.poll(() => readOwnTools(server, member)).toMatchObject([{ photoUrls: [url] }]);
});

test("adding a tool from the Neighbors section returns to My tools", async ({ openApp }) => {
  const page = await openApp(member, { path: "/garage" });
  await page.getByRole("tab", { name: "Neighbors" }).click();

  await getButton(page, "Add tool").click();
  await fillListing(page, "Shovel");
  await getButton(page, "Save").click();

  await expect(getButton(page, "Edit: Shovel")).toBeVisible();
});

test("Save and add another lists the tool and opens an empty form", async ({ openApp }) => {
  const page = await openApp(member, { path: "/add-tool" });
  await fillListing(page, "Shovel");

  await getButton(page, "Save and add another").click();
  await expect(getField(page, "Name")).toBeEmpty();
  await expect(getButton(page, "Photo 1")).toBeHidden();
  await fillListing(page, "Jigsaw");
  await getButton(page, "Save").click();

  await expect(getButton(page, "Edit: Shovel")).toBeVisible();
  await expect(getButton(page, "Edit: Jigsaw")).toBeVisible();
});

test("a pin on the member's home shows a caution and is saved as placed", async ({
  server,
  openApp,
}) => {
  const home = server.neighborhood.center;
  const page = await openApp(member, {
    path: "/add-tool",
    permissions: ["geolocation"],
    geolocation: { latitude: home.lat, longitude: home.lng },
  });
  await fillListing(page, "Shovel");

  await getButton(page, "Move pin").click();
  await getButton(page, "Use my location").click();
  await expect(getText(page, "This pin is on your home")).toBeVisible();
  await getButton(page, "Save").click();

  await expect
    .poll(() => readOwnTools(server, member))
    .toMatchObject([{ pickupLat: home.lat, pickupLng: home.lng }]);
});

test("reordering photos changes the cover", async ({ server, openApp }) => {
  const photoUrls = [await uploadPhoto(server, member), await uploadPhoto(server, member)];
  const tool = await createTool(server, member, { photoUrls });
  const page = await openApp(member, { path: "/garage" });

  await getButton(page, `Edit: ${tool.name}`).click();
  await getButton(page, "Reorder").click();
  await getButton(page, "Move photo 2 up").click();
  await getButton(page, "Done").click();
  await getButton(page, "Save").click();

  await expect(page.getByRole("heading", { name: "Garage" })).toBeVisible();
  expect(await readOwnTools(server, member)).toMatchObject([{ photoUrls: photoUrls.toReversed() }]);
});

test("leaving an edit asks before it discards the changes", async ({ server, openApp }) => {
  const tool = await createTool(server, member);
  const page = await openApp(member, { path: "/garage" });
  await getButton(page, `Edit: ${tool.name}`).click();
  await getField(page, "Name").fill("Mistake");

  await getButton(page, "Back").click();
  await getButton(page, "Discard").click();

  await getButton(page, `Edit: ${tool.name}`).click();
  await expect(getField(page, "Name")).toHaveValue(tool.name);
});

test("discarding a resumed edit shows the saved values", async ({ server, openApp }) => {
  const tool = await createTool(server, member);
  const page = await openApp(member, { path: "/garage" });
  await getButton(page, `Edit: ${tool.name}`).click();
  await getField(page, "Name").fill("Mistake");
  await page.goto("/garage");
  await getButton(page, `Edit: ${tool.name}`).click();

  await getButton(page, "Discard draft").click();
  await getButton(page, "Discard").click();

  await expect(getField(page, "Name")).toHaveValue(tool.name);
});
