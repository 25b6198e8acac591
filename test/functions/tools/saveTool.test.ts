import { times } from "es-toolkit/compat";

import { getDestinationPoint } from "@domain/common/geo";
import { LIMITS } from "@domain/limits";
import { getHomePoint } from "@domain/members/account";
import { getPickupPoint } from "@domain/tools/tool";

import { createLoan, readLoan } from "../../support/loans";
import { createMember } from "../../support/members";
import { uploadPhoto } from "../../support/photos";
import { createTestServer } from "../../support/server";
import { createTool, createToolInput } from "../../support/tools";

const server = createTestServer();
let owner;
let account;

beforeEach(async () => {
  owner = await createMember(server);
  account = await server.readDocument(`users/${owner.uid}/private/account`);
});
afterAll(() => server.close());

const readTool = (tool) => server.readDocument(`tools/${tool.id}`);
const readToolCount = async () => (await server.readDocument(`users/${owner.uid}`)).toolCount;
const editTool = (tool, changes, member = owner) =>
  server.runCommand(member, "saveTool", { ...tool, toolId: tool.id, ...changes });

describe("a new tool", () => {
  test("is published with its owner's name and its search tokens", async () => {
    const tool = await createTool(server, owner, { name: "  Orbital   Sander " });

    expect(await readTool(tool)).toMatchObject({
      name: "Orbital Sander",
      nameTokens: ["orbital", "sander"],
      ownerId: owner.uid,
      ownerName: owner.displayName,
      status: "available",
      isListed: true,
      zip: "97202",
      timeZone: "America/Los_Angeles",
    });
  });

  test("is counted once when the command is replayed", async () => {
    const input = await createToolInput(server, owner);

    const firstResult = await server.runCommand(owner, "saveTool", input, { id: "replayed" });
    const secondResult = await server.runCommand(owner, "saveTool", input, { id: "replayed" });

    expect(secondResult).toEqual(firstResult);
    expect(await readToolCount()).toBe(1);
  });

  test("is rejected past the tool count limit", async () => {
    await server.db.doc(`users/${owner.uid}`).update({ toolCount: LIMITS.toolMaxCount });

    await expect(createTool(server, owner)).rejects.toMatchObject({ code: "resource-exhausted" });
  });

  test("is rejected with a photo that another member uploaded", async () => {
    const photoUrls = [await uploadPhoto(server, await createMember(server))];

    await expect(createTool(server, owner, { photoUrls })).rejects.toMatchObject({
      field: "photoUrls",
    });
    expect(await readToolCount()).toBe(0);
  });

  test.each([
    ["name", " "],
    ["name", "x".repeat(LIMITS.toolNameMaxLength + 1)],
    ["category", "boats"],
    ["condition", "broken"],
    ["photoUrls", []],
    ["parts", times(LIMITS.toolPartMaxCount + 1, (index) => `Bit ${index}`)],
  ])("is rejected when %s is %j", async (field, value) => {
    await expect(createTool(server, owner, { [field]: value })).rejects.toMatchObject({
      code: "invalid-argument",
      field,
    });
  });

  test("lists each part once, whatever its case", async () => {
    const tool = await createTool(server, owner, { parts: ["Battery", " battery ", "Case"] });

    expect((await readTool(tool)).parts).toEqual(["Battery", "Case"]);
  });
});

describe("the pickup point", () => {
  test("defaults to the owner's public point", async () => {
    const tool = await createTool(server, owner);

    expect(getPickupPoint(await readTool(tool))).toEqual(account.publicPoint);
  });

  test("is stored as placed", async () => {
    const pickup = getHomePoint(account);
    const tool = await createTool(server, owner, { pickup });

    expect(getPickupPoint(await readTool(tool))).toEqual(pickup);
  });

  test("sets the zip code when it is far from home", async () => {
    const tool = await createTool(server, owner, { pickup: { lat: 45.5441, lng: -122.6423 } });

    expect((await readTool(tool)).zip).toBe("97212");
  });

  test("is rejected past the distance limit", async () => {
    const pickup = getDestinationPoint(getHomePoint(account), LIMITS.pickupMaxDistanceKm + 1, 90);

    await expect(createTool(server, owner, { pickup })).rejects.toMatchObject({ field: "pickup" });
  });
});

describe("an edit", () => {
  test("updates the search tokens", async () => {
    const tool = await createTool(server, owner);

    await editTool(tool, { name: "Hedge Trimmer" });

    expect((await readTool(tool)).nameTokens).toEqual(["hedge", "trimmer"]);
  });

  test("leaves the tool count unchanged", async () => {
    await editTool(await createTool(server, owner), { condition: "worn" });

    expect(await readToolCount()).toBe(1);
  });

  test("keeps the optional fields that it omits", async () => {
    const pickup = getDestinationPoint(account.publicPoint, 0.5, 0);
    const tool = await createTool(server, owner, { pickup, parts: ["Case"] });

    await editTool(tool, { pickup: undefined, parts: undefined });

    expect(await readTool(tool)).toMatchObject({ pickupLat: pickup.lat, parts: ["Case"] });
  });

  test("leaves a paused tool paused", async () => {
    const tool = await createTool(server, owner);
    await server.runCommand(owner, "setToolPaused", { toolId: tool.id, paused: true });

    await editTool(tool, { name: "Drill" });

    expect(await readTool(tool)).toMatchObject({ status: "paused", isListed: false });
  });

  test("is rejected for anyone but the owner", async () => {
    const tool = await createTool(server, owner);

    await expect(editTool(tool, {}, await createMember(server))).rejects.toMatchObject({
      code: "permission-denied",
    });
  });

  test("does not restore a deleted tool", async () => {
    const tool = await createTool(server, owner);
    await server.runCommand(owner, "deleteTool", { toolId: tool.id });

    await expect(editTool(tool, {})).rejects.toMatchObject({ code: "not-found" });
  });
});

describe("pickup directions", () => {
  test("are stored apart from the tool", async () => {
    const tool = await createTool(server, owner, { pickupDirections: "Side gate" });

    expect(await server.readDocument(`pickupDirections/${tool.id}`)).toMatchObject({
      ownerId: owner.uid,
      text: "Side gate",
    });
    expect(JSON.stringify(await readTool(tool))).not.toContain("Side gate");
  });

  test("reach an approved loan when they change", async () => {
    const loan = await createLoan(server, { lender: owner, state: "approved" });

    await editTool(loan.tool, { pickupDirections: "Back porch" });

    expect((await readLoan(server, loan.id)).pickupDirections).toBe("Back porch");
  });

  test("are deleted when cleared", async () => {
    const tool = await createTool(server, owner, { pickupDirections: "Side gate" });

    await editTool(tool, { pickupDirections: "" });

    expect(await server.readDocument(`pickupDirections/${tool.id}`)).toBeNull();
  });
});
