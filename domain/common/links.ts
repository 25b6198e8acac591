export const APP_SCHEME = "overfence";

/** The paths that notices, pushes and shared links open. */
export const LINK_PATTERNS = {
  tool: "tools/:toolId",
  loan: "loans/:loanId",
  member: "members/:memberId",
  sos: "sos/:sosId",
  chat: "chat/:collection/:conversationId",
  invite: "invite/:inviteCode",
} as const;

/** Fills the parameters of a link pattern with `values`, in order. */
export function createLink(name: keyof typeof LINK_PATTERNS, ...values: string[]): string {
  const [prefix] = LINK_PATTERNS[name].split("/");
  return `/${[prefix, ...values].join("/")}`;
}
