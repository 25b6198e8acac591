import type { z } from "zod";

import { createLink } from "@domain/common/links";
import { getMemberPath, getToolPath } from "@domain/common/paths";
import { recalculateRating, reviewSchema } from "@domain/loans/review";
import { memberSchema, type Member } from "@domain/members/member";
import { toolSchema } from "@domain/tools/tool";
import { enqueueJob } from "@functions/core/jobs";
import type { Server } from "@functions/core/server";
import { runTransaction, type TransactionContext } from "@functions/core/transaction";
import { createNotice } from "@functions/notices/createNotice";
import { syncSuspensionJob } from "@functions/safety/syncSuspension";
import { endSos } from "@functions/sos/endSos";
import { findOpenSos } from "@functions/sos/queries";
import { deleteOwnerTool } from "@functions/tools/deleteTool";
import { syncRatingCopiesJob } from "@functions/tools/memberLifecycle";

import { quoteText } from "./reports";

async function requireDocument<T>(context: TransactionContext, path: string, schema: z.ZodType<T>) {
  const document = await context.transaction.get(path, schema);
  if (!document) throw new Error(`No document at ${path}.`);
  return document;
}

function requireMember(context: TransactionContext, uid: string): Promise<Member> {
  return requireDocument(context, getMemberPath(uid), memberSchema);
}

function createRemovalNotice(context: TransactionContext, authorId: string, subject: string) {
  return createNotice(context, authorId, {
    category: "community",
    title: `We removed your ${subject}`,
    body: "It didn't follow the Overfence terms. Contact support if you think we got it wrong.",
    link: createLink("member", authorId),
  });
}

export function removeTool(server: Server, toolId: string): Promise<string> {
  return runTransaction(server, async (context) => {
    const tool = await requireDocument(context, getToolPath(toolId), toolSchema);
    const owner = await requireMember(context, tool.ownerId);
    await deleteOwnerTool(context, owner, tool);
    await createRemovalNotice(context, owner.id, `listing for ${tool.name}`);
    return `Removed tool ${toolId} ${quoteText(tool.name)}.`;
  });
}

export function removeReview(server: Server, reviewId: string): Promise<string> {
  return runTransaction(server, async (context) => {
    const reviewPath = `reviews/${reviewId}`;
    const review = await requireDocument(context, reviewPath, reviewSchema);
    const subject = await requireMember(context, review.subjectId);
    const rating = recalculateRating(subject, review.stars, -1);
    context.transaction.delete(reviewPath);
    context.transaction.update(getMemberPath(subject.id), rating);
    enqueueJob(context, syncRatingCopiesJob, { uid: subject.id });
    await createRemovalNotice(context, review.authorId, `review of ${subject.displayName}`);
    return `Removed review ${reviewId} and recalculated the rating of user ${subject.id}.`;
  });
}

/** The status takes effect at once. The deployed job function then updates tools and loans. */
export function setMemberStatus(
  server: Server,
  uid: string,
  status: "active" | "suspended",
): Promise<string> {
  return runTransaction(server, async (context) => {
    const member = await requireMember(context, uid);
    if (member.status === "deleted") throw new Error(`User ${uid} is deleted.`);
    const sos = await findOpenSos(context, uid);
    if (sos && status === "suspended") endSos(context, sos);
    context.transaction.update(getMemberPath(uid), { status });
    enqueueJob(context, syncSuspensionJob, { uid });
    return `User ${uid} ${quoteText(member.displayName)} is ${status}.`;
  });
}
