import { z } from "zod";

import { timestampSchema } from "@domain/common/schemas";
import type { PhotoSize } from "@domain/photos/urls";

export const PHOTO_COLLECTION = "photos";

/** `photos/{id}`: who uploaded a photo and what shows it. Its bytes are in the `FileStore`. */
export const photoSchema = z.object({
  id: z.string(),
  uploaderId: z.string(),
  /** The loan in the upload path. Null for a tool photo. */
  loanId: z.string().nullable(),
  toolReferenceCount: z.number(),
  loanReferenceCount: z.number(),
  /** Null while a tool or loan shows the photo. */
  unusedSince: timestampSchema.nullable(),
  /** Set before the files are deleted, so that no command references the photo in between. */
  isDeleting: z.boolean(),
});
export type Photo = z.infer<typeof photoSchema>;

export function getPhotoPath(photoId: string): string {
  return `${PHOTO_COLLECTION}/${photoId}`;
}

export function getFileKey(photoId: string, size: PhotoSize): string {
  return `${photoId}-${size}`;
}
