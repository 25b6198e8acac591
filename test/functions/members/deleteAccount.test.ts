import { getAccountPath, getMemberPath, getNoticesPath, getToolPath } from "@domain/common/paths";
import { parsePhotoId } from "@domain/photos/urls";
import { getPhotoPath } from "@functions/media/photo";

import { sendMessage } from "../../support/chat";
import { createLoan, readLoan, recordHandoff } from "../../support/loans";
import { createMember } from "../../support/members";
import { createTestServer } from "../../support/server";
import { createTool } from "../../support/tools";

const server = createTestServer();
afterAll(() => server.close());

async function deleteAccount(member, options = {}) {
  await server.runCommand(member, "deleteAccount", {}, options);
  await server.runJobs();
}

function readPhoto(url) {
  return server.readDocument(getPhotoPath(parsePhotoId(server.adapters.mediaUrl, url)));
}

describe("preconditions", () => {
  it("rejects a sign-in older than five minutes", async () => {
    const member = await createMember(server);
    const signedInAt = server.getNow();
    server.advanceTime({ minutes: 6 });
    await expect(deleteAccount(member, { signedInAt })).rejects.toThrow("Enter your password");
  });

  it.each([
    ["lender", "borrower"],
    ["borrower", "lender"],
  ])("rejects the %s of an active loan, naming the tool and the %s", async (role, otherRole) => {
    const loan = await createLoan(server, { state: "active" });
    await expect(deleteAccount(loan[role])).rejects.toThrow(
      `Cordless Drill with ${loan[otherRole].displayName}`,
    );
  });

  it.each(["lender", "borrower"])("rejects the %s once pickup photos exist", async (role) => {
    const loan = await createLoan(server, { state: "approved" });
    await recordHandoff(server, loan, loan.lender, "pickup");
    await expect(deleteAccount(loan[role])).rejects.toThrow("is in progress");
  });

  it("accepts a suspended member", async () => {
    const member = await createMember(server);
    await server.db.doc(getMemberPath(member.uid)).update({ status: "suspended" });
    await deleteAccount(member);
    expect((await server.readDocument(getMemberPath(member.uid))).status).toBe("deleted");
  });
});

describe.each(["requested", "approved"])("a loan in state %s", (state) => {
  it.each([
    ["lender", "borrower"],
    ["borrower", "lender"],
  ])("is cancelled when the %s leaves, with a notice to the %s", async (role, otherRole) => {
    const loan = await createLoan(server, { state });
    const noticesPath = getNoticesPath(loan[otherRole].uid);
    const previousNotices = await server.readCollection(noticesPath);
    await deleteAccount(loan[role]);
    expect((await readLoan(server, loan.id)).state).toBe("cancelled");
    expect(await server.readCollection(noticesPath)).toHaveLength(previousNotices.length + 1);
  });
});

describe("after the deletion of a lender", () => {
  let loan, lender, unlentTool, account;

  beforeAll(async () => {
    loan = await createLoan(server, { state: "closed" });
    lender = loan.lender;
    unlentTool = await createTool(server, lender);
    account = await server.readDocument(getAccountPath(lender.uid));
    await server.runCommand(lender, "registerPushToken", { platform: "ios", token: "ab12" });
    await deleteAccount(lender);
  });

  it("the Auth user is gone", async () => {
    await expect(server.auth.getUser(lender.uid)).rejects.toMatchObject({
      code: "auth/user-not-found",
    });
  });

  it("the private data is gone", async () => {
    expect(await server.db.doc(getMemberPath(lender.uid)).listCollections()).toEqual([]);
    expect(await server.readDocument(`inviteCodes/${account.inviteCode}`)).toBeNull();
    expect(await server.readCollection("pushTokens")).toEqual([]);
  });

  it("the tools are gone", async () => {
    expect(await server.readDocument(getToolPath(loan.tool.id))).toBeNull();
    expect(await server.readDocument(getToolPath(unlentTool.id))).toBeNull();
  });

  it("only the photos that a loan shows remain", async () => {
    expect(await readPhoto(unlentTool.photoUrls[0])).toBeNull();
    expect(await readPhoto(loan.tool.photoUrls[0])).not.toBeNull();
  });

  it("the loan and the review remain under the name Former member", async () => {
    const review = await server.readDocument(`reviews/${loan.id}_${lender.uid}`);
    expect(review.authorName).toBe("Former member");
    expect((await readLoan(server, loan.id)).lenderName).toBe("Former member");
  });

  it.each([
    ["createProfile", { displayName: "Ana", homeAddress: "97202" }],
    ["updateDisplayName", { displayName: "Ana" }],
  ])("a leftover token cannot run %s", async (command, input) => {
    await expect(server.runCommand(lender, command, input)).rejects.toThrow("has been deleted");
  });
});

describe("after the deletion of both parties", () => {
  let loanPath, photoUrls;

  beforeAll(async () => {
    const { id, lender, borrower } = await createLoan(server, { state: "closed" });
    const { toolPhotoUrl, pickupPhotos, returnPhotos } = await readLoan(server, id);
    loanPath = `loans/${id}`;
    photoUrls = [toolPhotoUrl, ...pickupPhotos, ...returnPhotos];
    await sendMessage(server, { collection: "loans", conversationId: id }, lender, "12 Alder St");
    await deleteAccount(lender);
    await deleteAccount(borrower);
  });

  it("the loan and its messages are gone", async () => {
    expect(await server.readDocument(loanPath)).toBeNull();
    expect(await server.readCollection(`${loanPath}/messages`)).toEqual([]);
  });

  it("the loan's photos are swept", async () => {
    server.advanceTime({ days: 8 });
    await server.runScheduledTasks();
    expect(await Promise.all(photoUrls.map(readPhoto))).toEqual([null, null, null]);
  });
});

it("completes an interrupted deletion on a later schedule tick", async () => {
  const member = await createMember(server);
  jest.spyOn(server.db, "recursiveDelete").mockRejectedValueOnce(new Error("UNAVAILABLE"));
  await expect(deleteAccount(member)).rejects.toThrow("UNAVAILABLE");

  server.advanceTime({ minutes: 15 });
  await server.runScheduledTasks();
  expect(await server.db.doc(getMemberPath(member.uid)).listCollections()).toEqual([]);
});
