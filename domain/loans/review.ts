import { sum } from "es-toolkit";
import { z } from "zod";

import { timestampSchema } from "../common/schemas";
import type { Member } from "../members/member";
import { loanRoleSchema } from "./loan";

/** `reviews/{loanId}_{authorId}` */
export const reviewSchema = z.object({
  id: z.string(),
  loanId: z.string(),
  toolName: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  subjectId: z.string(),
  /** The subject's role in the loan. */
  role: loanRoleSchema,
  stars: z.number(),
  text: z.string(),
  createdAt: timestampSchema,
});
export type Review = z.infer<typeof reviewSchema>;

type RatingFields = Pick<Member, "starCounts" | "ratingCount" | "ratingAvg">;

/** A member's rating after one review of `stars` is added (`delta` 1) or removed (`delta` -1). */
export function recalculateRating(
  member: Pick<Member, "starCounts">,
  stars: number,
  delta: 1 | -1,
): RatingFields {
  const starCounts = member.starCounts.map((count, index) =>
    index + 1 === stars ? count + delta : count,
  );
  const ratingCount = sum(starCounts);
  const starTotal = sum(starCounts.map((count, index) => count * (index + 1)));
  return { starCounts, ratingCount, ratingAvg: ratingCount === 0 ? 0 : starTotal / ratingCount };
}
