import { z } from "zod";

import { normalizeSingleLineText } from "../common/text";
import { LIMITS } from "../limits";

const INVALID_EMAIL_MESSAGE = "Enter an email like name@example.com.";

const emailSchema = z
  .string("Enter your email.")
  .overwrite((email) => normalizeSingleLineText(email).toLowerCase())
  .min(1, "Enter your email.")
  .max(LIMITS.emailMaxLength, INVALID_EMAIL_MESSAGE)
  .pipe(z.email(INVALID_EMAIL_MESSAGE));

const currentPasswordSchema = z.string().min(1, "Enter your password.");

const newPasswordSchema = z
  .string("Choose a password.")
  .min(LIMITS.passwordMinLength, `Use at least ${LIMITS.passwordMinLength} characters.`)
  .max(LIMITS.passwordMaxLength, `Use at most ${LIMITS.passwordMaxLength} characters.`);

const INVALID_CODE_MESSAGE = `Enter the ${LIMITS.resetCodeLength}-digit code from the email.`;

const resetCodeSchema = z
  .string(INVALID_CODE_MESSAGE)
  .overwrite((code) => code.normalize("NFKC").replace(/\D/g, ""))
  .length(LIMITS.resetCodeLength, INVALID_CODE_MESSAGE);

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export type Credentials = z.infer<typeof signInSchema>;

export const newCredentialsSchema = z.object({ email: emailSchema, password: newPasswordSchema });

/** The input of the `requestResetCode` function. */
export const resetRequestSchema = z.object({ email: emailSchema });

/** The input of the `confirmReset` function. */
export const resetConfirmationSchema = z.object({
  email: emailSchema,
  code: resetCodeSchema,
  newPassword: newPasswordSchema,
});
export type ResetConfirmation = z.infer<typeof resetConfirmationSchema>;
