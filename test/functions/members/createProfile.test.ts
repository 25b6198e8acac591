import { getDistanceKm } from "@domain/common/geo";
import {
  getAccountPath,
  getMemberPath,
  getNoticesPath,
  getPreferencesPath,
} from "@domain/common/paths";
import { getHomePoint } from "@domain/members/account";
import { memberSchema } from "@domain/members/member";

import { createAuthUser, createMember } from "../../support/members";
import { createTestServer } from "../../support/server";

const PROFILE = { displayName: "Ana", homeAddress: "12 Alder St, Portland, OR 97202" };
const HOME_PIN = { lat: 45.47, lng: -122.65 };

const server = createTestServer();
afterAll(() => server.close());

const readAccount = (member) => server.readDocument(getAccountPath(member.uid));

it("locates an address for a visitor", async () => {
  const area = await server.runCommand(null, "locateAddress", { homeAddress: "97202" });
  expect(area).toMatchObject({ city: "Portland", state: "OR" });
});

it("stores only the public fields in the member document", async () => {
  const { uid } = await createMember(server, { displayName: "  Ana   Ruiz " });
  const member = await server.readDocument(getMemberPath(uid));
  expect(member).toMatchObject({ displayName: "Ana Ruiz", zip: "97202", status: "active" });
  expect(Object.keys(member).sort()).toEqual(Object.keys(memberSchema.parse(member)).sort());
});

it("creates an empty preferences document", async () => {
  const { uid } = await createMember(server);
  expect(await server.readDocument(getPreferencesPath(uid))).toEqual({ id: "preferences" });
});

it("uses the zip's center as home without a pin", async () => {
  const account = await readAccount(await createMember(server, PROFILE));
  expect(getHomePoint(account)).toEqual({ lat: 45.484, lng: -122.6365 });
});

it("uses the pin as home", async () => {
  const account = await readAccount(await createMember(server, { home: HOME_PIN }));
  expect(getHomePoint(account)).toEqual(HOME_PIN);
});

it("puts the public point 200 to 400 m from home", async () => {
  const { publicPoint } = await readAccount(await createMember(server, { home: HOME_PIN }));
  expect(getDistanceKm(HOME_PIN, publicPoint)).toBeGreaterThanOrEqual(0.2);
  expect(getDistanceKm(HOME_PIN, publicPoint)).toBeLessThanOrEqual(0.4);
});

it.each([
  ["home", { home: { lat: 40.7, lng: -74 } }],
  ["displayName", { displayName: " " }],
  ["displayName", { displayName: "former  MEMBER" }],
  ["homeAddress", { homeAddress: "10025 Alder Ave" }],
])("rejects the field %s of %j", async (field, overrides) => {
  await expect(createMember(server, overrides)).rejects.toMatchObject({ field });
});

it("rejects a second profile", async () => {
  const member = await createMember(server);
  await expect(server.runCommand(member, "createProfile", PROFILE)).rejects.toMatchObject({
    code: "already-exists",
  });
});

describe("invite codes", () => {
  it.each([
    ["as issued", (code) => code],
    ["in lower case with spaces", (code) => ` ${code.slice(0, 4)} ${code.slice(4)} `.toLowerCase()],
    ["as a link", (code) => `overfence://invite/${code}`],
  ])("notifies the inviter of a code entered %s", async (_, formatCode) => {
    const inviter = await createMember(server);
    const inviteCode = formatCode((await readAccount(inviter)).inviteCode);
    const { uid } = await createMember(server, { displayName: "Ben", inviteCode });
    expect(await server.readCollection(getNoticesPath(inviter.uid))).toMatchObject([
      { title: "Ben joined Overfence", link: `/members/${uid}` },
    ]);
  });

  it.each(["", "ZZZZZZZZ", "../users/x", "🙂"])(
    "ignores the unknown code %p",
    async (inviteCode) => {
      const user = await createAuthUser(server);
      const result = await server.runCommand(user, "createProfile", { ...PROFILE, inviteCode });
      expect(result).toEqual({ zip: "97202" });
    },
  );
});
