import { formatDateRange } from "@domain/common/dates";

import { expect, getButton, getField, getText, setOffline, test } from "../../support/browser";
import { createBorrower, createLoan, readLoan, recordHandoff } from "../../support/loans";
import { createMember } from "../../support/members";
import { createTool } from "../../support/tools";
import { expectStatus, getRelativeRange, openLoan, selectRequestDates, takePhoto } from "./helpers";

/** Opens a new tool's request form, with dates and a message filled in. */
async function fillRequestForm(server, openApp) {
  const [lender, borrower] = await Promise.all([createMember(server), createBorrower(server)]);
  const tool = await createTool(server, lender);
  const page = await openApp(borrower, { path: `/tools/${tool.id}` });
  await selectRequestDates(page, getRelativeRange(1, 2));
  await getField(page, "Message").fill("For the deck.");
  return { page, lender, tool };
}

async function sendRequestOffline(page) {
  await setOffline(page, true);
  await getButton(page, "Send request").click();
  await expectStatus(page, "waiting for connection");
}

test("an offline request waits, and is sent once after reconnecting", async ({
  server,
  openApp,
}) => {
  const { page, tool } = await fillRequestForm(server, openApp);
  await sendRequestOffline(page);

  await setOffline(page, false);

  await expectStatus(page, "Requested");
  const { size } = await server.db.collection("loans").where("toolId", "==", tool.id).get();
  expect(size).toBe(1);
});

test("a rejected queued request says why and can be edited", async ({ server, openApp }) => {
  const { page, lender, tool } = await fillRequestForm(server, openApp);
  await sendRequestOffline(page);
  await createLoan(server, { state: "approved", lender, tool, ...getRelativeRange(1, 2) });

  await setOffline(page, false);
  await expect(getText(page, "Not available for these dates")).toBeVisible();
  await getButton(page, "Edit").click();
  await expect(getField(page, "Message")).toHaveValue("For the deck.");
  await getButton(page, formatDateRange(getRelativeRange(3, 4))).click();
  await getButton(page, "Send request").click();

  await expectStatus(page, "Requested");
  await getButton(page, "Back").click();
  await expect(getText(page, "Not sent")).toHaveCount(0);
});

test("a request form keeps its text when the tool is paused", async ({ server, openApp }) => {
  const { page, lender, tool } = await fillRequestForm(server, openApp);

  await server.runCommand(lender, "setToolPaused", { toolId: tool.id, paused: true });

  await expect(getText(page, "This tool is no longer available to borrow.")).toBeVisible();
  await expect(getField(page, "Message")).toHaveValue("For the deck.");
});

test("an offline handoff survives restarts as a draft and in the outbox", async ({
  server,
  openApp,
}) => {
  const loan = await createLoan(server, { state: "approved" });
  const page = await openLoan(openApp, loan, loan.lender);
  await getButton(page, "Record pickup").click();
  await setOffline(page, true);
  await getField(page, "Note (optional)").fill("Scratch on the left side.");
  await takePhoto(page);

  await page.goto(`/loans/${loan.id}`);
  await getButton(page, "Record pickup").click();
  await expect(getButton(page, "Photo 1")).toBeVisible();
  await getButton(page, "Confirm pickup").click();
  await expectStatus(page, "waiting for connection");
  await page.goto(`/loans/${loan.id}`);
  await expectStatus(page, "waiting for connection");
  await setOffline(page, false);

  await expect(getButton(page, "Pickup photo 1")).toBeVisible();
  expect(await readLoan(server, loan.id)).toMatchObject({
    pickupNote: "Scratch on the left side.",
    events: [{ type: "requested" }, { type: "approved" }, { type: "pickupRecorded" }],
  });
});

test("a queued confirmation of replaced photos is rejected and keeps its note and photos", async ({
  server,
  openApp,
}) => {
  const loan = await createLoan(server, { state: "approved" });
  await recordHandoff(server, loan, loan.lender, "pickup");
  const page = await openLoan(openApp, loan, loan.borrower);
  await page.getByRole("button", { name: /^Problem/ }).click();
  for (const photoNumber of [1, 2, 3]) await takePhoto(page, photoNumber);
  await getField(page, "What's the problem?").fill("The cord is frayed.");
  await setOffline(page, true);
  await getButton(page, "Confirm with a problem").click();
  await expectStatus(page, "waiting for connection");
  await recordHandoff(server, loan, loan.lender, "pickup");

  await setOffline(page, false);
  await expect(getText(page, "The photos have changed.")).toBeVisible();
  await getButton(page, "Edit").click();

  await expect(getField(page, "What's the problem?")).toHaveValue("The cord is frayed.");
  await expect(page.getByRole("button", { name: /^Photo \d$/ })).toHaveCount(3);
});

test("a handoff form reopens after the app is killed with the camera open", async ({
  server,
  openApp,
}) => {
  const loan = await createLoan(server, { state: "approved" });
  const page = await openLoan(openApp, loan, loan.lender);
  await getButton(page, "Record pickup").click();
  await getField(page, "Note (optional)").fill("Scratch on the left side.");
  await takePhoto(page);
  await Promise.all([page.waitForEvent("filechooser"), getButton(page, "Take photo").click()]);

  await page.goto("/");

  await expect(getField(page, "Note (optional)")).toHaveValue("Scratch on the left side.");
  await expect(getButton(page, "Photo 1")).toBeVisible();
});
