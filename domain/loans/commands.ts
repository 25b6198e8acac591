import { z } from "zod";

import { emptyResultSchema, type CommandDefinitions } from "../common/command";
import { countDaysBetween, localDateSchema } from "../common/dates";
import { createPhotoUrlsSchema, idSchema } from "../common/schemas";
import { createTextSchema } from "../common/text";
import { LIMITS } from "../limits";
import { createPublicTextSchema } from "../safety/publicText";
import { handoffStageSchema } from "./loan";

export const LOAN_TOO_LONG_MESSAGE = `A loan can last at most ${LIMITS.loanMaxDays} days.`;
const PROBLEM_NOTE_REQUIRED_MESSAGE = "Say what the problem is.";
const STARS_MESSAGE = "Choose 1 to 5 stars.";

const loanInputSchema = z.object({ loanId: idSchema });

const reasonInputSchema = loanInputSchema.extend({
  reason: createTextSchema({ maxLength: LIMITS.loanReasonMaxLength }).default(""),
});

const noteOptions = { maxLength: LIMITS.handoffNoteMaxLength, isMultiline: true };
export const handoffPhotoUrlsSchema = createPhotoUrlsSchema(LIMITS.handoffPhotoMaxCount);
const missingPartsSchema = z
  .array(z.string().max(LIMITS.toolPartMaxLength))
  .max(LIMITS.toolPartMaxCount)
  .default([]);

/** What a member fills in at a handoff, besides the photos. */
export const handoffFormSchema = z
  .object({
    note: createTextSchema(noteOptions).default(""),
    missingParts: missingPartsSchema,
    hasProblem: z.boolean().default(false),
  })
  .refine(({ hasProblem, note }) => !hasProblem || note !== "", {
    path: ["note"],
    error: PROBLEM_NOTE_REQUIRED_MESSAGE,
  });

const handoffInputSchema = loanInputSchema.extend({
  stage: handoffStageSchema,
  photoUrls: handoffPhotoUrlsSchema,
});

/** `date` and `time` are on the clock of the loan's time zone. */
const meetingInputSchema = loanInputSchema.extend({
  stage: handoffStageSchema,
  date: localDateSchema,
  time: z.iso.time({ precision: -1, error: "Choose a time." }),
});

const extensionInputSchema = loanInputSchema.extend({ endDate: localDateSchema });

const requestInputSchema = z
  .object({
    toolId: idSchema,
    startDate: localDateSchema,
    endDate: localDateSchema,
    message: createTextSchema({
      maxLength: LIMITS.loanMessageMaxLength,
      isMultiline: true,
    }).default(""),
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ["endDate"],
    error: "The end date can't be before the start date.",
  })
  .refine(({ startDate, endDate }) => countDaysBetween(startDate, endDate) <= LIMITS.loanMaxDays, {
    path: ["endDate"],
    error: LOAN_TOO_LONG_MESSAGE,
  });

/**
 * A command that answers something repeats what the member saw (photos, a time, an end date), so
 * that it cannot apply to a newer version.
 */
export const loanCommands = {
  requestLoan: { input: requestInputSchema, result: z.object({ loanId: z.string() }) },
  approveLoan: { input: reasonInputSchema, result: emptyResultSchema },
  declineLoan: { input: reasonInputSchema, result: emptyResultSchema },
  cancelLoan: {
    /** `isToolWithLender` must be true once pickup photos exist. */
    input: reasonInputSchema.extend({ isToolWithLender: z.boolean().default(false) }),
    result: emptyResultSchema,
  },
  recordHandoff: {
    input: handoffFormSchema.safeExtend(handoffInputSchema.shape),
    result: emptyResultSchema,
  },
  confirmHandoff: {
    input: handoffInputSchema.extend({
      problem: z
        .object({
          note: createTextSchema({
            ...noteOptions,
            requiredMessage: PROBLEM_NOTE_REQUIRED_MESSAGE,
          }),
          photoUrls: handoffPhotoUrlsSchema.or(z.tuple([])).default([]),
          missingParts: missingPartsSchema,
        })
        .optional(),
    }),
    result: emptyResultSchema,
  },
  rateLoan: {
    input: loanInputSchema.extend({
      stars: z.int(STARS_MESSAGE).min(1, STARS_MESSAGE).max(5, STARS_MESSAGE),
      text: createPublicTextSchema({
        maxLength: LIMITS.reviewMaxLength,
        isMultiline: true,
      }).default(""),
    }),
    result: emptyResultSchema,
  },
  proposeHandoffTime: { input: meetingInputSchema, result: emptyResultSchema },
  acceptHandoffTime: { input: meetingInputSchema, result: emptyResultSchema },
  requestExtension: { input: extensionInputSchema, result: emptyResultSchema },
  approveExtension: { input: extensionInputSchema, result: emptyResultSchema },
  declineExtension: { input: extensionInputSchema, result: emptyResultSchema },
  closeLoanUnresolved: { input: reasonInputSchema, result: emptyResultSchema },
} satisfies CommandDefinitions;
