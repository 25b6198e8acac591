import { z } from "zod";

import { dateRangeSchema } from "../common/dates";
import type { GeoPoint } from "../common/geo";
import { timestampSchema } from "../common/schemas";

export const toolCategorySchema = z.enum(
  ["power", "hand", "garden", "ladder", "cleaning", "automotive", "other"],
  "Choose a category.",
);
export type ToolCategory = z.infer<typeof toolCategorySchema>;

export const toolConditionSchema = z.enum(["new", "good", "worn"], "Choose a condition.");
export type ToolCondition = z.infer<typeof toolConditionSchema>;

/** The dates of one approved or active loan. Members can read it, so it holds no borrower id. */
const bookingSchema = dateRangeSchema.extend({
  loanId: z.string(),
  isActive: z.boolean(),
  /** The pickup deadline, after which the dates are free. Null once pickup photos exist. */
  expiresAt: timestampSchema.nullable(),
});
export type Booking = z.infer<typeof bookingSchema>;

/** `tools/{id}` */
export const toolSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  ownerName: z.string(),
  ownerRatingAvg: z.number(),
  ownerRatingCount: z.number(),
  name: z.string(),
  category: toolCategorySchema,
  description: z.string(),
  condition: toolConditionSchema,
  photoUrls: z.tuple([z.string()], z.string()),
  parts: z.array(z.string()),
  pickupLat: z.number(),
  pickupLng: z.number(),
  /** The pickup point is the owner's public point, and follows it when the owner moves. */
  usesPublicPoint: z.boolean().default(false),
  zip: z.string(),
  timeZone: z.string(),
  geohash: z.string(),
  nameTokens: z.array(z.string()),
  status: z.enum(["available", "onLoan", "paused"]),
  bookings: z.array(bookingSchema),
  /** Dates that the owner keeps for themselves. */
  blockedRanges: z.array(dateRangeSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Tool = z.infer<typeof toolSchema>;
export type ToolStatus = Tool["status"];

export function getPickupPoint(tool: Pick<Tool, "pickupLat" | "pickupLng">): GeoPoint {
  return { lat: tool.pickupLat, lng: tool.pickupLng };
}

/** The status of a tool that is not paused. */
export function getListedStatus(bookings: Booking[]): ToolStatus {
  return bookings.some(({ isActive }) => isActive) ? "onLoan" : "available";
}

/**
 * The fields to write for `status`. Queries filter on `isListed`, since one equality filter scans
 * one index range where `status in [...]` scans two.
 */
export function getStatusFields(status: ToolStatus): { status: ToolStatus; isListed: boolean } {
  return { status, isListed: status !== "paused" };
}
