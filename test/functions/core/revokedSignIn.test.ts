import { subSeconds } from "date-fns/subSeconds";

import { readActiveMember } from "@functions/core/caller";

import { createMember } from "../../support/members";
import { createTestServer } from "../../support/server";

const server = createTestServer();
const resetAt = server.getNow();
const signedInAt = subSeconds(resetAt, 1);

let member;

beforeAll(async () => {
  member = await createMember(server);
  await server.db.doc(`users/${member.uid}`).update({ signInsValidFrom: resetAt });
});
afterAll(() => server.close());

test.each([
  ["updateDisplayName", { displayName: "Ana" }],
  ["deleteAccount", {}],
])("%s rejects a sign-in from before a password reset", async (command, input) => {
  await expect(server.runCommand(member, command, input, { signedInAt })).rejects.toMatchObject({
    code: "unauthenticated",
  });
});

test("readActiveMember rejects a sign-in from before a password reset", async () => {
  await expect(readActiveMember(server, { ...member, signedInAt })).rejects.toMatchObject({
    code: "unauthenticated",
  });
});

test("a sign-in in the second of the reset is valid", async () => {
  const caller = { ...member, signedInAt: resetAt };
  await expect(readActiveMember(server, caller)).resolves.toMatchObject({ id: member.uid });
});
