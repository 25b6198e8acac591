import { subDays } from "date-fns/subDays";
import type { Query } from "firebase-admin/firestore";

import { DomainError } from "@domain/common/errors";
import { LIMITS } from "@domain/limits";
import { parsePhotoId, PHOTO_SIZES } from "@domain/photos/urls";

import { iteratePages } from "../core/documents";
import type { Server } from "../core/server";
import { runTransaction } from "../core/transaction";
import { getFileKey, getPhotoPath, PHOTO_COLLECTION, photoSchema, type Photo } from "./photo";

const DELETION_PAGE_SIZE = 25;

type PhotoPredicate = (photo: Photo) => boolean;

/**
 * `shouldDelete` runs in a transaction, so no command can reference the photo after the check.
 * The document is deleted last, so a repeat or the sweep completes an interrupted deletion.
 */
async function deletePhotoIf(
  server: Server,
  photoId: string,
  shouldDelete: PhotoPredicate,
): Promise<void> {
  const photoPath = getPhotoPath(photoId);
  const isDeleting = await runTransaction(server, async ({ transaction }) => {
    const photo = await transaction.get(photoPath, photoSchema);
    if (!photo || !shouldDelete(photo)) return false;
    transaction.update(photoPath, { isDeleting: true });
    return true;
  });
  if (!isDeleting) return;

  const { fileStore } = server.adapters;
  await Promise.all(PHOTO_SIZES.map((size) => fileStore.delete(getFileKey(photoId, size))));
  await server.db.doc(photoPath).delete();
}

async function deletePhotosIf(
  server: Server,
  query: Query,
  shouldDelete: PhotoPredicate,
): Promise<void> {
  for await (const page of iteratePages(query, DELETION_PAGE_SIZE)) {
    await Promise.all(page.map(({ id }) => deletePhotoIf(server, id, shouldDelete)));
  }
}

/** Deletes the photo at `url` at the request of `uid`. Succeeds when it does not exist. */
export async function deleteOwnPhoto(server: Server, uid: string, url: string): Promise<void> {
  const photoId = parsePhotoId(server.adapters.mediaUrl, url);
  if (!photoId) throw new DomainError("invalid-argument", "That isn't an Overfence photo.");

  await deletePhotoIf(server, photoId, (photo) => {
    if (photo.uploaderId !== uid) {
      throw new DomainError("permission-denied", "You can only remove your own photos.");
    }
    if (photo.loanReferenceCount > 0) {
      throw new DomainError("failed-precondition", "This photo is part of a loan's record.");
    }
    if (photo.toolReferenceCount > 0) {
      throw new DomainError("failed-precondition", "Remove this photo from your listing first.");
    }
    return true;
  });
}

/** Deletes every photo that `uid` uploaded, except those that a loan shows. Idempotent. */
export function deleteMemberPhotos(server: Server, uid: string): Promise<void> {
  const query = server.db.collection(PHOTO_COLLECTION).where("uploaderId", "==", uid);
  return deletePhotosIf(server, query, (photo) => photo.loanReferenceCount === 0);
}

/** Deletes the photos that no tool or loan has shown for `LIMITS.unusedUploadRetentionDays`. */
export function sweepUnusedPhotos(server: Server): Promise<void> {
  const cutoff = subDays(server.getNow(), LIMITS.unusedUploadRetentionDays);
  const query = server.db.collection(PHOTO_COLLECTION).where("unusedSince", "<", cutoff);
  return deletePhotosIf(
    server,
    query,
    ({ unusedSince }) => unusedSince !== null && unusedSince < cutoff,
  );
}
