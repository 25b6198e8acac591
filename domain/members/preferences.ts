import { z } from "zod";

import { distanceUnitSchema } from "../common/geo";
import { noticeCategorySchema } from "../notices/notice";

export const RADIUS_OPTIONS_KM = [1, 2, 5, 10, 25] as const;

/** `users/{uid}/private/preferences`. The owner writes it, and any field may be absent. */
export const preferencesSchema = z.object({
  radiusKm: z.literal(RADIUS_OPTIONS_KM).default(5),
  distanceUnit: distanceUnitSchema.default("km"),
  /** "device" applies only while the location permission is granted. */
  distanceOrigin: z.enum(["device", "home"]).default("device"),
  mutedCategories: z.array(noticeCategorySchema).default([]),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES = preferencesSchema.parse({});
