import { DomainError, parseInput } from "@domain/common/errors";
import { suggestionInputSchema, type Suggestion } from "@domain/photos/suggestion";
import { parsePhotoId } from "@domain/photos/urls";

import { readActiveMember, type Caller } from "../core/caller";
import { consumeFixedWindowRateLimit } from "../core/fixedWindowRateLimit";
import type { Server } from "../core/server";
import { getFileKey, getPhotoPath } from "../media/photo";

/** Resolves to undefined unless `uid` uploaded the photo at `photoUrl`. */
async function readOwnThumbnail(
  { db, adapters }: Server,
  uid: string,
  photoUrl: string,
): Promise<Buffer | undefined> {
  const photoId = parsePhotoId(adapters.mediaUrl, photoUrl);
  if (!photoId) return undefined;
  const [photo, thumbnail] = await Promise.all([
    db.doc(getPhotoPath(photoId)).get(),
    adapters.fileStore.read(getFileKey(photoId, "thumbnail")),
  ]);
  return photo.get("uploaderId") === uid ? thumbnail : undefined;
}

/** Classifies one of the caller's own uploads. It reads the `FileStore` and never fetches a URL. */
export async function suggestFromPhoto(
  server: Server,
  caller: Caller | null,
  data: unknown,
): Promise<Suggestion> {
  const { photoUrl } = parseInput(suggestionInputSchema, data);
  const member = await readActiveMember(server, caller);
  const [thumbnail] = await Promise.all([
    readOwnThumbnail(server, member.id, photoUrl),
    consumeFixedWindowRateLimit(server, "suggestion", member.id),
  ]);
  if (!thumbnail) throw new DomainError("not-found", "That photo isn't available.", "photoUrl");
  return server.adapters.photoClassifier.classify(thumbnail);
}
