import type { CommandInput } from "@domain/commands";
import { memberCommands } from "@domain/members/commands";
import type { Credentials } from "@domain/members/credentials";

import { MemberStorage } from "../core/memberStorage";
import type { Services } from "../core/services";
import type { Session } from "../core/session";
import { ensureUser } from "./auth";

const PROFILE_DRAFT_KEY = "profileDraft";

/** Creates the Auth user and stores `profile`, so that a restart can resume the sign-up. */
export async function beginSignUp(
  { firebase, keyValueStore, reportError }: Services,
  credentials: Credentials,
  profile: CommandInput<"createProfile">,
): Promise<void> {
  const uid = await ensureUser(firebase.auth, credentials);
  await new MemberStorage(keyValueStore, uid).write(PROFILE_DRAFT_KEY, profile).catch(reportError);
}

export function readProfileDraft({ storage }: Session) {
  return storage.read(PROFILE_DRAFT_KEY, memberCommands.createProfile.input);
}
