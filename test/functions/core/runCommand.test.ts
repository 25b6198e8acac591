import { createAuthUser, createMember } from "../../support/members";
import { createTestServer } from "../../support/server";

const server = createTestServer();
afterAll(() => server.close());

function renameMember(member, displayName, options) {
  return server.runCommand(member, "updateDisplayName", { displayName }, options);
}

async function readDisplayName(member) {
  return (await server.readDocument(`users/${member.uid}`)).displayName;
}

test("a replayed id changes nothing", async () => {
  const member = await createMember(server);
  await renameMember(member, "First", { id: "same" });
  await renameMember(member, "Second", { id: "same" });
  expect(await readDisplayName(member)).toBe("First");
});

test("two members can use the same id", async () => {
  const [first, second] = await Promise.all([createMember(server), createMember(server)]);
  await renameMember(first, "First", { id: "same" });
  await renameMember(second, "Second", { id: "same" });
  expect(await readDisplayName(second)).toBe("Second");
});

test("an id cannot be reused for another command", async () => {
  const member = await createMember(server);
  await renameMember(member, "First", { id: "same" });
  await expect(
    server.runCommand(member, "deleteAccount", {}, { id: "same" }),
  ).rejects.toMatchObject({ code: "already-exists" });
});

test("invalid input is rejected with its field", async () => {
  await expect(renameMember(await createMember(server), " ")).rejects.toMatchObject({
    code: "invalid-argument",
    field: "displayName",
    message: "Enter your name.",
  });
});

test("an unknown command is rejected", async () => {
  await expect(server.runCommand(null, "constructor")).rejects.toMatchObject({
    code: "invalid-argument",
  });
});

test("a visitor cannot run a member's command", async () => {
  await expect(renameMember(null, "Name")).rejects.toMatchObject({ code: "unauthenticated" });
});

test("a user without a profile cannot run a member's command", async () => {
  await expect(renameMember(await createAuthUser(server), "Name")).rejects.toThrow(
    "Finish signing up",
  );
});

test.each(["suspended", "deleted"])("a %s member cannot run a member's command", async (status) => {
  const member = await createMember(server);
  await server.db.doc(`users/${member.uid}`).update({ status });
  await expect(renameMember(member, "Name")).rejects.toThrow(`This account has been ${status}.`);
});
