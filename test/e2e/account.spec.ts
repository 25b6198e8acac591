import { range } from "es-toolkit";

import { getMemberPath, getPreferencesPath, getToolPath } from "@domain/common/paths";

import { expect, getButton, getField, getText, setOffline, test } from "../support/browser";
import { createLoan } from "../support/loans";
import { createMember } from "../support/members";
import { createTool } from "../support/tools";

function pollDocument(server, path) {
  return expect.poll(async () => (await server.db.doc(path).get()).data());
}

async function submitDeletion(page, password) {
  await getButton(page, "Delete account").click();
  await getField(page, "Password").fill(password);
  await getButton(page, "Delete my account").click();
}

test("a member changes their name", async ({ server, openApp }) => {
  const page = await openApp(await createMember(server), { path: "/settings" });

  await page.getByRole("button", { name: /^Name/ }).click();
  await getField(page, "Name").fill("José Ruiz");
  await getButton(page, "Save").click();

  await expect(getButton(page, "Name José Ruiz")).toBeVisible();
});

test("a member moves house, and their tool follows", async ({ server, openApp }) => {
  const member = await createMember(server);
  const tool = await createTool(server, member);
  const page = await openApp(member, { path: "/settings" });

  await page.getByRole("button", { name: /^Home address and pin/ }).click();
  await getField(page, "Home address").fill("9 Elm St, Austin TX 78704");
  await getButton(page, "Find address").click();
  await expect(getText(page, "Austin, TX 78704")).toBeVisible();
  await getButton(page, "Save").click();

  await pollDocument(server, getToolPath(tool.id)).toMatchObject({ zip: "78704" });
});

test("the distance unit and notification toggles are saved", async ({ server, openApp }) => {
  const member = await createMember(server);
  const page = await openApp(member, { path: "/settings" });

  await page.getByRole("tab", { name: "Miles" }).click();
  await page.getByRole("switch", { name: "Neighbor SOS" }).click();

  await pollDocument(server, getPreferencesPath(member.uid)).toEqual({
    distanceUnit: "mi",
    mutedCategories: ["sos"],
  });
});

test("sign-out warns of an unsent message", async ({ server, openApp }) => {
  const [member, neighbor] = await Promise.all([createMember(server), createMember(server)]);
  const page = await openApp(member, { path: `/members/${neighbor.uid}` });
  await getButton(page, "Message").click();
  await getField(page, "Message").fill("Is the ladder free?");
  await setOffline(page, true);
  await getButton(page, "Send").click();
  await getButton(page, "Back").click();
  await getButton(page, "Back").click();

  await page.getByRole("tab", { name: "Profile" }).click();
  await getButton(page, "Settings").click();
  await getButton(page, "Sign out").click();
  await expect(getText(page, "You'll lose 1 unsent item")).toBeVisible();
  await getButton(page, "Sign out anyway").click();

  await expect(getButton(page, "Sign in")).toBeVisible();
});

test("a member deletes their account", async ({ server, openApp }) => {
  const member = await createMember(server);
  const page = await openApp(member, { path: "/settings" });

  await submitDeletion(page, member.password);

  await expect(getButton(page, "Sign in")).toBeVisible();
  await expect.poll(() => server.auth.getUsers([{ uid: member.uid }])).toMatchObject({ users: [] });
});

test("account deletion names the active loan that prevents it", async ({ server, openApp }) => {
  const { lender, borrower } = await createLoan(server, { state: "active" });
  const page = await openApp(lender, { path: "/settings" });

  await submitDeletion(page, lender.password);

  await expect(getText(page, `Cordless Drill with ${borrower.displayName}`)).toBeVisible();
});

test("a suspension replaces the app with an explanation", async ({ server, openApp }) => {
  const member = await createMember(server);
  const page = await openApp(member);

  await server.db.doc(getMemberPath(member.uid)).update({ status: "suspended" });

  await expect(getText(page, "Your account is suspended")).toBeVisible();
  await expect(getButton(page, "Quick actions")).toBeHidden();
});

test("a profile shows the rating, its distribution, reviews and tools", async ({
  server,
  openApp,
}) => {
  const { lender, borrower } = await createLoan(server, { state: "closed" });
  const page = await openApp(borrower, { path: `/members/${lender.uid}` });

  await expect(getText(page, "5.0 · 1 review")).toBeVisible();
  await expect(page.getByLabel("5 stars: 1 review")).toBeVisible();
  await expect(getText(page, "Borrowed Cordless Drill")).toBeVisible();
  await expect(getButton(page, "Cordless Drill, Available")).toBeVisible();
});

test("the review list loads its second page on scroll", async ({ server, openApp }) => {
  const member = await createMember(server);
  const batch = server.db.batch();
  for (const index of range(25)) {
    batch.create(server.db.collection("reviews").doc(), {
      loanId: `loan-${index}`,
      toolName: "Ladder",
      authorId: `author-${index}`,
      authorName: "Ben",
      subjectId: member.uid,
      role: "lender",
      stars: 5,
      text: `Review ${index}`,
      createdAt: new Date(2026, 0, index + 1),
    });
  }
  const rating = { ratingAvg: 5, ratingCount: 25, starCounts: [0, 0, 0, 0, 25] };
  await batch.update(server.db.doc(getMemberPath(member.uid)), rating).commit();
  const page = await openApp(member, { path: "/profile" });

  await getButton(page, "See all reviews").click();

  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(getText(page, "Review 0")).toBeVisible({ timeout: 250 });
  }).toPass({ timeout: 20_000 });
});
