import {
  HttpsError,
  onCall,
  type CallableOptions,
  type HttpsFunction,
  type Request,
} from "firebase-functions/https";

import { DomainError, INVALID_INPUT_MESSAGE } from "@domain/common/errors";
import { LIMITS } from "@domain/limits";

import { createCaller, type Caller } from "./caller";
import type { Server } from "./server";

type CallableHandler = (server: Server, caller: Caller | null, data: unknown) => Promise<unknown>;

function createHttpsError({ code, message, field }: DomainError): HttpsError {
  return new HttpsError(code, message, { message, field: field ?? null });
}

/** The SDK's decoder throws on an unknown "@type", and overflows the stack on deep nesting. */
function isDecodable(value: unknown, depth = 0): boolean {
  if (typeof value !== "object" || value === null) return true;
  if (depth === LIMITS.requestMaxDepth || "@type" in value) return false;
  return Object.values(value).every((child) => isDecodable(child, depth + 1));
}

function getBodyError({ rawBody, body }: Request): DomainError | null {
  // Despite its type, `rawBody` is undefined for a request without a body.
  if (rawBody?.length > LIMITS.requestMaxBytes) {
    return new DomainError("invalid-argument", "That's too much to send at once.");
  }
  return isDecodable(body) ? null : new DomainError("invalid-argument", INVALID_INPUT_MESSAGE);
}

/** Wraps `handler` as a callable function that reports a `DomainError` as an `HttpsError`. */
export function createCallable(
  getServer: () => Server,
  handler: CallableHandler,
  options: CallableOptions = {},
) {
  const callable = onCall<unknown>(options, async ({ auth, data }) => {
    try {
      return await handler(getServer(), auth ? createCaller(auth.token) : null, data);
    } catch (error) {
      throw error instanceof DomainError ? createHttpsError(error) : error;
    }
  });

  /** `onCall` decodes the body before `handler` runs, and reports a failure as an internal error. */
  function handleRequest(...[request, response]: Parameters<HttpsFunction>) {
    const error = getBodyError(request);
    if (!error) return callable(request, response);
    const httpsError = createHttpsError(error);
    response.status(httpsError.httpErrorCode.status).json({ error: httpsError });
  }
  // The copied properties are what deploys the function as a callable with `options`.
  return Object.assign(handleRequest, callable);
}
