/** Every size, count and duration limit. Text lengths are in UTF-16 code units. */
export const LIMITS = {
  emailMaxLength: 254,
  passwordMinLength: 8,
  passwordMaxLength: 128,
  displayNameMaxLength: 40,
  homeAddressMaxLength: 200,
  homePinMaxDistanceKm: 50,
  homeMoveMinDistanceKm: 0.15,
  publicPointMinDistanceKm: 0.2,
  publicPointMaxDistanceKm: 0.4,
  inviteCodeLength: 8,
  recentSignInMinutes: 5,
  blockedMemberMaxCount: 200,
  pushTokenMaxCount: 10,
  pushTokenMaxLength: 4096,

  resetCodeLength: 6,
  resetCodeExpiryMinutes: 15,
  resetCodeMaxAttempts: 5,
  resetCodeResendSeconds: 60,

  toolMaxCount: 300,
  toolNameMaxLength: 60,
  toolDescriptionMaxLength: 1000,
  toolPhotoMaxCount: 5,
  toolPartMaxCount: 12,
  toolPartMaxLength: 40,
  toolBookingMaxCount: 100,
  toolBlockedRangeMaxCount: 30,
  pickupDirectionsMaxLength: 300,
  pickupMaxDistanceKm: 100,
  savedToolMaxCount: 100,
  savedSearchMaxCount: 20,

  searchTextMinLength: 2,
  searchTextMaxLength: 60,
  searchResultMaxCount: 50,
  toolQueryMaxCount: 5000,

  photoMaxEdgePixels: 1600,
  thumbnailMaxEdgePixels: 400,
  photoMaxBytes: 10 * 1024 * 1024,
  photoMaxPixelCount: 50_000_000,
  photoUrlMaxLength: 500,
  uploadRetryCount: 3,
  unusedUploadRetentionDays: 7,
  suggestionTimeoutSeconds: 8,

  loanMaxDays: 14,
  loanMaxLeadDays: 365,
  loanMessageMaxLength: 500,
  loanReasonMaxLength: 300,
  openRequestsPerToolMaxCount: 50,
  pickupWindowHours: 48,
  ratingWindowDays: 14,
  unresolvedAfterDays: 14,
  handoffPhotoMaxCount: 4,
  handoffNoteMaxLength: 500,
  reviewMaxLength: 500,

  messageMaxLength: 1000,
  unreadMessageMaxCount: 200,

  sosTitleMaxLength: 80,
  sosDetailsMaxLength: 500,
  sosMaxHours: 24,
  sosRadiusKm: 3,
  sosRecipientMaxCount: 5000,

  /** The rules allow 500 for the category and the details together. */
  reportDetailsMaxLength: 450,

  requestMaxBytes: 32 * 1024,
  requestMaxDepth: 16,
  crashTextMaxLength: 4000,
  receiptRetentionDays: 90,
  outboxMaxItemCount: 200,
  offlineCacheMaxLength: 1_500_000,
  offlineCacheEntryMaxLength: 250_000,
} as const;

const HOUR_MINUTES = 60;
const DAY_MINUTES = 24 * HOUR_MINUTES;

/** `subject` names the limited thing in the message a member reads. */
export const RATE_LIMITS = {
  sos: { maxCount: 3, windowMinutes: DAY_MINUTES, subject: "SOS requests" },
  loanRequest: { maxCount: 50, windowMinutes: DAY_MINUTES, subject: "borrow requests" },
  loanUpdate: { maxCount: 120, windowMinutes: HOUR_MINUTES, subject: "loan changes" },
  firstContact: { maxCount: 20, windowMinutes: DAY_MINUTES, subject: "new conversations" },
  toolSave: { maxCount: 200, windowMinutes: HOUR_MINUTES, subject: "tool changes" },
  photoUpload: { maxCount: 300, windowMinutes: HOUR_MINUTES, subject: "photo uploads" },
  suggestion: { maxCount: 120, windowMinutes: HOUR_MINUTES, subject: "photo suggestions" },
  profileUpdate: { maxCount: 20, windowMinutes: DAY_MINUTES, subject: "profile changes" },
  homeMove: { maxCount: 5, windowMinutes: 30 * DAY_MINUTES, subject: "home moves" },
  resetCode: { maxCount: 5, windowMinutes: DAY_MINUTES, subject: "reset codes" },
  crashReport: { maxCount: 30, windowMinutes: HOUR_MINUTES, subject: "crash reports" },
} as const;

export type RateLimitName = keyof typeof RATE_LIMITS;
