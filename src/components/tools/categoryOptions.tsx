import { CATEGORY_LABELS } from "@domain/tools/labels";
import { toolCategorySchema } from "@domain/tools/tool";

import { CategoryIcon } from "../art/CategoryIcon";

/** The categories as chip options. */
export const CATEGORY_OPTIONS = toolCategorySchema.options.map((category) => ({
  value: category,
  label: CATEGORY_LABELS[category],
  renderIcon: (color: string) => <CategoryIcon category={category} size={20} color={color} />,
}));
