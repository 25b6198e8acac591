import { getAdjacentMonth, getMonthStart } from "@/utils/calendar";
import { addLocalDays, formatDateRange } from "@domain/common/dates";

import { expect, getButton, getText, test } from "../../support/browser";
import { createBorrower, createLoan, recordHandoff } from "../../support/loans";
import { createMember } from "../../support/members";
import { createTool } from "../../support/tools";
import { expectStatus, getRelativeDate, openLoan, pressDate, selectRequestDates } from "./helpers";

test("Requests opens on Outgoing when only a borrowed tool needs an answer", async ({
  server,
  openApp,
}) => {
  const loan = await createLoan(server, { state: "returned" });
  const page = await openApp(loan.borrower);

  await page.getByRole("tab", { name: "Requests, 1 waiting for you" }).click();

  await expectStatus(page, "Your turn");
});

test("confirming a handoff brings its result into view", async ({ server, openApp }) => {
  const loan = await createLoan(server, { state: "approved" });
  await recordHandoff(server, loan, loan.lender, "pickup");
  const page = await openLoan(openApp, loan, loan.borrower);
  await getText(page, "You asked to borrow").scrollIntoViewIfNeeded();

  await getButton(page, "Confirm pickup").click();

  await expect(getText(page, "Pickup complete")).toBeInViewport();
});

test("the header says Loan once the tool is picked up", async ({ server, openApp }) => {
  const loan = await createLoan(server, { state: "active" });

  const page = await openLoan(openApp, loan, loan.borrower);

  await expect(page.getByRole("heading", { name: "Loan", exact: true })).toBeVisible();
});

test("an open handoff form says when it would replace the other party's photos", async ({
  server,
  openApp,
}) => {
  const loan = await createLoan(server, { state: "approved" });
  const page = await openLoan(openApp, loan, loan.lender);
  await getButton(page, "Record pickup").click();
  await expect(getButton(page, "Confirm pickup")).toBeVisible();

  await recordHandoff(server, loan, loan.borrower, "pickup");

  await expect(getButton(page, "Send mine instead")).toBeVisible();
});

test("an open handoff form says when its loan is cancelled", async ({ server, openApp }) => {
  const loan = await createLoan(server, { state: "approved" });
  const page = await openLoan(openApp, loan, loan.lender);
  await getButton(page, "Record pickup").click();

  await server.runCommand(loan.borrower, "cancelLoan", { loanId: loan.id });

  await expect(page.getByRole("alert")).toContainText("This request was cancelled.");
  await expect(getButton(page, "Confirm pickup")).toBeDisabled();
});

test("shortening an overlong request keeps its start date", async ({ server, openApp }) => {
  const [lender, borrower] = await Promise.all([createMember(server), createBorrower(server)]);
  const tool = await createTool(server, lender);
  const page = await openApp(borrower, { path: `/tools/${tool.id}` });
  const startDate = getAdjacentMonth(getMonthStart(getRelativeDate(0)), 1);
  const endDate = addLocalDays(startDate, 10);
  await selectRequestDates(page, { startDate, endDate: addLocalDays(startDate, 20) });

  await pressDate(page, endDate);

  await expect(getText(page, `${formatDateRange({ startDate, endDate })} · 10 days`)).toBeVisible();
});
