import { addLocalDays, getLocalDate } from "@domain/common/dates";
import { loanSchema } from "@domain/loans/loan";
import { parseDocument } from "@functions/core/documents";

import { createMember } from "./members";
import { uploadPhoto } from "./photos";
import { createTool } from "./tools";

/** A member who has unlocked borrowing by listing a tool. */
export async function createBorrower(server, overrides = {}) {
  const member = await createMember(server, overrides);
  await createTool(server, member, { name: "Claw Hammer", category: "hand" });
  return member;
}

export async function readLoan(server, loanId) {
  return parseDocument(await server.db.doc(`loans/${loanId}`).get(), loanSchema);
}

/** Records `stage` as `member` with one new photo, and returns the recorded `photoUrls`. */
export async function recordHandoff(server, loan, member, stage, overrides = {}) {
  const photoUrls = [await uploadPhoto(server, member, { loanId: loan.id })];
  const input = { loanId: loan.id, stage, photoUrls, ...overrides };
  await server.runCommand(member, "recordHandoff", input);
  return input.photoUrls;
}

/** The lender records `stage` and the borrower confirms it. */
export async function completeHandoff(server, loan, stage) {
  const photoUrls = await recordHandoff(server, loan, loan.lender, stage);
  await server.runCommand(loan.borrower, "confirmHandoff", { loanId: loan.id, stage, photoUrls });
}

async function advanceLoan(server, loan, state) {
  const { id: loanId, lender, borrower } = loan;
  if (state === "requested") return;
  if (state === "declined") return server.runCommand(lender, "declineLoan", { loanId });
  if (state === "cancelled") return server.runCommand(borrower, "cancelLoan", { loanId });
  await server.runCommand(lender, "approveLoan", { loanId });
  if (state === "approved") return;
  await completeHandoff(server, loan, "pickup");
  if (state === "active") return;
  await completeHandoff(server, loan, "return");
  if (state === "returned") return;
  await server.runCommand(lender, "rateLoan", { loanId, stars: 5 });
  await server.runCommand(borrower, "rateLoan", { loanId, stars: 5 });
}

/**
 * Takes a loan to `state` through the real commands. It runs from today for two days by default.
 * A given `borrower` without a tool gets one, and a given `tool` needs its owner as `lender`.
 */
export async function createLoan(server, options = {}) {
  const [lender, borrower] = await Promise.all([
    options.lender ?? createMember(server),
    options.borrower ?? createMember(server),
  ]);
  const tool = options.tool ?? (await createTool(server, lender));
  const [toolSnapshot, borrowerSnapshot] = await server.db.getAll(
    server.db.doc(`tools/${tool.id}`),
    server.db.doc(`users/${borrower.uid}`),
  );
  if (borrowerSnapshot.get("toolCount") === 0) {
    await createTool(server, borrower, { name: "Claw Hammer", category: "hand" });
  }

  const {
    state = "requested",
    startDate = getLocalDate(server.getNow(), toolSnapshot.get("timeZone")),
    endDate = addLocalDays(startDate, 2),
    message = "I'm putting up shelves this weekend.",
  } = options;
  const input = { toolId: tool.id, startDate, endDate, message };
  const { loanId } = await server.runCommand(borrower, "requestLoan", input);
  const loan = { id: loanId, lender, borrower, tool, startDate, endDate };
  await advanceLoan(server, loan, state);
  return loan;
}
