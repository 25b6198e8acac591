import { z } from "zod";

import { DomainError } from "@domain/common/errors";

import { NetworkError } from "./networkError";

/** Whether `error` is part of normal operation and carries a user-facing message. */
export function isExpectedError(error: unknown): error is DomainError | NetworkError {
  return error instanceof DomainError || error instanceof NetworkError;
}

/** Whether `error.code`, which Firebase and Expo errors carry, is one of `codes`. */
export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return z.object({ code: z.enum(codes) }).safeParse(error).success;
}

export function getErrorMessage(error: unknown): string {
  return isExpectedError(error) ? error.message : "Something went wrong. Please try again.";
}
