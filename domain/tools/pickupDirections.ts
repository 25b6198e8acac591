import { z } from "zod";

/** `pickupDirections/{toolId}`: private to the owner. It exists only while `text` is not empty. */
export const pickupDirectionsSchema = z.object({ ownerId: z.string(), text: z.string() });
