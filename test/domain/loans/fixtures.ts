import { createConversation } from "@domain/chat/conversation";
import { loanSchema } from "@domain/loans/loan";

/** 10:00 on June 1 in Portland, Oregon. */
export const NOW = new Date("2030-06-01T17:00:00Z");

export function buildRecord(recordedBy, recordedAt = NOW) {
  return { recordedBy, recordedAt, missingParts: [], hasProblem: false, objection: null };
}

/** A loan for June 1–3 between the members "lender" and "borrower". */
export function buildLoan(overrides = {}) {
  return loanSchema.parse({
    ...createConversation(["lender", "borrower"]),
    id: "loan",
    toolId: "tool",
    toolName: "Cordless Drill",
    toolPhotoUrl: "https://example.com/drill.jpg",
    timeZone: "America/Los_Angeles",
    lenderId: "lender",
    lenderName: "Lena",
    borrowerId: "borrower",
    borrowerName: "Ben",
    startDate: "2030-06-01",
    endDate: "2030-06-03",
    message: "",
    state: "requested",
    createdAt: NOW,
    updatedAt: NOW,
    ...overrides,
  });
}
