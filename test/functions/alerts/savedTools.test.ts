import { range } from "es-toolkit";

import { LIMITS } from "@domain/limits";
import { toolBackAlertsJob } from "@functions/alerts/savedTools";

import { readAlerts } from "../../support/alerts";
import { completeHandoff, createLoan } from "../../support/loans";
import { createMember } from "../../support/members";
import { createSeeder } from "../../support/seeders";
import { createTestServer } from "../../support/server";
import { createTool } from "../../support/tools";

const seedMembers = createSeeder(async (server) => {
  const [owner, member] = await Promise.all([createMember(server), createMember(server)]);
  return { owner, member, tool: await createTool(server, owner) };
});

let server, owner, member, tool;

beforeEach(async () => {
  server = createTestServer();
  ({ owner, member, tool } = await seedMembers(server));
});
afterEach(() => server.close());

const addSavedTool = (caller = member) =>
  server.runCommand(caller, "addSavedTool", { toolId: tool.id });
const setPaused = (paused) =>
  server.runCommand(owner, "setToolPaused", { toolId: tool.id, paused });
const runAlertsJob = () => toolBackAlertsJob.run(server, { toolId: tool.id });

test("a return notifies the member who saved the tool, and not its borrower", async () => {
  const loan = await createLoan(server, { state: "active", lender: owner, tool });
  await Promise.all([addSavedTool(), addSavedTool(loan.borrower)]);

  await completeHandoff(server, loan, "return");

  expect(await readAlerts(server, member)).toMatchObject([
    { title: "Cordless Drill is back", link: `/tools/${tool.id}` },
  ]);
  expect(await readAlerts(server, loan.borrower)).toEqual([]);
});

test("resuming a paused tool notifies the member", async () => {
  await addSavedTool();
  await setPaused(true);
  await setPaused(false);
  expect(await readAlerts(server, member)).toHaveLength(1);
});

test("a repeated job sends no second notice", async () => {
  await addSavedTool();
  await runAlertsJob();
  await runAlertsJob();
  expect(await readAlerts(server, member)).toHaveLength(1);
});

test("saving the tool again asks for one more notice", async () => {
  await addSavedTool();
  await runAlertsJob();
  await addSavedTool();
  await runAlertsJob();
  expect(await readAlerts(server, member)).toHaveLength(2);
});

test("a tool that is paused before the job runs sends no notice", async () => {
  await addSavedTool();
  await setPaused(true);
  await runAlertsJob();
  expect(await readAlerts(server, member)).toEqual([]);
});

test("a member whom the owner blocked gets no notice", async () => {
  await addSavedTool();
  await server.db.doc(`users/${owner.uid}/private/account`).update({ blockedIds: [member.uid] });
  await runAlertsJob();
  expect(await readAlerts(server, member)).toEqual([]);
});

test("a paused tool cannot be saved", async () => {
  await setPaused(true);
  await expect(addSavedTool()).rejects.toMatchObject({ code: "not-found" });
});

test("an owner cannot save their own tool", async () => {
  await expect(addSavedTool(owner)).rejects.toMatchObject({ code: "failed-precondition" });
});

test("a tool past the limit is rejected", async () => {
  const batch = server.db.batch();
  for (const index of range(LIMITS.savedToolMaxCount)) {
    batch.set(server.db.doc(`users/${member.uid}/savedTools/tool${index}`), { isWaiting: false });
  }
  await batch.commit();
  await expect(addSavedTool()).rejects.toMatchObject({ code: "resource-exhausted" });
});
