import { completeHandoff, createLoan, readLoan } from "../../support/loans";
import { createMember } from "../../support/members";
import { createTestServer } from "../../support/server";
import { createTool } from "../../support/tools";

const server = createTestServer();
let owner;
let tool;

beforeEach(async () => {
  owner = await createMember(server);
  tool = await createTool(server, owner, { pickupDirections: "Side gate" });
});
afterAll(() => server.close());

const readTool = () => server.readDocument(`tools/${tool.id}`);
const readToolCount = async () => (await server.readDocument(`users/${owner.uid}`)).toolCount;
const lendTool = (state) => createLoan(server, { lender: owner, tool, state });
const deleteTool = (member = owner) => server.runCommand(member, "deleteTool", { toolId: tool.id });
const setPaused = (paused, member = owner) =>
  server.runCommand(member, "setToolPaused", { toolId: tool.id, paused });

describe("setToolPaused", () => {
  test("unlists the tool", async () => {
    await setPaused(true);

    expect(await readTool()).toMatchObject({ status: "paused", isListed: false });
  });

  test("keeps the tool in the owner's count", async () => {
    await setPaused(true);

    expect(await readToolCount()).toBe(1);
  });

  test("lists a paused tool again", async () => {
    await setPaused(true);
    await setPaused(false);

    expect(await readTool()).toMatchObject({ status: "available", isListed: true });
  });

  test("rejects a pause while the tool is on loan", async () => {
    await lendTool("active");

    await expect(setPaused(true)).rejects.toMatchObject({ code: "failed-precondition" });
  });

  test("resumes as on loan after a pickup during the pause", async () => {
    const loan = await lendTool("approved");
    await setPaused(true);
    await completeHandoff(server, loan, "pickup");

    await setPaused(false);

    expect((await readTool()).status).toBe("onLoan");
  });

  test("rejects anyone but the owner", async () => {
    await expect(setPaused(true, await createMember(server))).rejects.toMatchObject({
      code: "permission-denied",
    });
  });
});

describe("deleteTool", () => {
  test("deletes the tool and its pickup directions", async () => {
    await deleteTool();

    expect(await readTool()).toBeNull();
    expect(await server.readDocument(`pickupDirections/${tool.id}`)).toBeNull();
  });

  test("decrements the tool count once when called twice", async () => {
    await deleteTool();

    await expect(deleteTool()).rejects.toMatchObject({ code: "not-found" });
    expect(await readToolCount()).toBe(0);
  });

  test("declines waiting requests", async () => {
    const loan = await lendTool("requested");

    await deleteTool();

    expect((await readLoan(server, loan.id)).state).toBe("declined");
  });

  test("lets an approved loan run to its return without restoring the tool", async () => {
    const loan = await lendTool("approved");

    await deleteTool();
    await completeHandoff(server, loan, "pickup");
    await completeHandoff(server, loan, "return");

    expect((await readLoan(server, loan.id)).state).toBe("returned");
    expect(await readTool()).toBeNull();
  });

  test("rejects anyone but the owner", async () => {
    await expect(deleteTool(await createMember(server))).rejects.toMatchObject({
      code: "permission-denied",
    });
  });
});
