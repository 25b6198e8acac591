import type { ServerModule } from "../core/serverModule";
import { approveLoan, declineLoan } from "./answerRequest";
import { cancelBlockedLoansJob } from "./cancelMemberLoans";
import { cancelLoan, closeLoanUnresolved } from "./endLoan";
import { approveExtension, declineExtension, requestExtension } from "./extension";
import { confirmHandoff, recordHandoff } from "./handoff";
import { acceptHandoffTime, proposeHandoffTime } from "./meeting";
import { processDueLoans } from "./processDueLoans";
import { rateLoan } from "./rateLoan";
import { requestLoan } from "./requestLoan";

export const loanModule = {
  commands: {
    requestLoan,
    approveLoan,
    declineLoan,
    cancelLoan,
    recordHandoff,
    confirmHandoff,
    rateLoan,
    proposeHandoffTime,
    acceptHandoffTime,
    requestExtension,
    approveExtension,
    declineExtension,
    closeLoanUnresolved,
  },
  jobs: [cancelBlockedLoansJob],
  scheduledTasks: [processDueLoans],
} satisfies ServerModule;
