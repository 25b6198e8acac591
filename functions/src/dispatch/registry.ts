import { addSavedSearch, listingAlertsJob } from "../alerts/savedSearches";
import { addSavedTool, toolBackAlertsJob } from "../alerts/savedTools";
import { markConversationRead } from "../chat/markConversationRead";
import { openDirectThread } from "../chat/threads";
import type { CommandHandlers, ScheduledTask } from "../core/handlers";
import type { Job } from "../core/jobs";
import { approveLoan, declineLoan } from "../loans/answerRequest";
import { cancelBlockedLoansJob } from "../loans/cancelMemberLoans";
import { cancelLoan, closeLoanUnresolved } from "../loans/endLoan";
import { approveExtension, declineExtension, requestExtension } from "../loans/extension";
import { confirmHandoff, recordHandoff } from "../loans/handoff";
import { acceptHandoffTime, proposeHandoffTime } from "../loans/meeting";
import { processDueLoans } from "../loans/processDueLoans";
import { rateLoan } from "../loans/rateLoan";
import { requestLoan } from "../loans/requestLoan";
import { sweepUnusedPhotos } from "../media/deletePhotos";
import { createProfile } from "../members/createProfile";
import { deleteAccount } from "../members/deleteAccount";
import { geocodeAddress } from "../members/geocodeAddress";
import { removeMemberDataJob } from "../members/removeMemberData";
import { syncHomeCopiesJob, syncMemberCopiesJob } from "../members/syncMemberCopies";
import { updateDisplayName, updateHome } from "../members/updateProfile";
import { retryDuePushes } from "../notices/pushRetries";
import { registerPushToken, unregisterPushToken } from "../notices/pushTokens";
import { sendResetCodeJob } from "../passwordReset/sendResetCode";
import { blockMember, unblockMember } from "../safety/blockMember";
import { syncSuspensionJob } from "../safety/syncSuspension";
import { deliverSosJob } from "../sos/deliverSos";
import { closeSos, expireSosRequests } from "../sos/endSos";
import { replyToSos } from "../sos/replyToSos";
import { sendSos } from "../sos/sendSos";
import { syncSosNoticesJob } from "../sos/sosNotices";
import { blockToolDates, unblockToolDates } from "../tools/blockedDates";
import { deleteTool } from "../tools/deleteTool";
import { syncRatingCopiesJob } from "../tools/memberLifecycle";
import { saveTool } from "../tools/saveTool";
import { setToolPaused } from "../tools/setToolPaused";

/** A declared command without a handler fails the type check. */
export const COMMAND_HANDLERS: CommandHandlers = {
  ping: () => ({}),

  locateAddress: (_server, { homeAddress }) => geocodeAddress(homeAddress),
  createProfile,
  updateDisplayName,
  updateHome,
  deleteAccount,

  saveTool,
  setToolPaused,
  deleteTool,
  blockToolDates,
  unblockToolDates,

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

  openDirectThread,
  markConversationRead,

  sendSos,
  closeSos,
  replyToSos,

  registerPushToken,
  unregisterPushToken,

  blockMember,
  unblockMember,

  addSavedTool,
  addSavedSearch,
};

export const JOBS: Job<unknown>[] = [
  syncMemberCopiesJob,
  syncHomeCopiesJob,
  removeMemberDataJob,
  sendResetCodeJob,
  syncRatingCopiesJob,
  cancelBlockedLoansJob,
  deliverSosJob,
  syncSosNoticesJob,
  syncSuspensionJob,
  listingAlertsJob,
  toolBackAlertsJob,
];

export const SCHEDULED_TASKS: ScheduledTask[] = [
  processDueLoans,
  expireSosRequests,
  retryDuePushes,
  sweepUnusedPhotos,
];
