import { chunk, range } from "es-toolkit";

import { getDestinationPoint, getDistanceKm } from "@domain/common/geo";
import { getAccountPath, getMemberPath } from "@domain/common/paths";
import { LIMITS } from "@domain/limits";
import { getHomePoint } from "@domain/members/account";
import { getHomeCellCenter } from "@domain/sos/homeCell";
import { buildHomeFields } from "@functions/members/home";
import { deliverSosJob } from "@functions/sos/deliverSos";

import { createMember } from "../../support/members";
import { createTestServer } from "../../support/server";
import { createNeighbor, sendSos } from "../../support/sos";

let server, author;

beforeEach(async () => {
  server = createTestServer();
  author = await createMember(server, { displayName: "Ana" });
});
afterEach(() => server.close());

const readNotices = (member) => server.readCollection(`users/${member.uid}/notices`);
const readAccount = (member) => server.readDocument(getAccountPath(member.uid));

const EXCLUSIONS = [
  [
    "is blocked by the author",
    (member) => server.runCommand(author, "blockMember", { memberId: member.uid }),
  ],
  [
    "blocks the author",
    (member) => server.runCommand(member, "blockMember", { memberId: author.uid }),
  ],
  [
    "is suspended",
    (member) => server.db.doc(getMemberPath(member.uid)).update({ status: "suspended" }),
  ],
  ["deletes their account", (member) => server.runCommand(member, "deleteAccount")],
];

it("notifies a member at 1 km, and neither one at 5 km nor the author", async () => {
  const nearMember = await createNeighbor(server, author, 1);
  const farMember = await createNeighbor(server, author, 5);
  const { sosId, recipientCount } = await sendSos(server, author);
  await server.runJobs();

  expect(recipientCount).toBe(1);
  expect(await readNotices(nearMember)).toMatchObject([
    { category: "sos", title: "Ana needs a hand", body: "Wet vacuum", link: `/sos/${sosId}` },
  ]);
  expect([...(await readNotices(farMember)), ...(await readNotices(author))]).toEqual([]);
});

it("answers the author before any notice is written", async () => {
  const member = await createNeighbor(server, author, 1);
  await sendSos(server, author);
  expect(await readNotices(member)).toEqual([]);
});

it.each(EXCLUSIONS)("does not count a member who %s", async (_description, excludeMember) => {
  await excludeMember(await createNeighbor(server, author, 1));
  expect(await sendSos(server, author)).toMatchObject({ recipientCount: 0 });
});

it.each(EXCLUSIONS)(
  "skips a member who %s before delivery",
  async (_description, excludeMember) => {
    const member = await createNeighbor(server, author, 1);
    const { sosId } = await sendSos(server, author);
    await excludeMember(member);
    await deliverSosJob.run(server, { sosId });

    expect(await readNotices(member)).toEqual([]);
    expect(await server.readDocument(`sosRequests/${sosId}`)).toMatchObject({ recipientCount: 0 });
  },
);

it("delivers nothing for a request that was closed first", async () => {
  const member = await createNeighbor(server, author, 1);
  const { sosId } = await sendSos(server, author);
  await server.runCommand(author, "closeSos", { sosId });
  await server.runJobs();
  expect(await readNotices(member)).toEqual([]);
});

it("leaves a read notice as it is when the job repeats", async () => {
  const member = await createNeighbor(server, author, 1);
  const { sosId } = await sendSos(server, author);
  await server.runJobs();
  await server.db.doc(`users/${member.uid}/notices/sos_${sosId}`).update({ isRead: true });
  await deliverSosJob.run(server, { sosId });
  expect(await readNotices(member)).toMatchObject([{ isRead: true }]);
});

it("states the distance from the author's public point", async () => {
  const member = await createNeighbor(server, author, 1);
  const publicPoint = getDestinationPoint(getHomePoint(await readAccount(author)), 0.3, 270);
  await server.db.doc(getAccountPath(author.uid)).update({ publicPoint });
  await sendSos(server, author);
  await server.runJobs();
  expect(await readNotices(member)).toMatchObject([{ sos: { distanceKm: 1.3 } }]);
});

it.each([
  ["both", -0.01, 2],
  ["neither", 0.01, 0],
])("reaches %s of two homes in a cell that the edge splits", async (_word, offsetKm, expected) => {
  const cellCenter = getHomeCellCenter({ lat: 45.5, lng: -122.6 });
  const homes = [0, 180].map((bearing) => getDestinationPoint(cellCenter, 0.06, bearing));
  const publicPoint = getDestinationPoint(cellCenter, LIMITS.sosRadiusKm + offsetKm, 0);
  await server.db.doc(getAccountPath(author.uid)).update({ publicPoint });
  for (const home of homes) await createMember(server, { home });

  const isInRadius = (home) => getDistanceKm(publicPoint, home) <= LIMITS.sosRadiusKm;
  expect(homes.map(isInRadius)).toEqual([true, false]);
  expect(await sendSos(server, author)).toMatchObject({ recipientCount: expected });
});

/** Copies the author's documents to `count` members on a spiral within 2.5 km of their home. */
async function seedNeighbors(count) {
  const { db } = server;
  const member = await server.readDocument(getMemberPath(author.uid));
  const account = await readAccount(author);
  const area = { ...account, ...getHomePoint(account) };
  for (const indexes of chunk(range(count), 250)) {
    const batch = db.batch();
    for (const index of indexes) {
      const home = getDestinationPoint(area, (2.5 * index) / count, index * 137);
      const homeFields = buildHomeFields(account.homeAddress, area, home);
      batch.create(db.doc(getMemberPath(`member${index}`)), member);
      batch.create(db.doc(getAccountPath(`member${index}`)), { ...account, ...homeFields });
    }
    await batch.commit();
  }
}

it("notifies 2,000 recipients once each when the job fails midway and is retried", async () => {
  await seedNeighbors(2000);
  const { recipientCount } = await sendSos(server, author);
  const runTransaction = server.db.runTransaction.bind(server.db);
  jest
    .spyOn(server.db, "runTransaction")
    .mockImplementationOnce(runTransaction)
    .mockRejectedValueOnce(new Error("Deadline exceeded."));
  await expect(server.runJobs()).rejects.toThrow("Deadline exceeded.");
  await server.runJobs();

  const { docs } = await server.db.collectionGroup("notices").select().get();
  const notifiedIds = new Set(docs.map(({ ref }) => ref.parent.parent.id));
  expect([recipientCount, docs.length, notifiedIds.size]).toEqual([2000, 2000, 2000]);
});
