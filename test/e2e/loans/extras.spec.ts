import { readFile } from "node:fs/promises";

import {
  formatDateRange,
  formatInTimeZone,
  formatLocalDate,
  getInstant,
} from "@domain/common/dates";

import { rewindServer } from "../../screens/data/fixtures";
import { expect, getButton, getField, getText, test } from "../../support/browser";
import { createBorrower, createLoan } from "../../support/loans";
import { createMember } from "../../support/members";
import { createTool } from "../../support/tools";
import {
  expectStatus,
  getRelativeDate,
  getRelativeRange,
  openLoan,
  openLoanAsBothParties,
  pressDate,
  selectRequestDates,
  takePhoto,
} from "./helpers";

test("extra 1: an agreed pickup time and the directions go into a calendar file", async ({
  server,
  openApp,
}) => {
  const lender = await createMember(server);
  const tool = await createTool(server, lender, { pickupDirections: "Side gate" });
  const dates = getRelativeRange(2, 4);
  const loan = await createLoan(server, { state: "approved", lender, tool, ...dates });
  const [lenderPage, borrowerPage] = await openLoanAsBothParties(openApp, loan);
  await expect(getText(borrowerPage, "Side gate")).toBeVisible();

  await borrowerPage.getByRole("button", { name: "Suggest a pickup time" }).click();
  await borrowerPage.getByRole("tab", { name: "Evening" }).click();
  await borrowerPage.getByRole("radio", { name: "5:30" }).click();
  await borrowerPage.getByRole("button", { name: /^Suggest .* at 5:30 PM$/ }).click();
  await getButton(lenderPage, "Accept").click();
  await expect(getText(borrowerPage, "You both agreed")).toBeVisible();
  const download = borrowerPage.waitForEvent("download");
  await borrowerPage.getByRole("button", { name: "Add to calendar" }).click();

  const content = await readFile(await (await download).path(), "utf8");
  const startsAt = getInstant(dates.startDate, "America/Los_Angeles", 17, 30);
  expect(content).toContain(`DTSTART:${formatInTimeZone(startsAt, "UTC", "yyyyMMdd'T'HHmmss")}Z`);
  expect(content).toContain(`DTSTART;VALUE=DATE:${formatLocalDate(dates.endDate, "yyyyMMdd")}`);
  expect(content).toContain("Side gate");
});

test("extra 2: the lender approves a later end date", async ({ server, openApp }) => {
  const loan = await createLoan(server, { state: "active" });
  const [lenderPage, borrowerPage] = await openLoanAsBothParties(openApp, loan);

  await getButton(borrowerPage, "Ask for more time").click();
  await pressDate(borrowerPage, getRelativeDate(6));
  await borrowerPage.getByRole("button", { name: /^Ask to keep it until/ }).click();
  await getButton(lenderPage, "Approve").click();

  const expectedDates = formatDateRange(getRelativeRange(0, 6));
  await expect(getText(borrowerPage, expectedDates, { exact: true })).toBeVisible();
});

test("extra 2: Borrow again prefills a new request", async ({ server, openApp }) => {
  const loan = await createLoan(server, { state: "closed", message: "For the deck." });
  const page = await openLoan(openApp, loan, loan.borrower);

  await getButton(page, "Borrow again").click();
  await expect(getField(page, "Message")).toHaveValue("For the deck.");
  await getButton(page, "Send request").click();

  await expectStatus(page, "Requested");
});

test("extra 3: the form offers the nearest free dates", async ({ server, openApp }) => {
  const [lender, borrower] = await Promise.all([createMember(server), createBorrower(server)]);
  const tool = await createTool(server, lender);
  await server.runCommand(lender, "blockToolDates", { toolId: tool.id, ...getRelativeRange(1, 3) });
  const page = await openApp(borrower, { path: `/tools/${tool.id}` });
  const expectedDates = formatDateRange(getRelativeRange(4, 6));

  await selectRequestDates(page, getRelativeRange(2, 4));
  await getButton(page, expectedDates).click();
  await getButton(page, "Send request").click();

  await expectStatus(page, "Requested");
  await expect(getText(page, expectedDates)).toBeVisible();
});

test("extra 4: a return with a missing part is confirmed with a problem", async ({
  server,
  openApp,
}) => {
  const lender = await createMember(server);
  const tool = await createTool(server, lender, { parts: ["Battery", "Charger"] });
  const loan = await createLoan(server, { state: "active", lender, tool });
  const [lenderPage, borrowerPage] = await openLoanAsBothParties(openApp, loan);

  await getButton(borrowerPage, "Record return").click();
  await takePhoto(borrowerPage);
  await borrowerPage.getByRole("checkbox", { name: "Charger" }).click();
  await getButton(borrowerPage, "Confirm return").click();
  await expect(getText(lenderPage, "Missing: Charger")).toBeVisible();
  await expect(getButton(lenderPage, "Pickup photo 1")).toBeVisible();
  await expect(getButton(lenderPage, "Return photo 1")).toBeVisible();
  await lenderPage.getByRole("button", { name: /^Problem/ }).click();
  await takePhoto(lenderPage);
  await getField(lenderPage, "What's the problem?").fill("The case is cracked too.");
  await getButton(lenderPage, "Confirm with a problem").click();

  await expectStatus(borrowerPage, "Returned");
  await expect(
    getText(borrowerPage, `${lender.displayName} noted a problem at return`),
  ).toBeVisible();
  await expect(getButton(borrowerPage, "Return problem photo 1")).toBeVisible();
});

test("extra 5: a lender ends a long overdue loan, and the next borrower is told", async ({
  server,
  openApp,
}) => {
  const loan = await createLoan(rewindServer(server, 20 * 24), { state: "active" });
  const { lender, tool } = loan;
  const nextLoan = await createLoan(server, {
    state: "approved",
    lender,
    tool,
    ...getRelativeRange(3, 4),
  });
  const [page, nextBorrowerPage] = await Promise.all([
    openLoan(openApp, loan, lender),
    openLoan(openApp, nextLoan, nextLoan.borrower),
  ]);
  await expectStatus(page, "Overdue");

  await getButton(page, "End as unresolved").click();
  await getButton(page, "End the loan").click();

  await expectStatus(page, "Unresolved");
  await expect(getButton(page, `Rate ${loan.borrower.displayName}`)).toBeVisible();
  await expect(getText(nextBorrowerPage, /^That loan ended unresolved/)).toBeVisible();
});

test("extra 7: an incoming request shows the borrower's record", async ({ server, openApp }) => {
  const { borrower } = await createLoan(server, { state: "returned" });
  const loan = await createLoan(server, { borrower });

  const page = await openLoan(openApp, loan, loan.lender);

  await expect(getText(page, /^0\s*Lent\s*1\s*Borrowed\s*1\s*Back on time$/)).toBeVisible();
  await expect(
    getText(page, `Member since ${formatLocalDate(getRelativeDate(0), "MMMM yyyy")}`),
  ).toBeVisible();
});
