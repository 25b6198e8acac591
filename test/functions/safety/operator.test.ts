import { execFile } from "node:child_process";
import { promisify } from "node:util";

import { range } from "es-toolkit";

import { parseCommand } from "../../../scripts/operator/commands";
import { REPORT_PAGE_SIZE } from "../../../scripts/operator/reports";
import { completeHandoff, createLoan, readLoan, recordHandoff } from "../../support/loans";
import { createMember } from "../../support/members";
import { createTestServer } from "../../support/server";
import { sendSos } from "../../support/sos";
import { createTool } from "../../support/tools";

let server, member;

beforeEach(async () => {
  server = createTestServer();
  member = await createMember(server, { displayName: "Ana" });
});
afterEach(() => server.close());

async function runOperator(...args) {
  const output = await parseCommand(args)(server);
  await server.runJobs();
  return output;
}

function createReport(reportId, overrides = {}) {
  return server.db.doc(`reports/${reportId}`).create({
    reporterId: member.uid,
    targetType: "user",
    targetId: member.uid,
    reason: "Scam or spam",
    createdAt: server.getNow(),
    ...overrides,
  });
}

/** Resolves to the id of a new review of `member`. */
async function createReview(stars, text = "") {
  const loan = await createLoan(server, { state: "returned", lender: member });
  await server.runCommand(loan.borrower, "rateLoan", { loanId: loan.id, stars, text });
  return `${loan.id}_${loan.borrower.uid}`;
}

const readMember = () => server.readDocument(`users/${member.uid}`);
const readTool = (tool) => server.readDocument(`tools/${tool.id}`);

describe("the command line", () => {
  it("runs against the project that the environment names", async () => {
    const env = { ...process.env, GCLOUD_PROJECT: server.projectId };
    const args = ["--import", "tsx", "scripts/operator/index.ts", "suspend", member.uid];
    const { stdout } = await promisify(execFile)(process.execPath, args, { env });
    expect(stdout).toBe(`User ${member.uid} "Ana" is suspended.\n`);
  });

  it.each([[[]], [["ban", "a"]], [["suspend"]], [["suspend", "a/b/c"]], [["suspend", "a", "b"]]])(
    "answers %j with the usage",
    (args) => expect(() => parseCommand(args)).toThrow("Usage: npm run operator"),
  );

  it.each(["dismiss", "remove-tool", "remove-review", "suspend", "reinstate"])(
    "%s names an unknown id",
    (name) => expect(runOperator(name, "unknown")).rejects.toThrow(/No document at \w+\/unknown/),
  );
});

describe("reports", () => {
  it("shows each kind of target", async () => {
    const tool = await createTool(server, member, { name: "Hoe" });
    await createReport("a");
    await createReport("b", { targetType: "tool", targetId: tool.id });
    await createReport("c", { targetType: "review", targetId: await createReview(1, "Rude") });
    await createReport("d", { targetType: "tool", targetId: "deleted" });

    expect((await runOperator("reports")).match(/(?<=Target: +)\S.*/g)).toEqual([
      `user ${member.uid} (active) "Ana"`,
      expect.stringContaining(`tool ${tool.id} (available, owner ${member.uid}) "Hoe"`),
      expect.stringContaining(`subject ${member.uid}) "Rude"`),
      "tool deleted (removed)",
    ]);
  });

  it("continues at the cursor that a full page prints", async () => {
    const reportIds = range(100, 101 + REPORT_PAGE_SIZE).map(String);
    await Promise.all(reportIds.map((reportId) => createReport(reportId)));
    const findReportIds = (output) => output.match(/(?<=^Report ).*/gm);

    const firstPage = await runOperator("reports");
    const secondPage = await runOperator("reports", firstPage.split(" ").at(-1));
    expect([firstPage, secondPage].flatMap(findReportIds)).toEqual(reportIds);
  });

  it("omits a dismissed report", async () => {
    await createReport("a");
    await runOperator("dismiss", "a");
    expect(await runOperator("reports")).toBe("No reports.");
  });

  it("prints a reason as one quoted line without control characters", async () => {
    await createReport("a", { reason: '\u001B[2J\u009B\u202E"\nReport forged' });
    const lines = (await runOperator("reports")).split("\n");
    expect(lines.at(-1)).toBe('  Reason:   "[2J\\" Report forged"');
  });
});

