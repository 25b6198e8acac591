import { uniqBy } from "es-toolkit";
import { z } from "zod";

import { emptyResultSchema, type CommandDefinitions } from "../common/command";
import { dateRangeSchema } from "../common/dates";
import { geoPointSchema } from "../common/geo";
import { createPhotoUrlsSchema, idSchema } from "../common/schemas";
import { createTextSchema } from "../common/text";
import { LIMITS } from "../limits";
import { createPublicTextSchema } from "../safety/publicText";
import { toolCategorySchema, toolConditionSchema } from "./tool";

export const partsSchema = z
  .array(
    createPublicTextSchema({
      maxLength: LIMITS.toolPartMaxLength,
      requiredMessage: "Name each part.",
    }),
  )
  .max(LIMITS.toolPartMaxCount, `List at most ${LIMITS.toolPartMaxCount} parts.`)
  .transform((parts) => uniqBy(parts, (part) => part.toLowerCase()));

/** An omitted optional field keeps its stored value. A new tool's `pickup` is the public point. */
export const saveToolInputSchema = z.object({
  toolId: idSchema.optional(),
  name: createPublicTextSchema({
    maxLength: LIMITS.toolNameMaxLength,
    requiredMessage: "Enter the tool's name.",
  }),
  category: toolCategorySchema,
  description: createPublicTextSchema({
    maxLength: LIMITS.toolDescriptionMaxLength,
    isMultiline: true,
  }),
  condition: toolConditionSchema,
  photoUrls: createPhotoUrlsSchema(LIMITS.toolPhotoMaxCount),
  pickup: geoPointSchema.optional(),
  parts: partsSchema.optional(),
  pickupDirections: createTextSchema({
    maxLength: LIMITS.pickupDirectionsMaxLength,
    isMultiline: true,
  }).optional(),
});

const toolIdInputSchema = z.object({ toolId: idSchema });

const toolDatesInputSchema = toolIdInputSchema
  .extend(dateRangeSchema.shape)
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ["endDate"],
    error: "The last day can't be before the first day.",
  });

export const toolCommands = {
  saveTool: { input: saveToolInputSchema, result: z.object({ toolId: z.string() }) },
  setToolPaused: {
    input: toolIdInputSchema.extend({ paused: z.boolean() }),
    result: emptyResultSchema,
  },
  deleteTool: { input: toolIdInputSchema, result: emptyResultSchema },
  blockToolDates: { input: toolDatesInputSchema, result: emptyResultSchema },
  unblockToolDates: { input: toolDatesInputSchema, result: emptyResultSchema },
} satisfies CommandDefinitions;
