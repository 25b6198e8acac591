import { randomUUID } from "node:crypto";

import { memoize } from "es-toolkit";

import { addLocalDays, getLocalDate } from "@domain/common/dates";
import { getDestinationPoint } from "@domain/common/geo";
import { runCommand } from "@functions/dispatch/runCommand";

import { renderToolPicture } from "../../../dev/seed/pictures";
import { TOOLS } from "../../../dev/seed/tools";
import { sendMessage } from "../../support/chat";
import { recordHandoff } from "../../support/loans";
import { createMember } from "../../support/members";
import { uploadPhoto } from "../../support/photos";
import { createTool } from "../../support/tools";

const HOUR_MS = 3_600_000;

const renderPictures = memoize((kind) => memoize((variant) => renderToolPicture(kind, variant)));

/** Like `server`, but runs the handlers in this process with the clock `hourCount` hours back. */
export function rewindServer(server, hourCount) {
  const pastServer = {
    ...server,
    getNow: () => new Date(Date.now() - hourCount * HOUR_MS),
    runCommand: ({ uid, email }, command, input) =>
      runCommand(pastServer, { uid, email }, { command, id: randomUUID(), input }),
  };
  return pastServer;
}

/** The offsets are in days from the date on the clock of `server`. */
export function getDateRange(server, startOffset, endOffset) {
  const today = getLocalDate(server.getNow(), "America/Los_Angeles");
  return { startDate: addLocalDays(today, startOffset), endDate: addLocalDays(today, endOffset) };
}

export function createResident(server, displayName, distanceKm = 0, bearing = 0) {
  const home = getDestinationPoint(server.neighborhood.center, distanceKm, bearing);
  return createMember(server, { displayName, home });
}

export async function uploadPictures(server, member, { kind, variants, loanId }) {
  const urls = [];
  for (const variant of variants) {
    const file = await renderPictures(kind)(variant);
    urls.push(await uploadPhoto(server, member, { file, loanId }));
  }
  return urls;
}

/** Lists the sample tool of `kind`, with one photo for each of `variants`. */
export async function createSampleTool(server, owner, kind, { variants = [0], ...fields } = {}) {
  const photoUrls = await uploadPictures(server, owner, { kind, variants });
  return { ...(await createTool(server, owner, { ...TOOLS[kind], photoUrls, ...fields })), kind };
}

/** Records `stage`, by default as the lender. Resolves to the input that confirms it. */
export async function recordSampleHandoff(server, loan, stage, overrides = {}) {
  const { variants = [stage === "pickup" ? 1 : 2], recorder = loan.lender, ...fields } = overrides;
  const pictures = { kind: loan.tool.kind, variants, loanId: loan.id };
  const photoUrls = await uploadPictures(server, recorder, pictures);
  await recordHandoff(server, loan, recorder, stage, { photoUrls, ...fields });
  return { loanId: loan.id, stage, photoUrls };
}

/** Sends each `[sender, text]` of `messages`, after its sender has read the earlier ones. */
export async function sendMessages(server, ref, messages) {
  for (const [sender, text] of messages) {
    await server.runCommand(sender, "markConversationRead", ref);
    await sendMessage(server, ref, sender, text);
  }
}
