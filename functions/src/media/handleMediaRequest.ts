import { FirebaseAuthError } from "firebase-admin/auth";
import { HttpsError, type HttpsFunction, type Request } from "firebase-functions/https";
import { z } from "zod";

import { DomainError, parseInput } from "@domain/common/errors";
import { idSchema } from "@domain/common/schemas";
import type { Member } from "@domain/members/member";
import { PHOTO_SIZES } from "@domain/photos/urls";

import { createCaller, readActiveMember } from "../core/caller";
import type { Server } from "../core/server";
import { deleteOwnPhoto } from "./deletePhotos";
import { getFileKey } from "./photo";
import { storePhoto } from "./storePhoto";

type Response = Parameters<HttpsFunction>[1];

/** `private` keeps shared caches from serving a photo after its deletion. */
const PHOTO_CACHE_CONTROL = "private, max-age=31536000, immutable";

const getQuerySchema = z.object({ id: idSchema, size: z.enum(PHOTO_SIZES).default("full") });
const postQuerySchema = z.object({ path: z.string() });
const deleteQuerySchema = z.object({ url: z.string() });

async function authenticateMember(server: Server, request: Request): Promise<Member> {
  const idToken = request.get("Authorization")?.match(/^Bearer (.+)$/i)?.[1] ?? "";
  const caller = await server.auth.verifyIdToken(idToken).then(createCaller, (error: unknown) => {
    if (error instanceof FirebaseAuthError) return null;
    throw error;
  });
  return readActiveMember(server, caller);
}

/** Needs no ID token: the unguessable id is the credential, so any image view can load it. */
async function handleGet(server: Server, request: Request, response: Response): Promise<void> {
  const { id, size } = parseInput(getQuerySchema, request.query);
  const jpeg = await server.adapters.fileStore.read(getFileKey(id, size));
  if (!jpeg) throw new DomainError("not-found", "This photo is no longer available.");
  response
    .type("image/jpeg")
    .set({ "Cache-Control": PHOTO_CACHE_CONTROL, "X-Content-Type-Options": "nosniff" })
    .send(jpeg);
}

async function handlePost(server: Server, request: Request, response: Response): Promise<void> {
  const member = await authenticateMember(server, request);
  const { path } = parseInput(postQuerySchema, request.query);
  // Despite its type, `rawBody` is undefined for a request without a body.
  const file = request.rawBody ?? Buffer.alloc(0);
  response.json({ url: await storePhoto(server, { uploaderId: member.id, path, file }) });
}

async function handleDelete(server: Server, request: Request, response: Response): Promise<void> {
  const member = await authenticateMember(server, request);
  const { url } = parseInput(deleteQuerySchema, request.query);
  await deleteOwnPhoto(server, member.id, url);
  response.status(204).end();
}

const HANDLERS_BY_METHOD: Partial<Record<string, typeof handleGet>> = {
  GET: handleGet,
  HEAD: handleGet,
  POST: handlePost,
  DELETE: handleDelete,
};

/** The `media` function. A `DomainError` becomes a 4xx with `{ error: { code, message } }`. */
export async function handleMediaRequest(
  server: Server,
  request: Request,
  response: Response,
): Promise<void> {
  try {
    const handler = HANDLERS_BY_METHOD[request.method];
    if (!handler) throw new DomainError("invalid-argument", "That action isn't available.");
    await handler(server, request, response);
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    const { code, message } = error;
    const { status } = new HttpsError(code, message).httpErrorCode;
    response.status(status).json({ error: { code, message } });
  }
}
