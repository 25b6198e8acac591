import { LIMITS } from "../limits";

/** Omits 0, 1, I, L and O, which are easy to confuse. */
export const INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

/** Returns the canonical code in `text`, a typed code or a pasted invite link, or null if none. */
export function parseInviteCode(text: string): string | null {
  const inviteCode = text
    .slice(text.lastIndexOf("/") + 1)
    .toUpperCase()
    .replace(/[^A-Z\d]/g, "");
  return inviteCode.length === LIMITS.inviteCodeLength ? inviteCode : null;
}
