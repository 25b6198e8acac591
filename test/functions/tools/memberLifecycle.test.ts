import { getPickupPoint } from "@domain/tools/tool";
import {
  removeToolMemberData,
  syncToolLocations,
  syncToolOwnerFields,
} from "@functions/tools/memberLifecycle";

import { createLoan } from "../../support/loans";
import { createMember } from "../../support/members";
import { createTestServer } from "../../support/server";
import { createTool } from "../../support/tools";

const server = createTestServer();
let owner;

beforeEach(async () => {
  owner = await createMember(server);
});
afterAll(() => server.close());

const readTool = (tool) => server.readDocument(`tools/${tool.id}`);

async function moveOwnerToAustin() {
  await server.runCommand(owner, "updateHome", { homeAddress: "12 Alder St, Austin, TX 78704" });
  await syncToolLocations(server, owner.uid);
}

describe("syncToolOwnerFields", () => {
  test("copies the owner's new name", async () => {
    const tool = await createTool(server, owner);
    await server.runCommand(owner, "updateDisplayName", { displayName: "Rosa Lee" });

    await syncToolOwnerFields(server, owner.uid);

    expect((await readTool(tool)).ownerName).toBe("Rosa Lee");
  });

  test("copies the owner's new rating", async () => {
    const { tool } = await createLoan(server, { lender: owner, state: "closed" });

    await syncToolOwnerFields(server, owner.uid);

    expect(await readTool(tool)).toMatchObject({ ownerRatingAvg: 5, ownerRatingCount: 1 });
  });
});

describe("syncToolLocations", () => {
  const placedPickup = { lat: 45.486, lng: -122.6365 };

  test("moves a tool from the previous public point to the new one", async () => {
    const tool = await createTool(server, owner);

    await moveOwnerToAustin();

    const { publicPoint } = await server.readDocument(`users/${owner.uid}/private/account`);
    expect(await readTool(tool)).toMatchObject({
      pickupLat: publicPoint.lat,
      pickupLng: publicPoint.lng,
      zip: "78704",
      timeZone: "America/Chicago",
    });
  });

  test("is part of a stored job of the type syncMemberCopies", async () => {
    const tool = await createTool(server, owner);
    await server.runCommand(owner, "updateHome", { homeAddress: "Austin, TX 78704" });
    const jobs = await server.db.collection("jobs").where("type", "==", "syncHomeCopies").get();
    for (const { ref } of jobs.docs) await ref.update({ type: "syncMemberCopies" });

    await server.runJobs();

    expect((await readTool(tool)).zip).toBe("78704");
  });

  test("commits each tool's move separately", async () => {
    const tools = [await createTool(server, owner), await createTool(server, owner)];

    await moveOwnerToAustin();

    const [first, second] = await server.db.getAll(
      ...tools.map(({ id }) => server.db.doc(`tools/${id}`)),
    );
    expect(first.updateTime).not.toEqual(second.updateTime);
  });

  test("leaves a placed pin where it is", async () => {
    const tool = await createTool(server, owner, { pickup: placedPickup });

    await moveOwnerToAustin();

    expect(getPickupPoint(await readTool(tool))).toEqual(placedPickup);
  });

  test("leaves a tool with a placed pin editable after a distant move", async () => {
    const tool = await createTool(server, owner, { pickup: placedPickup });
    await moveOwnerToAustin();

    await server.runCommand(owner, "saveTool", { ...tool, toolId: tool.id, name: "Old Drill" });

    expect(await readTool(tool)).toMatchObject({ name: "Old Drill", zip: "97202" });
  });
});

describe("removeToolMemberData", () => {
  test("deletes the member's tools and pickup directions", async () => {
    const tool = await createTool(server, owner, { pickupDirections: "Side gate" });

    await removeToolMemberData(server, owner.uid);

    expect(await readTool(tool)).toBeNull();
    expect(await server.readDocument(`pickupDirections/${tool.id}`)).toBeNull();
  });

  test("keeps other members' tools", async () => {
    const otherTool = await createTool(server, await createMember(server));

    await removeToolMemberData(server, owner.uid);

    expect(await readTool(otherTool)).not.toBeNull();
  });
});
