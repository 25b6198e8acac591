import { formatDateRange } from "@domain/common/dates";

import { PUSH_OUTBOX_COLLECTION } from "../../../dev/functions/adapters";
import { expect, getButton, getField, getText, test } from "../../support/browser";
import { writeMessage } from "../../support/chat";
import { createBorrower, createLoan } from "../../support/loans";
import { createMember } from "../../support/members";
import { createTool } from "../../support/tools";
import {
  expectStatus,
  getRelativeDate,
  getRelativeRange,
  openLoan,
  openLoanAsBothParties,
  openRequestsTab,
  pressDate,
  selectRequestDates,
  takePhoto,
} from "./helpers";

test("check 2: a request is limited to 14 days", async ({ server, openApp }) => {
  const [lender, borrower] = await Promise.all([createMember(server), createBorrower(server)]);
  const tool = await createTool(server, lender);
  const [lenderPage, page] = await Promise.all([
    openApp(lender, { path: "/requests", timezoneId: "America/New_York" }),
    openApp(borrower, { path: `/tools/${tool.id}`, timezoneId: "Pacific/Honolulu" }),
  ]);

  await selectRequestDates(page, getRelativeRange(1, 16));
  await getButton(page, "Send request").click();
  await expect(getText(page, "A loan can last at most 14 days.")).toBeVisible();
  await expect(getText(lenderPage, "No requests yet")).toBeVisible();

  await pressDate(page, getRelativeDate(16));
  await pressDate(page, getRelativeDate(30));
  await getButton(page, "Send request").click();
  await expectStatus(page, "Requested");
  const expectedDates = formatDateRange(getRelativeRange(16, 30));
  await expect(getText(page, expectedDates)).toBeVisible();
  await expect(getText(lenderPage, `${expectedDates} · ${borrower.displayName}`)).toBeVisible();
});

test("check 3: an approval shows in Outgoing, with a banner, the bell and a push", async ({
  server,
  openApp,
}) => {
  const loan = await createLoan(server);
  const [lenderPage, borrowerPage] = await openLoanAsBothParties(openApp, loan);
  const registration = borrowerPage.waitForResponse((response) =>
    response.request().postData()?.includes("registerPushToken"),
  );
  await getButton(borrowerPage, "Notify me").click();
  await registration;
  await getButton(borrowerPage, "Back").click();
  await openRequestsTab(borrowerPage, "Outgoing");
  await expectStatus(borrowerPage, "Requested");

  await getButton(lenderPage, "Approve").click();

  const title = `${loan.lender.displayName} approved the request`;
  await expect(borrowerPage.getByRole("status").getByText(title)).toBeVisible();
  await expectStatus(borrowerPage, "Approved");
  await expect(getButton(borrowerPage, "Notifications, 1 unread")).toBeVisible();
  const pushes = server.db
    .collection(PUSH_OUTBOX_COLLECTION)
    .where("data.recipientId", "==", loan.borrower.uid);
  await expect
    .poll(async () => (await pushes.get()).docs.map((push) => push.get("title")))
    .toEqual([title]);
});

test("check 4: overlapping dates are not available", async ({ server, openApp }) => {
  const [loan, secondBorrower] = await Promise.all([
    createLoan(server, getRelativeRange(1, 3)),
    createBorrower(server),
  ]);
  const [lenderPage, page] = await Promise.all([
    openLoan(openApp, loan, loan.lender),
    openApp(secondBorrower, { path: `/tools/${loan.tool.id}` }),
  ]);
  await getButton(lenderPage, "Approve").click();
  await expectStatus(lenderPage, "Approved");

  await selectRequestDates(page, getRelativeRange(2, 4));

  await expect(getText(page, "Not available for these dates")).toBeVisible();
  await expect(getButton(page, "Send request")).toBeDisabled();
});

test("check 5: a pickup that both confirm puts the tool on loan", async ({ server, openApp }) => {
  const loan = await createLoan(server, { state: "approved" });
  const [lenderPage, borrowerPage] = await openLoanAsBothParties(openApp, loan);

  await getButton(lenderPage, "Record pickup").click();
  await getButton(lenderPage, "Confirm pickup").click();
  await expect(getText(lenderPage, "Add at least 1 photo.")).toBeVisible();
  await takePhoto(lenderPage, 1);
  await takePhoto(lenderPage, 2);
  await getButton(lenderPage, "Confirm pickup").click();
  await expect(getButton(borrowerPage, "Pickup photo 2")).toBeVisible();
  await expectStatus(borrowerPage, "Approved");
  await getButton(borrowerPage, "Confirm pickup").click();

  await expectStatus(lenderPage, "Active");
  await expectStatus(borrowerPage, "Active");
  await borrowerPage.goto(`/tools/${loan.tool.id}`);
  await expectStatus(borrowerPage, "On loan");
});

test("check 6: a confirmed return and two ratings close the loan", async ({ server, openApp }) => {
  const loan = await createLoan(server, { state: "active" });
  const pages = await openLoanAsBothParties(openApp, loan);
  const [lenderPage, borrowerPage] = pages;

  await getButton(borrowerPage, "Record return").click();
  await takePhoto(borrowerPage);
  await getButton(borrowerPage, "Confirm return").click();
  await getButton(lenderPage, "Confirm return").click();
  for (const page of pages) {
    await page.getByRole("button", { name: /^Rate / }).click();
    await page.getByRole("radio", { name: "4 stars" }).click();
    await getField(page, "Review (optional)").fill("Friendly and on time.");
    await getButton(page, "Submit rating").click();
  }

  for (const page of pages) {
    await expectStatus(page, "Closed");
    await page.goto("/profile");
    await expect(getText(page, "4.0 · 1 review")).toBeVisible();
  }
});

test("an unread message marks its loan in Requests until it is read", async ({
  server,
  openApp,
}) => {
  const loan = await createLoan(server, { state: "approved" });
  await writeMessage(server, { collection: "loans", conversationId: loan.id }, loan.borrower, "Hi");
  const page = await openApp(loan.lender);

  await page.getByRole("tab", { name: "Requests, 1 waiting for you" }).click();
  await getText(page, "1 unread").click();
  await getButton(page, "Chat, 1 unread").click();
  await expect(getText(page, "Hi", { exact: true })).toBeVisible();
  await getButton(page, "Back").click();

  await expect(getButton(page, "Chat")).toBeVisible();
});

test("a declined request shows the lender's reason", async ({ server, openApp }) => {
  const loan = await createLoan(server);
  const page = await openLoan(openApp, loan, loan.lender);

  await getButton(page, "Decline").click();
  await getField(page, "Reason (optional)").fill("I need it that week.");
  await getButton(page, "Decline request").click();

  await expectStatus(page, "Declined");
  await expect(getText(page, "I need it that week.").first()).toBeVisible();
});
