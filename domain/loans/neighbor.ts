import { z } from "zod";

import { getMemberPath } from "../common/paths";
import { timestampSchema } from "../common/schemas";

/** `users/{uid}/neighbors/{id}`: a member whom `uid` has lent to or borrowed from. */
export const neighborSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  loanCount: z.number(),
  lastToolName: z.string(),
  lastLoanAt: timestampSchema,
});

export function getNeighborsPath(uid: string): string {
  return `${getMemberPath(uid)}/neighbors`;
}
