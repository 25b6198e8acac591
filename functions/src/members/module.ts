import type { ServerModule } from "../core/serverModule";
import { sendResetCodeJob } from "../passwordReset/sendResetCode";
import { createProfile } from "./createProfile";
import { deleteAccount } from "./deleteAccount";
import { geocodeAddress } from "./geocodeAddress";
import { removeMemberDataJob } from "./removeMemberData";
import { syncHomeCopiesJob, syncMemberCopiesJob } from "./syncMemberCopies";
import { updateDisplayName, updateHome } from "./updateProfile";

export const memberModule = {
  commands: {
    locateAddress: (_server, { homeAddress }) => geocodeAddress(homeAddress),
    createProfile,
    updateDisplayName,
    updateHome,
    deleteAccount,
  },
  jobs: [syncMemberCopiesJob, syncHomeCopiesJob, removeMemberDataJob, sendResetCodeJob],
} satisfies ServerModule;