describe("remove-tool", () => {
  it("deletes the tool with its effects", async () => {
    const loan = await createLoan(server, { lender: member });
    await runOperator("remove-tool", loan.tool.id);
    expect(await readTool(loan.tool)).toBeNull();
    expect(await readMember()).toMatchObject({ toolCount: 0 });
    expect(await readLoan(server, loan.id)).toMatchObject({ state: "declined" });
  });

  it("notifies the owner", async () => {
    await runOperator("remove-tool", (await createTool(server, member, { name: "Hoe" })).id);
    expect(await server.readCollection(`users/${member.uid}/notices`)).toMatchObject([
      { title: "We removed your listing for Hoe" },
    ]);
  });
});

describe("remove-review", () => {
  it("recalculates the rating and its copies", async () => {
    await createReview(5);
    const reviewId = await createReview(1);
    const tool = await createTool(server, member);
    await runOperator("remove-review", reviewId);

    expect(await server.readDocument(`reviews/${reviewId}`)).toBeNull();
    expect(await readMember()).toMatchObject({ ratingAvg: 5, starCounts: [0, 0, 0, 0, 1] });
    expect(await readTool(tool)).toMatchObject({ ownerRatingAvg: 5, ownerRatingCount: 1 });
  });
});

describe("suspend", () => {
  it("rejects the member's commands", async () => {
    await runOperator("suspend", member.uid);
    await expect(sendSos(server, member)).rejects.toThrow("This account has been suspended.");
  });

  it("closes the member's SOS", async () => {
    const { sosId } = await sendSos(server, member);
    await runOperator("suspend", member.uid);
    expect(await server.readDocument(`sosRequests/${sosId}`)).toMatchObject({ status: "closed" });
  });

  it.each(["lender", "borrower"])("cancels the member's requests as %s", async (role) => {
    const loan = await createLoan(server, { [role]: member });
    await runOperator("suspend", member.uid);
    expect(await readLoan(server, loan.id)).toMatchObject({ state: "cancelled" });
  });

  it("hides a tool, also after the cancellation frees its dates", async () => {
    const { tool } = await createLoan(server, { state: "approved", lender: member });
    await runOperator("suspend", member.uid);
    expect(await readTool(tool)).toMatchObject({ isListed: false, bookings: [] });
  });
});

describe("reinstate", () => {
  it("restores each tool's status, the owner's own pause included", async () => {
    const availableTool = await createTool(server, member);
    const pausedTool = await createTool(server, member);
    const loan = await createLoan(server, { state: "active", lender: member });
    await server.runCommand(member, "setToolPaused", { toolId: pausedTool.id, paused: true });
    await runOperator("suspend", member.uid);
    await runOperator("reinstate", member.uid);

    const tools = await Promise.all([availableTool, pausedTool, loan.tool].map(readTool));
    expect(tools.map(({ status }) => status)).toEqual(["available", "paused", "onLoan"]);
  });

  it("leaves a tool paused whose loan ended unresolved during the suspension", async () => {
    const loan = await createLoan(server, { state: "active", lender: member });
    await runOperator("suspend", member.uid);
    await recordHandoff(server, loan, loan.borrower, "return");
    server.advanceTime({ days: 14 });
    await server.runCommand(loan.borrower, "closeLoanUnresolved", { loanId: loan.id });
    await runOperator("reinstate", member.uid);
    expect(await readTool(loan.tool)).toMatchObject({ status: "paused" });
  });

  it("lets the member finish an active loan", async () => {
    const loan = await createLoan(server, { state: "active", lender: member });
    await runOperator("suspend", member.uid);
    await runOperator("reinstate", member.uid);
    await completeHandoff(server, loan, "return");
    expect(await readLoan(server, loan.id)).toMatchObject({ state: "returned" });
  });

  it("rejects a deleted member", async () => {
    await server.runCommand(member, "deleteAccount");
    await expect(runOperator("reinstate", member.uid)).rejects.toThrow("is deleted");
  });
});
