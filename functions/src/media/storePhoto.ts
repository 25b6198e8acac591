import { createHash } from "node:crypto";

import { z } from "zod";

import { DomainError } from "@domain/common/errors";
import { getLoanPath } from "@domain/common/paths";
import { parseUploadPath, type UploadTarget } from "@domain/photos/paths";
import { createPhotoUrl, PHOTO_SIZES } from "@domain/photos/urls";

import { parseDocument } from "../core/documents";
import { consumeFixedWindowRateLimit } from "../core/fixedWindowRateLimit";
import type { Server } from "../core/server";
import { runTransaction } from "../core/transaction";
import { getFileKey, getPhotoPath, photoSchema, type Photo } from "./photo";
import { processPhoto } from "./processPhoto";

interface Upload {
  uploaderId: string;
  path: string;
  file: Buffer;
}

const loanPartiesSchema = z.object({ lenderId: z.string(), borrowerId: z.string() });

async function readAllowedUploaderIds({ db }: Server, target: UploadTarget): Promise<string[]> {
  if (target.type === "tool") return [target.ownerId];
  const snapshot = await db.doc(getLoanPath(target.loanId)).get();
  if (!snapshot.exists) return [];
  const { lenderId, borrowerId } = parseDocument(snapshot, loanPartiesSchema);
  return [lenderId, borrowerId];
}

/** A content hash: equal for a retry, different for other bytes, unguessable without the file. */
function createPhotoId({ uploaderId, path, file }: Upload): string {
  return createHash("sha256").update(`${uploaderId}\n${path}\n`).update(file).digest("hex");
}

/** Validates, re-encodes and stores `upload`, and returns the photo's URL. Idempotent. */
export async function storePhoto(server: Server, upload: Upload): Promise<string> {
  const { uploaderId } = upload;
  const { fileStore, mediaUrl } = server.adapters;
  const target = parseUploadPath(upload.path);

  const allowedUploaderIds = await readAllowedUploaderIds(server, target);
  if (!allowedUploaderIds.includes(uploaderId)) {
    const message = "You can only add photos to your own tools and loans.";
    throw new DomainError("permission-denied", message);
  }
  await consumeFixedWindowRateLimit(server, "photoUpload", uploaderId);

  const jpegs = await processPhoto(upload.file);
  const photoId = createPhotoId(upload);

  // The document precedes the files, so the sweep also finds an interrupted upload's files.
  await runTransaction(server, async ({ transaction, now }) => {
    const existingPhoto = await transaction.get(getPhotoPath(photoId), photoSchema);
    const isInUse = existingPhoto?.unusedSince === null;
    if (isInUse) return;
    transaction.set(getPhotoPath(photoId), {
      uploaderId,
      loanId: target.type === "loan" ? target.loanId : null,
      toolReferenceCount: 0,
      loanReferenceCount: 0,
      unusedSince: now,
      isDeleting: false,
    } satisfies Omit<Photo, "id">);
  });
  await Promise.all(
    PHOTO_SIZES.map((size) => fileStore.write(getFileKey(photoId, size), jpegs[size])),
  );
  return createPhotoUrl(mediaUrl, photoId);
}
