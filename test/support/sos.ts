import { getDestinationPoint } from "@domain/common/geo";
import { getAccountPath } from "@domain/common/paths";
import { getHomePoint } from "@domain/members/account";

import { createMember } from "./members";

/** A member whose home is `distanceKm` east of the home of `member`. */
export async function createNeighbor(server, member, distanceKm, overrides = {}) {
  const account = await server.db.doc(getAccountPath(member.uid)).get();
  const home = getDestinationPoint(getHomePoint(account.data()), distanceKm, 90);
  return createMember(server, { home, ...overrides });
}

/** Resolves to `{ sosId, recipientCount }`. */
export function sendSos(server, author, overrides = {}) {
  const input = { title: "Wet vacuum", details: "My basement flooded.", hours: 4, ...overrides };
  return server.runCommand(author, "sendSos", input);
}
