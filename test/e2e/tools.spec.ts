import { addLocalDays, formatDateRange, formatLocalDate, getLocalDate } from "@domain/common/dates";

import { expect, getButton, getText, test } from "../support/browser";
import { createBorrower, createLoan } from "../support/loans";
import { createMember } from "../support/members";
import { uploadPhoto } from "../support/photos";
import { fillListing } from "../support/toolEditor";
import { createTool } from "../support/tools";

let owner;
let tool;

test.beforeEach(async ({ server }) => {
  owner = await createMember(server);
  const photoUrls = [await uploadPhoto(server, owner), await uploadPhoto(server, owner)];
  tool = await createTool(server, owner, { photoUrls });
});

const getHeading = (page, name) => page.getByRole("heading", { name, exact: true });

test("check 1: listing a tool unlocks the Request button", async ({ server, openApp }) => {
  const page = await openApp(await createMember(server), { path: `/tools/${tool.id}` });

  await getButton(page, "List a tool to unlock").click();
  await fillListing(page, "Shovel");
  await getButton(page, "Save").click();

  await expect(getHeading(page, tool.name)).toBeVisible();
  await expect(getText(page, "Borrowing unlocked")).toBeVisible();
  await expect(getButton(page, "Request")).toBeEnabled();
});

test("check 12: a neighbor's name in the Garage opens their tools", async ({ server, openApp }) => {
  await createTool(server, owner, { name: "Step Ladder", category: "ladder" });
  const { borrower } = await createLoan(server, { lender: owner, tool, state: "closed" });
  const page = await openApp(borrower, { path: "/garage" });

  await page.getByRole("tab", { name: "Neighbors" }).click();
  await page.getByRole("button", { name: owner.displayName }).click();

  await expect(getText(page, "Step Ladder", { exact: true })).toBeVisible();
  await expect(getText(page, tool.name, { exact: true })).toBeVisible();
});

test("extra 3: blocked dates move the next free day until they are unblocked", async ({
  server,
  openApp,
}) => {
  const today = getLocalDate(new Date(), "America/Los_Angeles");
  const blockedDates = formatDateRange({ startDate: today, endDate: today });
  const nextFreeDay = formatLocalDate(addLocalDays(today, 1), "EEEE, MMMM d");
  const borrowerPage = await openApp(await createBorrower(server), { path: `/tools/${tool.id}` });
  const ownerPage = await openApp(owner, { path: "/garage" });

  await getButton(ownerPage, `Block dates: ${tool.name}`).click();
  await getButton(ownerPage, formatLocalDate(today, "EEEE, MMMM d, yyyy")).click();
  await getButton(ownerPage, `Block ${blockedDates}`).click();
  await expect(getText(borrowerPage, `Next free day: ${nextFreeDay}`)).toBeVisible();

  await getButton(ownerPage, `Unblock ${blockedDates}`).click();
  await expect(getText(borrowerPage, "Free today")).toBeVisible();
});

test("pausing a tool hides it from a neighbor who is viewing it", async ({ server, openApp }) => {
  const neighborPage = await openApp(await createMember(server), { path: `/tools/${tool.id}` });
  await expect(getHeading(neighborPage, tool.name)).toBeVisible();
  const ownerPage = await openApp(owner, { path: "/garage" });

  await getButton(ownerPage, `Pause: ${tool.name}`).click();

  await expect(getButton(ownerPage, `Resume: ${tool.name}`)).toBeVisible();
  await expect(getHeading(neighborPage, "This tool isn't available")).toBeVisible();
});

test("a tool on loan has no Pause button", async ({ server, openApp }) => {
  await createLoan(server, { lender: owner, tool, state: "active" });

  const page = await openApp(owner, { path: "/garage" });

  await expect(getButton(page, `Edit: ${tool.name}`)).toBeVisible();
  await expect(getButton(page, `Pause: ${tool.name}`)).toBeHidden();
});

test("deleting the last tool warns that borrowing will lock", async ({ openApp }) => {
  const page = await openApp(owner, { path: "/garage" });

  await getButton(page, `Delete: ${tool.name}`).click();
  await expect(getText(page, "It's your only tool")).toBeVisible();
  await getButton(page, "Delete").click();

  await expect(getHeading(page, "Your garage is empty")).toBeVisible();
});

test("Tool detail links to the viewer's open request", async ({ server, openApp }) => {
  const loan = await createLoan(server, { lender: owner, tool });
  const page = await openApp(loan.borrower, { path: `/tools/${tool.id}` });

  await page.getByRole("button", { name: "View your request" }).click();

  await expect(page).toHaveURL(`/loans/${loan.id}`);
});

test("a double tap zooms a full-screen photo", async ({ openApp }) => {
  const page = await openApp(owner, { path: `/tools/${tool.id}` });
  await getButton(page, "View photo 1 full screen").click();
  const photo = page.getByRole("img", { name: "Photo 1" }).last();
  await expect(photo).toBeInViewport();
  const { width, height } = page.viewportSize();

  await page.mouse.dblclick(width / 2, height / 2);

  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(width * 2);
});
