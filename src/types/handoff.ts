import { z } from "zod";

import type { HandoffStage } from "@domain/loans/loan";

/** Identifies one handoff form. "objection" confirms the other party's record with a problem. */
export type HandoffTarget = { loanId: string; stage: HandoffStage; mode: "record" | "objection" };

/** The stored draft of a handoff form. Unlike the form's schema, it accepts unfinished input. */
export const handoffFieldsSchema = z.object({
  note: z.string(),
  missingParts: z.array(z.string()),
  hasProblem: z.boolean(),
});
export type HandoffFields = z.infer<typeof handoffFieldsSchema>;
