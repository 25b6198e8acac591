import type { ServerModule } from "../core/serverModule";
import { createProfile } from "./createProfile";
import { geocodeAddress } from "./geocodeAddress";
import { syncMemberCopiesJob } from "./syncMemberCopies";

export const memberModule = {
  commands: {
    locateAddress: (_server, { homeAddress }) => geocodeAddress(homeAddress),
    createProfile,
  },
  jobs: [syncMemberCopiesJob],
} satisfies ServerModule;
