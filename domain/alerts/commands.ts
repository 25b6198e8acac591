import { z } from "zod";

import { emptyResultSchema, type CommandDefinitions } from "../common/command";
import { idSchema } from "../common/schemas";
import { createTextSchema } from "../common/text";
import { LIMITS } from "../limits";
import { preferencesSchema } from "../members/preferences";
import { isSearchable } from "../search/query";

const searchTextSchema = createTextSchema({ maxLength: LIMITS.searchTextMaxLength }).refine(
  isSearchable,
  `Type at least ${LIMITS.searchTextMinLength} letters or digits.`,
);

export const alertCommands = {
  addSavedTool: { input: z.object({ toolId: idSchema }), result: emptyResultSchema },
  addSavedSearch: {
    input: z.object({ text: searchTextSchema, radiusKm: preferencesSchema.shape.radiusKm }),
    result: emptyResultSchema,
  },
} satisfies CommandDefinitions;
