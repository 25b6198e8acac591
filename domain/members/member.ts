import { z } from "zod";

import { timestampSchema } from "../common/schemas";

export const FORMER_MEMBER_NAME = "Former member";

/** `users/{uid}`: what other members may know. */
export const memberSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  zip: z.string(),
  status: z.enum(["active", "suspended", "deleted"]),
  ratingAvg: z.number(),
  ratingCount: z.number(),
  /** The number of reviews with 1 to 5 stars, at indexes 0 to 4. */
  starCounts: z.array(z.number()).length(5),
  toolCount: z.number(),
  /** Loans that were picked up and have since ended, by role. */
  lentCount: z.number(),
  borrowedCount: z.number(),
  onTimeReturnCount: z.number(),
  /** ID tokens from a sign-in before this time are rejected, although they have not expired. */
  signInsValidFrom: timestampSchema.optional(),
  createdAt: timestampSchema,
});
export type Member = z.infer<typeof memberSchema>;

export function isBorrowingUnlocked(member: Pick<Member, "toolCount">): boolean {
  return member.toolCount >= 1;
}
