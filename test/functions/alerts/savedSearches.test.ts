import { range } from "es-toolkit";

import { getDestinationPoint } from "@domain/common/geo";
import { LIMITS } from "@domain/limits";
import { CANDIDATE_PAGE_SIZE } from "@functions/alerts/savedSearches";

import { readAlerts } from "../../support/alerts";
import { createMember } from "../../support/members";
import { createTestServer } from "../../support/server";
import { createTool } from "../../support/tools";

const HOME = { lat: 45.484, lng: -122.6365 };

let server;
let owner;
let member;

const addSavedSearch = (text) => server.runCommand(member, "addSavedSearch", { text, radiusKm: 5 });
const readSavedSearches = () => server.readCollection(`users/${member.uid}/savedSearches`);

beforeEach(async () => {
  server = createTestServer();
  [owner, member] = await Promise.all([createMember(server), createMember(server, { home: HOME })]);
  await addSavedSearch("Weed Whackers");
});
afterEach(() => server.close());

test("a nearby listing under another name notifies the member", async () => {
  const tool = await createTool(server, owner, { name: "Ryobi String Trimmer" });
  expect(await readAlerts(server, member)).toMatchObject([
    { title: "New match for “Weed Whackers”", link: `/tools/${tool.id}` },
  ]);
});

test("a second listing sends no second notice", async () => {
  await createTool(server, owner, { name: "String Trimmer" });
  await createTool(server, owner, { name: "Weed Whacker" });
  expect(await readAlerts(server, member)).toHaveLength(1);
});

test("renaming a tool to a match notifies the member", async () => {
  const { id: toolId, ...input } = await createTool(server, owner);
  await server.runJobs();
  await server.runCommand(owner, "saveTool", { ...input, toolId, name: "String Trimmer" });
  expect(await readAlerts(server, member)).toHaveLength(1);
});

test.each([
  ["matches only one word", { name: "Bush Whacker" }],
  [
    "is in the box but outside the radius",
    { name: "String Trimmer", pickup: getDestinationPoint(HOME, 5.5, 45) },
  ],
])("a listing that %s sends no notice", async (_, fields) => {
  await createTool(server, owner, fields);
  expect(await readAlerts(server, member)).toEqual([]);
});

test("a full page of searches that match only one word does not hide a match", async () => {
  const [search] = await readSavedSearches();
  const otherSearch = {
    ...search,
    memberId: "other",
    text: "Bush Whackers",
    east: search.east - 0.001,
  };
  const batch = server.db.batch();
  for (const index of range(CANDIDATE_PAGE_SIZE)) {
    batch.create(server.db.doc(`users/other/savedSearches/${index}`), otherSearch);
  }
  await batch.commit();

  await createTool(server, owner, { name: "Weed Whacker" });

  expect(await readAlerts(server, member)).toHaveLength(1);
});

test("the member's own listing sends no notice", async () => {
  await createTool(server, member, { name: "String Trimmer" });
  expect(await readAlerts(server, member)).toEqual([]);
});

test("a blocked owner's listing leaves the search saved", async () => {
  await server.db.doc(`users/${member.uid}/private/account`).update({ blockedIds: [owner.uid] });
  await createTool(server, owner, { name: "String Trimmer" });
  expect(await readAlerts(server, member)).toEqual([]);
  expect(await readSavedSearches()).toHaveLength(1);
});

test.each(["suspended", "deleted"])("a %s member gets no notice", async (status) => {
  await server.db.doc(`users/${member.uid}`).update({ status });
  await createTool(server, owner, { name: "String Trimmer" });
  expect(await readAlerts(server, member)).toEqual([]);
});

test("a tool that moves nearby with its owner's home notifies the member", async () => {
  const distantOwner = await createMember(server, { homeAddress: "Austin, TX 78704" });
  await createTool(server, distantOwner, { name: "String Trimmer" });
  await server.runJobs();
  await server.runCommand(distantOwner, "updateHome", { homeAddress: "Portland, OR 97202" });
  expect(await readAlerts(server, member)).toHaveLength(1);
});

test("a saved search follows a home move", async () => {
  const newHome = getDestinationPoint(HOME, 30, 90);
  await server.runCommand(member, "updateHome", { homeAddress: "97202", home: newHome });
  await server.runJobs();
  await createTool(server, owner, { name: "String Trimmer", pickup: newHome });
  expect(await readAlerts(server, member)).toHaveLength(1);
});

test("the same words in another order replace the saved search", async () => {
  await addSavedSearch(" whackers  WEED ");
  expect(await readSavedSearches()).toMatchObject([{ text: "whackers WEED" }]);
});

test("text without letters or digits is rejected", async () => {
  await expect(addSavedSearch("?!")).rejects.toMatchObject({ code: "invalid-argument" });
});

test("a search past the limit is rejected", async () => {
  for (const index of range(1, LIMITS.savedSearchMaxCount)) await addSavedSearch(`tool ${index}`);
  await expect(addSavedSearch("ladder")).rejects.toMatchObject({ code: "resource-exhausted" });
});
