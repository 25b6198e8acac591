import { TimeoutError, withTimeout } from "es-toolkit";
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  reauthenticateWithCredential,
  signInWithEmailAndPassword,
  type Auth,
} from "firebase/auth";

import { DomainError } from "@domain/common/errors";
import type { Credentials } from "@domain/members/credentials";

import { hasErrorCode } from "@/utils/errors";
import { NetworkError } from "@/utils/networkError";

/** The SDK's own timeout on a phone is 60 seconds. */
const AUTH_TIMEOUT_MS = 20_000;

/** A project with email enumeration protection sends only the first of these. */
const WRONG_CREDENTIALS_CODES = [
  "auth/invalid-credential",
  "auth/wrong-password",
  "auth/user-not-found",
];

/** Runs an Auth SDK `request`, and translates the failures that a member can act on. */
async function runAuthRequest<T>(request: () => Promise<T>, wrongCredentialsError: DomainError) {
  try {
    return await withTimeout(request, AUTH_TIMEOUT_MS);
  } catch (error) {
    if (hasErrorCode(error, ...WRONG_CREDENTIALS_CODES)) throw wrongCredentialsError;
    if (error instanceof TimeoutError || hasErrorCode(error, "auth/network-request-failed")) {
      throw new NetworkError();
    }
    if (hasErrorCode(error, "auth/too-many-requests")) {
      throw new DomainError("resource-exhausted", "Too many tries. Wait a few minutes first.");
    }
    throw error;
  }
}

export async function signIn(auth: Auth, { email, password }: Credentials): Promise<void> {
  await runAuthRequest(
    () => signInWithEmailAndPassword(auth, email, password),
    new DomainError("unauthenticated", "That email and password don't match.", "password"),
  );
}

/**
 * Creates the Auth user and returns its uid. If one exists with these credentials, as after an
 * interrupted sign-up, signs in as that user instead.
 */
export async function ensureUser(auth: Auth, { email, password }: Credentials): Promise<string> {
  const { user } = await runAuthRequest(
    () =>
      createUserWithEmailAndPassword(auth, email, password).catch((error: unknown) => {
        if (!hasErrorCode(error, "auth/email-already-in-use")) throw error;
        return signInWithEmailAndPassword(auth, email, password);
      }),
    new DomainError("already-exists", "That email has an account. Sign in instead.", "email"),
  );
  return user.uid;
}

/** Renews the sign-in time in the ID token, which `deleteAccount` checks. */
export async function reauthenticate({ currentUser }: Auth, password: string): Promise<void> {
  if (!currentUser?.email) throw new DomainError("unauthenticated", "Sign in to continue.");
  const credential = EmailAuthProvider.credential(currentUser.email, password);
  await runAuthRequest(
    () => reauthenticateWithCredential(currentUser, credential),
    new DomainError("unauthenticated", "That isn't your password.", "password"),
  );
}
