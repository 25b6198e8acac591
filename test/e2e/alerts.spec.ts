import { expect, getButton, getText, test } from "../support/browser";
import { createToolsAround, getToolButton, openSearch } from "../support/discovery";
import { completeHandoff, createLoan } from "../support/loans";
import { createMember } from "../support/members";

test("extra 6: a member who saves a tool hears when it is back", async ({ server, openApp }) => {
  const loan = await createLoan(server, { state: "active" });
  const page = await openApp(await createMember(server));
  await getToolButton(page, "Cordless Drill, On loan").click();
  await expect(getText(page, "Tap the bookmark above to hear when it's back.")).toBeVisible();
  await getButton(page, "Save for later").click();
  await expect(getButton(page, "Remove from saved")).toBeVisible();
  await getButton(page, "Back").click();

  await completeHandoff(server, loan, "return");

  await expect(getToolButton(page, "Cordless Drill, Available")).toBeVisible();
  await page.goto("/notifications");
  await expect(getText(page, "Cordless Drill is back")).toHaveCount(1);
});

test("extra 6: a member who saves a search hears of a new match", async ({ server, openApp }) => {
  const page = await openSearch(server, openApp, "log splitter");
  await getButton(page, "Tell me when one is listed").click();
  await expect(getText(page, "Search saved")).toBeVisible();

  await createToolsAround(server, [{ name: "Wood Splitter", distanceKm: 2 }]);

  await page.goto("/notifications");
  await expect(getText(page, "New match for “log splitter”")).toHaveCount(1);
});

test("extra 6: saved tools and searches are removed in the Garage", async ({ server, openApp }) => {
  const { tools } = await createToolsAround(server, [{ name: "Tiller", distanceKm: 1 }]);
  const member = await createMember(server);
  await server.runCommand(member, "addSavedTool", { toolId: tools[0].id });
  await server.runCommand(member, "addSavedSearch", { text: "scaffold" });
  const page = await openApp(member, { path: "/garage" });
  await page.getByRole("tab", { name: "Saved" }).click();

  await getButton(page, "Remove saved search scaffold").click();
  await getButton(page, "Remove Tiller from saved").click();

  await expect(getText(page, "No saved tools yet")).toBeVisible();
  await expect(getText(page, "“scaffold”")).toBeHidden();
});
