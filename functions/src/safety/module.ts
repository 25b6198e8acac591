import type { ServerModule } from "../core/serverModule";
import { blockMember, unblockMember } from "./blockMember";

export const safetyModule = {
  commands: { blockMember, unblockMember },
} satisfies ServerModule;
