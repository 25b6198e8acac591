import { countBy, difference, forEachAsync } from "es-toolkit";
import { FieldValue } from "firebase-admin/firestore";

import { DomainError } from "@domain/common/errors";
import { parsePhotoId } from "@domain/photos/urls";

import type { MemberContext } from "../core/handlers";
import type { TransactionContext } from "../core/transaction";
import { getPhotoPath, photoSchema, type Photo } from "./photo";

interface PhotoChange {
  previousUrls: readonly string[];
  nextUrls: readonly string[];
}

type ReferenceCountField = "toolReferenceCount" | "loanReferenceCount";

/** Resolves to null unless `url` was issued by the `media` function and its photo still exists. */
async function readPhotoByUrl(
  { transaction, adapters }: TransactionContext,
  url: string,
): Promise<Photo | null> {
  const photoId = parsePhotoId(adapters.mediaUrl, url);
  const photo = photoId ? await transaction.get(getPhotoPath(photoId), photoSchema) : null;
  return photo?.isDeleting ? null : photo;
}

function changeReferenceCount(
  { transaction, now }: TransactionContext,
  photo: Photo,
  field: ReferenceCountField,
  delta: number,
): void {
  const totalCount = photo.toolReferenceCount + photo.loanReferenceCount + delta;
  transaction.update(getPhotoPath(photo.id), {
    [field]: FieldValue.increment(delta),
    unusedSince: totalCount === 0 ? now : null,
  });
}

/** Subtracts one reference from `field` for each item of `urls`, which may repeat. */
export async function releasePhotos(
  context: TransactionContext,
  field: ReferenceCountField,
  urls: readonly string[],
): Promise<void> {
  await forEachAsync(Object.entries(countBy(urls, (url) => url)), async ([url, count]) => {
    const photo = await readPhotoByUrl(context, url);
    if (photo) changeReferenceCount(context, photo, field, -count);
  });
}

/** `loanId` is null for a tool's photos. */
async function updateReferences(
  context: MemberContext,
  loanId: string | null,
  { previousUrls, nextUrls }: PhotoChange,
): Promise<void> {
  const field = loanId ? "loanReferenceCount" : "toolReferenceCount";

  await forEachAsync(nextUrls, async (url) => {
    if (context.adapters.isExternalPhotoAllowed(url)) return;
    const photo = await readPhotoByUrl(context, url);
    if (photo?.uploaderId !== context.caller.uid || photo.loanId !== loanId) {
      const message = "One of these photos isn't available. Remove it and add it again.";
      throw new DomainError("invalid-argument", message, "photoUrls");
    }
    if (!previousUrls.includes(url)) changeReferenceCount(context, photo, field, 1);
  });

  await releasePhotos(context, field, difference(previousUrls, nextUrls));
}

/**
 * Records which photos a tool shows. Throws unless the caller uploaded each of `nextUrls` as a
 * tool photo. `previousUrls` is empty for a new tool.
 */
export function updateToolPhotos(context: MemberContext, change: PhotoChange): Promise<void> {
  return updateReferences(context, null, change);
}

/**
 * Records which photos one stage of a handoff shows. Throws unless the caller uploaded each of
 * `nextUrls` for `loanId`.
 */
export function updateHandoffPhotos(
  context: MemberContext,
  loanId: string,
  change: PhotoChange,
): Promise<void> {
  return updateReferences(context, loanId, change);
}

/**
 * Records that a new loan shows its tool's photo `url`, which then outlives the tool. It does not
 * read the photo, so concurrent requests for one tool do not contend for it.
 */
export function retainToolPhotoForLoan(
  { transaction, adapters }: TransactionContext,
  url: string,
): void {
  const photoId = parsePhotoId(adapters.mediaUrl, url);
  if (!photoId) return;
  transaction.update(getPhotoPath(photoId), { loanReferenceCount: FieldValue.increment(1) });
}
