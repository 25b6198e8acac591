import { HttpsError, onCall, type CallableOptions } from "firebase-functions/https";

import { DomainError } from "@domain/common/errors";
import { LIMITS } from "@domain/limits";

import { createCaller, type Caller } from "./caller";
import type { Server } from "./server";

type CallableHandler = (server: Server, caller: Caller | null, data: unknown) => Promise<unknown>;

/** Wraps `handler` as a callable function that reports a `DomainError` as an `HttpsError`. */
export function createCallable(
  getServer: () => Server,
  handler: CallableHandler,
  options: CallableOptions = {},
) {
  return onCall<unknown>(options, async ({ auth, data, rawRequest }) => {
    try {
      if (rawRequest.rawBody.length > LIMITS.requestMaxBytes) {
        throw new DomainError("invalid-argument", "That's too much to send at once.");
      }
      return await handler(getServer(), auth ? createCaller(auth.token) : null, data);
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      const { code, message, field = null } = error;
      throw new HttpsError(code, message, { message, field });
    }
  });
}
