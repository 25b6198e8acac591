import type { ServerModule } from "../core/serverModule";
import { blockMember, unblockMember } from "./blockMember";
import { syncSuspensionJob } from "./syncSuspension";

export const safetyModule = {
  commands: { blockMember, unblockMember },
  jobs: [syncSuspensionJob],
} satisfies ServerModule;
