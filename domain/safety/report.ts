import { z } from "zod";

import { timestampSchema } from "../common/schemas";
import { createTextSchema } from "../common/text";
import { LIMITS } from "../limits";

/** `reports/{id}`, which only operators read. */
export const reportSchema = z.object({
  id: z.string(),
  reporterId: z.string(),
  targetType: z.enum(["user", "tool", "review"]),
  targetId: z.string(),
  reason: z.string(),
  createdAt: timestampSchema,
});
export type Report = z.infer<typeof reportSchema>;
export type ReportTarget = Pick<Report, "targetType" | "targetId">;

const TARGET_COLLECTIONS = { user: "users", tool: "tools", review: "reviews" };

export function getReportTargetPath({ targetType, targetId }: ReportTarget): string {
  return `${TARGET_COLLECTIONS[targetType]}/${targetId}`;
}

/** The rules require this id, which allows one report per reporter and target. */
export function getReportPath(reporterId: string, { targetType, targetId }: ReportTarget): string {
  return `reports/${reporterId}_${targetType}_${targetId}`;
}

const OTHER_CATEGORY = "Something else";

export const REPORT_CATEGORIES = {
  user: ["Harassment or hate", "Scam or spam", "Damaged or kept a tool", OTHER_CATEGORY],
  tool: ["Unsafe or illegal", "Asks for money", "Offensive or misleading", OTHER_CATEGORY],
  review: ["Harassment or hate", "Not true", "Shares private details", OTHER_CATEGORY],
};

/** Yields a report's `reason`. `details` may quote a slur, so it is not filtered. */
export const reportFormSchema = z
  .object({
    category: z.string().min(1, "Choose a reason."),
    details: createTextSchema({ maxLength: LIMITS.reportDetailsMaxLength, isMultiline: true }),
  })
  .refine(({ category, details }) => category !== OTHER_CATEGORY || details !== "", {
    path: ["details"],
    error: "Tell us what happened.",
  })
  .transform(({ category, details }) => ({
    reason: details ? `${category}: ${details}` : category,
  }));
