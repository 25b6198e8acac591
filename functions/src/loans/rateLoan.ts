import { getMemberPath } from "@domain/common/paths";
import { getOtherParty } from "@domain/loans/loan";
import { recalculateRating, type Review } from "@domain/loans/review";
import { memberSchema } from "@domain/members/member";

import type { CommandHandler } from "../core/handlers";
import { enqueueJob } from "../core/jobs";
import { syncRatingCopiesJob } from "../tools/memberLifecycle";
import { runLoanAction } from "./runLoanAction";

export const rateLoan: CommandHandler<"rateLoan"> = (context, { loanId, stars, text }) =>
  runLoanAction(context, loanId, "rate", async (loan) => {
    const { transaction, member, now } = context;
    const { id: subjectId, role } = getOtherParty(loan, member.id);
    const subject = await transaction.get(getMemberPath(subjectId), memberSchema);
    if (!subject) throw new Error(`Party ${subjectId} of loan ${loanId} has no member document.`);

    const review: Omit<Review, "id"> = {
      loanId,
      toolName: loan.toolName,
      authorId: member.id,
      authorName: member.displayName,
      subjectId,
      role,
      stars,
      text,
      createdAt: now,
    };
    transaction.create(`reviews/${loanId}_${member.id}`, review);
    transaction.update(getMemberPath(subjectId), recalculateRating(subject, stars, 1));
    enqueueJob(context, syncRatingCopiesJob, { uid: subjectId });
    return { changes: { ratedBy: [...loan.ratedBy, member.id] } };
  });
