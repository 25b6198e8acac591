import { z } from "zod";

import { photoUrlSchema } from "../common/schemas";
import { toolCategorySchema } from "../tools/tool";

/** The input of the `suggestFromPhoto` callable. */
export const suggestionInputSchema = z.object({ photoUrl: photoUrlSchema });

const suggestedToolSchema = z.object({
  name: z.string(),
  description: z.string(),
  category: toolCategorySchema,
});
export type SuggestedTool = z.infer<typeof suggestedToolSchema>;

/**
 * The result of `suggestFromPhoto`: a name, description and category when the classifier is
 * confident, otherwise only a category, or none of them.
 */
export const suggestionSchema = suggestedToolSchema.partial().extend({
  /** The best candidate's score, from 0 to 1. It is not a calibrated probability. */
  confidence: z.number(),
  /** Up to two other plausible tools, most probable first. May be present without a name. */
  alternatives: z.array(suggestedToolSchema),
});
export type Suggestion = z.infer<typeof suggestionSchema>;
