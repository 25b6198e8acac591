import { z } from "zod";

/** The subset of the callable protocol's error codes that marks a request as rejected for good. */
export const domainErrorCodeSchema = z.enum([
  "invalid-argument",
  "failed-precondition",
  "not-found",
  "already-exists",
  "permission-denied",
  "resource-exhausted",
  "unauthenticated",
]);

type DomainErrorCode = z.infer<typeof domainErrorCodeSchema>;

/** A violated product rule. `message` is user-facing; `field` names the input that caused it. */
export class DomainError extends Error {
  override readonly name = "DomainError";

  constructor(
    readonly code: DomainErrorCode,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

/** Replaces zod's technical wording wherever a schema has no message of its own. */
export const INVALID_INPUT_MESSAGE =
  "Some of that information isn't valid. Check it and try again.";

/** Parses `value` with `schema`, and throws the first issue as a `DomainError`. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value, { error: () => INVALID_INPUT_MESSAGE });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new DomainError(
    "invalid-argument",
    issue?.message ?? result.error.message,
    issue?.path.join(".") || undefined,
  );
}
