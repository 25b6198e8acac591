import { subDays } from "date-fns/subDays";
import { subHours } from "date-fns/subHours";

import { getNoticesPath } from "@domain/common/paths";
import { createToolPhotoPath } from "@domain/photos/paths";
import type { Server } from "@functions/core/server";
import { runJob } from "@functions/dispatch/runJobs";
import { storePhoto } from "@functions/media/storePhoto";

import { TEST_PASSWORD } from "../testLogins";
import { LOANS } from "./loans";
import { getEmail, MEMBER_KEYS, MEMBERS, type MemberKey } from "./members";
import { renderToolPicture, type PictureKind } from "./pictures";
import { SeedContext } from "./seedContext";
import { seedLoan } from "./seedLoan";
import { TOOLS } from "./tools";

const TOOL_KINDS = Object.keys(TOOLS) as PictureKind[];

async function seedTool(context: SeedContext, kind: PictureKind): Promise<string> {
  const { owner, condition = "good", ...tool } = TOOLS[kind];
  const pictureVariants = tool.parts ? [0, 1] : [0];
  const photoUrls = await Promise.all(
    pictureVariants.map(async (variant) =>
      storePhoto(context.server, {
        uploaderId: owner,
        path: createToolPhotoPath(owner, `${kind}-${variant}.jpg`),
        file: await renderToolPicture(kind, variant),
      }),
    ),
  );
  const pickupDirections = "Come to the side gate, and knock on the garage door.";
  const input = { ...tool, condition, photoUrls, pickupDirections };
  return (await context.runCommand(owner, "saveTool", input)).toolId;
}

/** Creates a member with their tools, and returns the tools' kinds and ids. */
async function seedMember(server: Server, uid: MemberKey, index: number) {
  const { displayName, zip, home } = MEMBERS[uid];
  const context = new SeedContext(server, subDays(server.getNow(), 300 - index * 30));
  await server.auth.createUser({ uid, email: getEmail(uid), password: TEST_PASSWORD });
  const homeAddress = `${12 + index} Sample St, Portland, OR ${zip}`;
  await context.runCommand(uid, "createProfile", { displayName, homeAddress, home });

  const toolEntries: [PictureKind, string][] = [];
  for (const kind of TOOL_KINDS) {
    if (TOOLS[kind].owner === uid) toolEntries.push([kind, await seedTool(context, kind)]);
  }
  return toolEntries;
}

async function seedSos(server: Server): Promise<void> {
  const context = new SeedContext(server, subHours(server.getNow(), 1));
  await context.runCommand("priya", "sendSos", {
    title: "A sump pump, tonight",
    details: "The washer hose burst and there's an inch of water in the basement.",
    hours: 24,
  });
}

async function markOldNoticesRead({ db, getNow }: Server, uid: MemberKey): Promise<void> {
  const notices = db.collection(getNoticesPath(uid));
  const { docs } = await notices.where("createdAt", "<", subDays(getNow(), 1)).get();
  await Promise.all(docs.map((notice) => notice.ref.update({ isRead: true })));
}

/** Fills an empty project. Background triggers must be off, since it runs their handlers itself. */
export async function seedNeighborhood(server: Server): Promise<void> {
  const toolEntries = await Promise.all(
    MEMBER_KEYS.map((uid, index) => seedMember(server, uid, index)),
  );
  const toolIds = Object.fromEntries(toolEntries.flat()) as Record<PictureKind, string>;
  for (const loan of LOANS) await seedLoan(server, toolIds[loan.tool], loan);
  await seedSos(server);

  for (const job of await server.db.collection("jobs").listDocuments())
    await runJob(server, job.id);
  await Promise.all(MEMBER_KEYS.map((uid) => markOldNoticesRead(server, uid)));
}
