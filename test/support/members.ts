import { randomUUID } from "node:crypto";

const DEFAULT_NEIGHBORHOOD = {
  homeAddress: "12 Alder St, Portland, OR 97202",
  center: { lat: 45.484, lng: -122.6365 },
};

let memberCount = 0;

export function generateCredentials() {
  return { email: `${randomUUID()}@example.com`, password: randomUUID() };
}

/** Creates an Auth user without a profile, as an interrupted sign-up leaves it. */
export async function createAuthUser(server) {
  const credentials = generateCredentials();
  const { uid } = await server.auth.createUser(credentials);
  return { uid, ...credentials };
}

/** `overrides` is input of `createProfile`. With only a `homeAddress`, the member has no pin. */
export async function createMember(server, overrides = {}) {
  const { homeAddress, center } = server.neighborhood ?? DEFAULT_NEIGHBORHOOD;
  memberCount += 1;
  const input = {
    displayName: `Neighbor ${String(memberCount).padStart(3, "0")}`,
    ...(overrides.homeAddress ? {} : { homeAddress, home: center }),
    ...overrides,
  };
  const user = await createAuthUser(server);
  await server.runCommand(user, "createProfile", input);
  return { ...user, displayName: input.displayName };
}
