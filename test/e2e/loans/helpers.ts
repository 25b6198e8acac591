import { addLocalDays, formatLocalDate, getLocalDate } from "@domain/common/dates";

import { expect, getButton, getText } from "../../support/browser";
import { createImage } from "../../support/photos";

/** The date `dayCount` days from today in the test neighborhood. */
export function getRelativeDate(dayCount) {
  return addLocalDays(getLocalDate(new Date(), "America/Los_Angeles"), dayCount);
}

export function getRelativeRange(startOffset, endOffset) {
  return { startDate: getRelativeDate(startOffset), endDate: getRelativeDate(endOffset) };
}

export function openLoan(openApp, loan, member, contextOptions = {}) {
  return openApp(member, { path: `/loans/${loan.id}`, ...contextOptions });
}

/** Resolves to the lender's page and the borrower's. */
export function openLoanAsBothParties(openApp, loan) {
  return Promise.all([loan.lender, loan.borrower].map((party) => openLoan(openApp, loan, party)));
}

export async function openRequestsTab(page, direction) {
  await page.getByRole("tab", { name: "Requests" }).click();
  await page.getByRole("tab", { name: direction }).click();
}

export function expectStatus(page, status) {
  return expect(getText(page, status, { exact: true })).toBeVisible();
}

/** Presses `date` on the calendar, which shows its month or the one before. */
export async function pressDate(page, date) {
  const day = page.getByRole("button", { name: formatLocalDate(date, "EEEE, MMMM d, yyyy") });
  await expect(getButton(page, "Next month")).toBeVisible();
  if (!(await day.isVisible())) await getButton(page, "Next month").click();
  await day.click();
}

/** Opens the request form from Tool detail and selects the dates. */
export async function selectRequestDates(page, { startDate, endDate }) {
  await getButton(page, "Request").click();
  await expect(getButton(page, "Send request")).toBeVisible();
  await pressDate(page, startDate);
  await pressDate(page, endDate);
}

export async function takePhoto(page, photoNumber = 1) {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Take photo").click();
  const buffer = await createImage().jpeg().toBuffer();
  await (await fileChooser).setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
  await expect(getButton(page, `Photo ${photoNumber}`)).toBeVisible();
}
