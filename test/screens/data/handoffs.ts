import { createLink } from "@domain/common/links";

import { createLoan } from "../../support/loans";
import {
  createResident,
  createSampleTool,
  getDateRange,
  recordSampleHandoff,
  rewindServer,
} from "./fixtures";

async function createUnresolvedLoan(server, lender, borrower) {
  const lastMonth = rewindServer(server, 20 * 24);
  const tool = await createSampleTool(lastMonth, lender, "hedgeTrimmer");
  const loan = await createLoan(lastMonth, { lender, borrower, tool, state: "approved" });
  await recordSampleHandoff(lastMonth, loan, "pickup");
  const reason = "Sam has not answered since the pickup.";
  await server.runCommand(lender, "closeLoanUnresolved", { loanId: loan.id, reason });
  return loan;
}

/** Loans for the scenes that change server data. Resolves like `arrangeEverydayData`. */
export async function arrangeHandoffData(baseServer) {
  const server = rewindServer(baseServer, 0.5);
  const [member, neighbor] = await Promise.all([
    createResident(server, "Rosa Delgado"),
    createResident(server, "Sam Whitaker", 1),
  ]);
  const [ownTool, tool] = await Promise.all([
    createSampleTool(server, member, "stepLadder"),
    createSampleTool(server, neighbor, "drill"),
  ]);

  const borrowing = { lender: neighbor, borrower: member, tool };
  const declined = await createLoan(server, borrowing);
  const reason = "Sorry, I need it myself that weekend.";
  await server.runCommand(neighbor, "declineLoan", { loanId: declined.id, reason });
  const unconfirmed = await createLoan(server, { ...borrowing, state: "approved" });
  const replacedRecord = { recorder: member, variants: [2], note: "The case has a small dent." };
  await recordSampleHandoff(server, unconfirmed, "pickup", replacedRecord);
  await recordSampleHandoff(server, unconfirmed, "pickup", { variants: [0, 1] });

  const lending = { lender: member, borrower: neighbor, tool: ownTool };
  const extended = await createLoan(server, { ...lending, state: "approved" });
  const { endDate } = getDateRange(server, 0, 5);
  await server.runCommand(neighbor, "requestExtension", { loanId: extended.id, endDate });
  const unresolved = await createUnresolvedLoan(server, member, neighbor);

  return {
    member,
    links: {
      declinedLoan: createLink("loan", declined.id),
      unconfirmedLoan: createLink("loan", unconfirmed.id),
      extendedLoan: createLink("loan", extended.id),
      unresolvedLoan: createLink("loan", unresolved.id),
    },
  };
}
