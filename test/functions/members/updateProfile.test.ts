import { getDestinationPoint, getDistanceKm } from "@domain/common/geo";
import { getAccountPath, getToolPath } from "@domain/common/paths";
import { getHomePoint } from "@domain/members/account";
import { getPickupPoint } from "@domain/tools/tool";

import { createLoan, readLoan } from "../../support/loans";
import { createMember } from "../../support/members";
import { createTestServer } from "../../support/server";
import { createTool } from "../../support/tools";

const HOME = { lat: 45.47, lng: -122.65 };
const PORTLAND_ADDRESS = "14 Alder St, Portland, OR 97202";
const AUSTIN_ADDRESS = "9 Elm St, Austin, TX 78704";

const server = createTestServer();
let member;

beforeEach(async () => {
  member = await createMember(server, { home: HOME });
});
afterAll(() => server.close());

const readAccount = () => server.readDocument(getAccountPath(member.uid));
const readTool = ({ id }) => server.readDocument(getToolPath(id));

async function updateHome(homeAddress, home = undefined) {
  await server.runCommand(member, "updateHome", { homeAddress, home });
  await server.runJobs();
}

it("copies a new name to tools, loans, reviews and threads", async () => {
  const loan = await createLoan(server, { state: "closed", lender: member });
  const { threadId } = await server.runCommand(member, "openDirectThread", {
    memberId: loan.borrower.uid,
  });
  await server.runCommand(member, "updateDisplayName", { displayName: " José " });
  await server.runJobs();

  const review = await server.readDocument(`reviews/${loan.id}_${member.uid}`);
  const thread = await server.readDocument(`threads/${threadId}`);
  expect((await readTool(loan.tool)).ownerName).toBe("José");
  expect((await readLoan(server, loan.id)).lenderName).toBe("José");
  expect(review.authorName).toBe("José");
  expect(thread.participantNames[member.uid]).toBe("José");
});

describe("updateHome", () => {
  it("keeps the pin and the public point when only the street changes", async () => {
    const previousAccount = await readAccount();
    await updateHome(PORTLAND_ADDRESS);
    expect(await readAccount()).toEqual({ ...previousAccount, homeAddress: PORTLAND_ADDRESS });
  });

  it("keeps the public point when the pin moves 50 m", async () => {
    const { publicPoint } = await readAccount();
    const pin = getDestinationPoint(HOME, 0.05, 90);
    await updateHome(PORTLAND_ADDRESS, pin);
    expect(await readAccount()).toMatchObject({ homeLng: pin.lng, publicPoint });
  });

  it("generates a public point near the new home after a move", async () => {
    await updateHome(AUSTIN_ADDRESS);
    const account = await readAccount();
    expect(account.city).toBe("Austin");
    expect(getDistanceKm(getHomePoint(account), account.publicPoint)).toBeLessThanOrEqual(0.4);
  });

  it("moves the tools that stood at the old public point", async () => {
    const tool = await createTool(server, member);
    await updateHome(AUSTIN_ADDRESS);
    const movedTool = await readTool(tool);
    expect(getPickupPoint(movedTool)).toEqual((await readAccount()).publicPoint);
    expect(movedTool).toMatchObject({ zip: "78704", timeZone: "America/Chicago" });
  });

  it("does not move a tool with its own pickup pin", async () => {
    const pickup = getDestinationPoint(HOME, 2, 90);
    const tool = await createTool(server, member, { pickup });
    await updateHome(AUSTIN_ADDRESS);
    expect(getPickupPoint(await readTool(tool))).toEqual(pickup);
  });

  it("rejects a pin far from the zip", async () => {
    await expect(updateHome(AUSTIN_ADDRESS, HOME)).rejects.toMatchObject({ field: "home" });
  });

  it("rejects the sixth move in a month", async () => {
    for (const distanceKm of [1, 2, 3, 4, 5]) {
      await updateHome(PORTLAND_ADDRESS, getDestinationPoint(HOME, distanceKm, 90));
    }
    await expect(updateHome(AUSTIN_ADDRESS)).rejects.toThrow("limit of 5 home moves");
  });
});
