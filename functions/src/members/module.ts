import type { ServerModule } from "../core/serverModule";
import { sendResetCodeJob } from "../passwordReset/sendResetCode";
import { createProfile } from "./createProfile";
import { geocodeAddress } from "./geocodeAddress";
import { syncMemberCopiesJob } from "./syncMemberCopies";
import { updateDisplayName, updateHome } from "./updateProfile";

export const memberModule = {
  commands: {
    locateAddress: (_server, { homeAddress }) => geocodeAddress(homeAddress),
    createProfile,
    updateDisplayName,
    updateHome,
  },
  jobs: [syncMemberCopiesJob, sendResetCodeJob],
} satisfies ServerModule;
