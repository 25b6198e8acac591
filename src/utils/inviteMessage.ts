import { APP_SCHEME, createLink } from "@domain/common/links";

export function createInviteMessage(inviteCode: string, installUrl: string): string {
  return [
    "Join me on Overfence, where neighbors lend each other tools for free.",
    "",
    `Get the app: ${installUrl}`,
    `Sign up with my invite code: ${inviteCode}`,
    `Once the app is installed, this link fills it in: ${APP_SCHEME}:/${createLink("invite", inviteCode)}`,
  ].join("\n");
}
