import { expect, getButton, getField, getText, setOffline, test } from "../support/browser";
import { createLoan } from "../support/loans";
import { createMember } from "../support/members";
import { sendSos } from "../support/sos";

/** Opens the profile of a new member named Ben, as another new member. */
async function openProfile(server, openApp) {
  const member = await createMember(server);
  const ben = await createMember(server, { displayName: "Ben" });
  return { member, ben, page: await openApp(member, { path: `/members/${ben.uid}` }) };
}

async function chooseMenuAction(page, name) {
  await getButton(page, "More options").click();
  await page.getByRole("dialog").getByRole("button", { name }).click();
}

async function submitReport(page, category) {
  await page.getByRole("radio", { name: category }).click();
  await getButton(page, "Send report").click();
}

async function readReports(server, member) {
  const query = server.db.collection("reports").where("reporterId", "==", member.uid);
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

test("neither a blocked member's message nor their SOS arrives", async ({ server, openApp }) => {
  const { member, ben, page } = await openProfile(server, openApp);
  const loan = await createLoan(server, { state: "closed", lender: member, borrower: ben });
  await chooseMenuAction(page, "Block");
  await getButton(page, "Block").click();
  await expect(getText(page, "You blocked this member.")).toBeVisible();

  const benPage = await openApp(ben, { path: `/chat/loans/${loan.id}` });
  await getField(benPage, "Message").fill("Hello?");
  await getButton(benPage, "Send").click();

  await expect(getText(benPage, /can't receive your messages/).first()).toBeVisible();
  expect((await server.db.collection(`loans/${loan.id}/messages`).get()).size).toBe(0);
  expect(await sendSos(server, ben)).toMatchObject({ recipientCount: 0 });
});

test("a member is unblocked from Settings", async ({ server, openApp }) => {
  const member = await createMember(server);
  const ben = await createMember(server, { displayName: "Ben" });
  await server.runCommand(member, "blockMember", { memberId: ben.uid });
  const page = await openApp(member, { path: "/settings" });

  await page.getByRole("button", { name: /^Blocked members/ }).click();
  await getButton(page, "Unblock Ben").click();
  await getButton(page, "Unblock").click();

  await expect(getText(page, "You haven't blocked anyone")).toBeVisible();
});

test("a repeated report says so, and leaves the first one", async ({ server, openApp }) => {
  const { member, ben, page } = await openProfile(server, openApp);
  await chooseMenuAction(page, "Report");
  await submitReport(page, "Scam or spam");
  await getButton(page, "Done").click();

  await chooseMenuAction(page, "Report");
  await submitReport(page, "Harassment or hate");

  await expect(getText(page, "You've already reported this")).toBeVisible();
  expect(await readReports(server, member)).toMatchObject([
    { targetType: "user", targetId: ben.uid, reason: "Scam or spam" },
  ]);
});

test("a report that fails offline keeps its text for a retry", async ({ server, openApp }) => {
  const { member, page } = await openProfile(server, openApp);
  await chooseMenuAction(page, "Report");
  await getField(page, "Details").fill("Asked for a deposit.");
  await setOffline(page, true);
  await submitReport(page, "Scam or spam");
  await expect(getText(page, "No connection. Check your signal and try again.")).toBeVisible();

  await setOffline(page, false);
  await expect(getText(page, /offline/i)).toBeHidden();
  await getButton(page, "Send report").click();

  await expect(getText(page, "Thanks for telling us")).toBeVisible();
  expect(await readReports(server, member)).toMatchObject([
    { reason: "Scam or spam: Asked for a deposit." },
  ]);
});

test("a report on a review that was just removed says so", async ({ server, openApp }) => {
  const { id: loanId, lender, borrower } = await createLoan(server, { state: "closed" });
  const page = await openApp(lender, { path: "/profile" });
  await getButton(page, `Report the review by ${borrower.displayName}`).click();

  await server.db.doc(`reviews/${loanId}_${borrower.uid}`).delete();
  await submitReport(page, "Not true");

  await expect(getText(page, "It's already gone")).toBeVisible();
});
