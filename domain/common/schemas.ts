import { z } from "zod";

import { LIMITS } from "../limits";

/** A Firestore document id or Auth uid. Excludes path separators and reserved `__name__` ids. */
export const idSchema = z.string().regex(/^(?!__)[\w-]{1,128}$/, "That link or id isn't valid.");

interface TimestampLike {
  toDate(): Date;
}

function isTimestampLike(value: unknown): value is TimestampLike {
  return typeof (value as Partial<TimestampLike> | null)?.toDate === "function";
}

/** Parses a Firestore `Timestamp`, a `Date` or the offline cache's ISO string to a `Date`. */
export const timestampSchema = z.preprocess((value) => {
  if (isTimestampLike(value)) return value.toDate();
  return typeof value === "string" ? new Date(value) : value;
}, z.date());

export const photoUrlSchema = z.string().min(1).max(LIMITS.photoUrlMaxLength);

export function createPhotoUrlsSchema(maxCount: number) {
  return z
    .array(photoUrlSchema)
    .min(1, "Add at least 1 photo.")
    .max(maxCount, `Add at most ${maxCount} photos.`)
    .refine((urls) => new Set(urls).size === urls.length, "Add each photo only once.");
}
