import { z } from "zod";

import { geoPointSchema } from "../common/geo";
import { normalizeSingleLineText } from "../common/text";
import { partsSchema, saveToolInputSchema } from "./commands";
import { toolCategorySchema, toolConditionSchema, type Tool } from "./tool";

/** The editor's fields as typed, valid or not. */
export const toolDraftSchema = z.object({
  name: z.string(),
  category: toolCategorySchema.nullable(),
  description: z.string(),
  condition: toolConditionSchema,
  /** Null until the member moves the pin. */
  pickup: geoPointSchema.nullable(),
  parts: z.string(),
  pickupDirections: z.string(),
});
export type ToolDraft = z.infer<typeof toolDraftSchema>;

export const EMPTY_TOOL_DRAFT: ToolDraft = {
  name: "",
  category: null,
  description: "",
  condition: "good",
  pickup: null,
  parts: "",
  pickupDirections: "",
};

export function createToolDraft(tool: Tool, pickupDirections = ""): ToolDraft {
  const { name, category, description, condition } = tool;
  const parts = tool.parts.join(", ");
  return { name, category, description, condition, pickup: null, parts, pickupDirections };
}

/** Parses "Battery, charger" to a list, and reports a part's issue on the whole field. */
const partsTextSchema = z.string().transform((text, context) => {
  const parts = text
    .split(/[,;\n]/)
    .map(normalizeSingleLineText)
    .filter(Boolean);
  const result = partsSchema.safeParse(parts);
  for (const { message } of result.error?.issues ?? []) context.addIssue(message);
  return result.data;
});

/** Validates a `ToolDraft` and converts it to input of `saveTool`. */
export const toolFormSchema = saveToolInputSchema.omit({ toolId: true, photoUrls: true }).extend({
  category: toolDraftSchema.shape.category.pipe(toolCategorySchema),
  pickup: toolDraftSchema.shape.pickup.transform((pickup) => pickup ?? undefined),
  parts: partsTextSchema,
  pickupDirections: saveToolInputSchema.shape.pickupDirections.unwrap(),
});
